import type { AnimationObject } from 'lottie-react-native';

const FRAMES_PER_SECOND = 30;
const LOOP_FRAMES = 72;
export const CORNER_RADIUS = 28;

/** Lottie has no blur on every platform, so the halo is strokes of growing width and falling opacity. */
const HALO_WIDTHS = [64, 56, 48, 40, 34, 28, 22, 16];

const fixed = (value: number | number[]): object => ({ a: 0, k: value });

/** Evenly spaced keyframes over the loop. */
function animated(values: number[], easing: number): object {
  return {
    a: 1,
    k: values.map((value, step) => ({
      t: (step * LOOP_FRAMES) / (values.length - 1),
      s: [value],
      o: { x: [easing], y: [0] },
      i: { x: [1 - easing], y: [1] },
    })),
  };
}

function toRgba(hex: string): number[] {
  return [...[1, 3, 5].map((at) => Number.parseInt(hex.slice(at, at + 2), 16) / 255), 1];
}

const stroke = (color: string, width: number, opacity: object): object => ({
  ty: 'st',
  c: fixed(toRgba(color)),
  w: fixed(width),
  o: opacity,
  lc: 2,
  lj: 2,
});

/** Keeps a short stretch of the border, which travels once round it in each loop. */
const comet = (startDegrees: number): object => ({
  ty: 'tm',
  s: fixed(0),
  e: fixed(10),
  o: animated([startDegrees, startDegrees + 360], 0),
  m: 1,
});

/** A breathing border with two lights running round it. It is built to size, so that it hugs any screen. */
export function glowAnimation(width: number, height: number, color: string): AnimationObject {
  const border = { ty: 'rc', d: 1, s: fixed([width, height]), p: fixed([0, 0]), r: fixed(CORNER_RADIUS) };
  const paints = [
    ...[0, 180].map((degrees) => [comet(degrees), stroke('#FFF8E0', 12, fixed(95))]),
    [stroke(color, 10, fixed(100))],
    ...HALO_WIDTHS.map((haloWidth) => [stroke(color, haloWidth, animated([4, 14, 4], 0.4))]),
  ];
  const layers = paints.map((paint, position) => ({
    ty: 4,
    ind: position + 1,
    ip: 0,
    op: LOOP_FRAMES,
    st: 0,
    sr: 1,
    ks: {
      o: fixed(100),
      r: fixed(0),
      p: fixed([width / 2, height / 2, 0]),
      a: fixed([0, 0, 0]),
      s: fixed([100, 100, 100]),
    },
    shapes: [border, ...paint],
  }));
  return {
    v: '5.7.0',
    fr: FRAMES_PER_SECOND,
    ip: 0,
    op: LOOP_FRAMES,
    w: width,
    h: height,
    assets: [],
    layers,
  };
}
