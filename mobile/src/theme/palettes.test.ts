import { palettes, THEME_NAMES } from './palettes';
import { TINT_NAMES, tints } from './tints';

const SCHEMES = ['light', 'dark'];

/** WCAG 2 relative luminance of `#RRGGBB`. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(THEME_NAMES.flatMap((name) => SCHEMES.map((scheme) => [name, scheme])))(
  '%s %s',
  (name, scheme) => {
    const colors = palettes[name][scheme];

    it.each([
      ['text', ['background', 'surface', 'surfaceVariant', 'highlightContainer'], 5],
      ['textSecondary', ['background', 'surface', 'surfaceVariant', 'highlightContainer'], 5],
      ['primary', ['background', 'surface', 'primaryContainer'], 5],
      ['onPrimary', ['primary'], 5],
      ['outline', ['background', 'surface'], 3],
    ])('%s on %j reaches a contrast of %i', (foreground, backgrounds, minContrast) => {
      const contrasts = backgrounds.map((background) =>
        calculateContrast(colors[foreground], colors[background]),
      );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(minContrast);
    });
  },
);

it.each(TINT_NAMES.flatMap((name) => SCHEMES.map((scheme) => [name, scheme])))(
  'the %s %s tint reaches a contrast of 5',
  (name, scheme) => {
    const { content, container } = tints[name][scheme];

    expect(calculateContrast(content, container)).toBeGreaterThanOrEqual(5);
  },
);
