import { palettes } from './palettes';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => Number.parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [light, dark] = [luminance(a), luminance(b)].sort((x, y) => y - x);
  return (light + 0.05) / (dark + 0.05);
}

const STATUSES = ['info', 'win', 'warning', 'danger'];

test.each([
  ['light', 'normal', 4.5],
  ['dark', 'normal', 4.5],
  ['light', 'high', 7],
  ['dark', 'high', 7],
])('%s %s text has a contrast of %d', (scheme, level, least) => {
  const colors = { ...palettes[scheme][level], ...palettes[scheme][level].games };
  const inks = ['text', 'muted', 'primary', ...STATUSES, ...Object.keys(colors.games)];
  const pairs = [
    ...inks.flatMap((ink) => ['ground', 'surface', 'sunken', 'onFill'].map((fill) => [ink, fill])),
    ...STATUSES.flatMap((status) => [status, 'text', 'muted'].map((ink) => [ink, `${status}Soft`])),
  ];
  expect(pairs.filter(([ink, fill]) => contrast(colors[ink], colors[fill]) < least)).toEqual([]);
  expect(contrast(colors.outline, colors.ground)).toBeGreaterThanOrEqual(3);
});
