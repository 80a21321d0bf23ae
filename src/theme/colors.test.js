import { TONES, darkColors, lightColors } from './colors';

const WCAG_AA_TEXT_RATIO = 4.5;

function parseColor(color) {
  if (color.startsWith('#')) return [...color.match(/\w\w/g).map((hex) => parseInt(hex, 16)), 1];
  return color.match(/[\d.]+/g).map(Number);
}

/** A translucent color as it appears over an opaque `base`. */
function blendColor(color, base) {
  const [red, green, blue, alpha] = parseColor(color);
  return [red, green, blue].map(
    (value, index) => value * alpha + parseColor(base)[index] * (1 - alpha),
  );
}

function getLuminance(channels) {
  const [red, green, blue] = channels
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The only translucent fill lies on the hero card, and is lightest over its start color. */
function getContrastRatio(colors, textName, fillName) {
  const luminances = [textName, fillName].map((name) =>
    getLuminance(blendColor(colors[name], colors.heroStart)),
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combinePairs(textNames, fillNames) {
  return textNames.flatMap((textName) => fillNames.map((fillName) => [textName, fillName]));
}

const PAIRS = [
  ...combinePairs(
    ['text', 'secondaryText', 'accent', 'success', 'warning', 'info'],
    ['background', 'surface', 'mutedSurface'],
  ),
  ...combinePairs(['text', 'secondaryText'], ['accentTint']),
  ...combinePairs(['onHero', 'onHeroSecondary', 'onHeroAccent', 'first'], ['heroStart', 'heroEnd']),
  ...combinePairs(['onMedal'], ['first', 'second', 'third', 'onHero']),
  ...Object.values(TONES).map(({ text, fill }) => [text, fill]),
  ['onHeroSecondary', 'heroOverlay'],
  ['onBrand', 'brand'],
  ['background', 'text'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s palette', (_, colors) => {
  test.each(PAIRS)('%s on %s meets WCAG AA', (textName, fillName) => {
    expect(getContrastRatio(colors, textName, fillName)).toBeGreaterThanOrEqual(WCAG_AA_TEXT_RATIO);
  });

  test('the star meets the 3:1 ratio for icons', () => {
    expect(getContrastRatio(colors, 'star', 'surface')).toBeGreaterThanOrEqual(3);
  });
});
