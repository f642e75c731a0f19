import { darkColors, lightColors, TONES } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

function computeLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map((channel) => channel / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s palette', (_name, colors) => {
  it.each([
    ...Object.values(TONES),
    { text: 'onPrimary', fill: 'primary' },
    { text: 'textSecondary', fill: 'background' },
    { text: 'textSecondary', fill: 'primaryContainer' },
    { text: 'primaryText', fill: 'surface' },
    { text: 'primaryText', fill: 'surfaceRaised' },
  ])('meets WCAG AA for $text on $fill', ({ text, fill }) => {
    expect(computeContrastRatio(colors[text], colors[fill])).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
