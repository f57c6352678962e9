import { darkColors, lightColors } from './theme';

const GROUNDS = ['background', 'surface', 'surfaceVariant', 'highlightContainer', 'timerContainer'];
const TEXT_COLORS = [
  'onSurface',
  'onSurfaceVariant',
  'primary',
  'timer',
  'pro',
  'error',
  'success',
];

const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => GROUNDS.map((ground) => [text, ground])),
  ['onPrimary', 'primary'],
  ['onHighlight', 'highlight'],
  ['onHighlightVariant', 'highlight'],
  ['onTimer', 'timer'],
  ['onPro', 'pro'],
  ['pro', 'proContainer'],
  ['onSurface', 'proContainer'],
  ['onSurface', 'errorContainer'],
  ['error', 'errorContainer'],
  ['primary', 'errorContainer'],
  ['onNavigation', 'navigation'],
  ['onNavigationStrong', 'navigation'],
  ['highlight', 'navigation'],
];

const GRAPHIC_PAIRS = [
  ['fieldOutline', 'background'],
  ['fieldOutline', 'surface'],
  ['onSurface', 'primaryContainer'],
];

// The formulas are those of WCAG 2.2.
function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listPairsBelow(minContrast, pairs, colors) {
  return pairs.filter((pair) => {
    const luminances = pair.map((name) => computeLuminance(colors[name]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < minContrast;
  });
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  test('text has a contrast of at least 4.5', () => {
    expect(listPairsBelow(4.5, TEXT_PAIRS, colors)).toEqual([]);
  });

  test('icons and field outlines have a contrast of at least 3', () => {
    expect(listPairsBelow(3, GRAPHIC_PAIRS, colors)).toEqual([]);
  });
});
