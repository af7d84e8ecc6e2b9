import { PALETTES } from './colors';

const TONE_TOKENS = ['primary', 'success', 'warning', 'danger', 'info'];
const PAGE_TOKENS = ['background', 'surface', 'surface-muted'];

const TEXT_PAIRS = [
  ...PAGE_TOKENS.flatMap((page) =>
    ['foreground', 'foreground-muted', ...TONE_TOKENS].map((text) => [text, page]),
  ),
  ...TONE_TOKENS.flatMap((tone) =>
    [tone, 'foreground', 'foreground-muted'].map((text) => [text, `${tone}-subtle`]),
  ),
  ...TONE_TOKENS.map((tone) => ['on-primary', tone]),
];

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_scheme, palette) => {
  test.each(TEXT_PAIRS)('%s text on %s has a contrast of at least 4.5', (text, background) => {
    expect(getContrastRatio(palette[text], palette[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(PAGE_TOKENS)('a control outline on %s has a contrast of at least 3', (background) => {
    expect(getContrastRatio(palette.outline, palette[background])).toBeGreaterThanOrEqual(3);
  });
});
