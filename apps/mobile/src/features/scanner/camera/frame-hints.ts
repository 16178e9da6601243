export type FrameHint = 'ready' | 'tooDark' | 'tooBright' | 'holdSteady';

/** A frame is judged on a square grid of brightness samples, each from 0 to 255. */
export const GRID = 24;
export const SAMPLE_INTERVAL_MS = 250;

const DARK_BELOW = 55;
const GLARE_ABOVE = 250;
const MOVING_ABOVE = 14;
/** A hint must hold for this many frames, so that it does not flicker. */
const STEADY_FRAMES = 2;

const mean = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

function judge(samples: readonly number[], previous: readonly number[]): FrameHint {
  // The brightest quarter is the paper; a dark table around it does no harm.
  const paper = mean([...samples].sort((a, b) => b - a).slice(0, samples.length / 4));
  const brightness = mean(samples);
  if (paper < DARK_BELOW) return 'tooDark';
  if (brightness > GLARE_ABOVE) return 'tooBright';
  // Auto-exposure shifts every sample alike, and is not motion.
  const shift = brightness - mean(previous);
  const motion = mean(samples.map((value, at) => Math.abs(value - shift - (previous[at] ?? value))));
  return motion > MOVING_ABOVE ? 'holdSteady' : 'ready';
}

/** Takes successive frames, and gives the hint to show after each. */
export function createHinter(): (samples: readonly number[]) => FrameHint {
  let previous: readonly number[] | undefined;
  let recent: FrameHint[] = [];
  let shown: FrameHint = 'ready';
  return (samples) => {
    const hint = judge(samples, previous ?? samples);
    previous = samples;
    recent = [...recent, hint].slice(-STEADY_FRAMES);
    if (recent.filter((seen) => seen === hint).length === STEADY_FRAMES) shown = hint;
    return shown;
  };
}
