import { createAppTheme, getPinColors } from './AppTheme';
import { getTextMetrics } from './typography';

/** The relative luminance of WCAG 2.2, for a `#RRGGBB` colour. */
function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colors) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['dark', 'light', 'night'] as const)('the %s theme', (name) => {
  const theme = createAppTheme(name, 'latin');
  const { colors, targetColors } = theme;

  test.each([
    ['onSurfaceVariant', 'surfaceVariant'],
    ['primary', 'surfaceVariant'],
    ['error', 'surfaceVariant'],
    ['background', 'warning'],
    ['inverseOnSurface', 'inverseSurface'],
    ['inversePrimary', 'inverseSurface'],
  ])('%s text on %s has a contrast of 4.5', (text, fill) => {
    expect(computeContrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.keys(targetColors))('the glyph of a %s pin has a contrast of 4.5', (colour) => {
    const { fill, glyph } = getPinColors(colour, theme);
    expect(computeContrast(glyph, fill)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.keys(targetColors))('a %s line on a card has a contrast of 3', (colour) => {
    expect(computeContrast(targetColors[colour], colors.surface)).toBeGreaterThanOrEqual(3);
  });
});

test('an Arabic caption is 14 dp', () => {
  expect(getTextMetrics('labelMedium', 'arabic').fontSize).toBe(14);
});
