import { ACCENT_NAMES, CLASSIC_GRADIENTS, createColors } from './colors';

const MIN_CONTRAST = 4.5;

const TEXT_ROLES_BY_BACKGROUND = {
  background: ['text', 'textSecondary', 'accent', 'error', 'success'],
  surface: ['text', 'textSecondary', 'accent', 'error', 'success'],
  surfaceVariant: ['text', 'textSecondary', 'accent', 'error'],
  surfaceRaised: ['text'],
  accentContainer: ['text', 'textSecondary', 'accent'],
  accent: ['onAccent'],
  errorContainer: ['text', 'error'],
  successContainer: ['text', 'success'],
  inverseSurface: ['onInverseSurface', 'accentContainer'],
};

function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each(['light', 'dark'].flatMap((scheme) => ACCENT_NAMES.map((accent) => [scheme, accent])))(
  'every text and background pair of %s %s reaches 4.5:1',
  (scheme, accent) => {
    const colors = createColors(scheme, accent);
    const failingPairs = Object.entries(TEXT_ROLES_BY_BACKGROUND).flatMap(([background, textRoles]) =>
      textRoles
        .filter((role) => calculateContrast(colors[role], colors[background]) < MIN_CONTRAST)
        .map((role) => `${role} on ${background}`),
    );
    expect(failingPairs).toEqual([]);
  },
);

test.each(Object.values(CLASSIC_GRADIENTS).flat())('secondary hero text on %s reaches 4.5:1', (stop) => {
  expect(calculateContrast(createColors('light', 'cinnabar').onHeroSecondary, stop)).toBeGreaterThanOrEqual(
    MIN_CONTRAST,
  );
});
