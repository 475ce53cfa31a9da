import { CLASSIC_GRADIENTS, createColors, type AccentName, type ColorScheme } from './colors';

function createClassicPalette(scheme: ColorScheme, classicId: keyof typeof CLASSIC_GRADIENTS) {
  const { onHero, onHeroSecondary } = createColors(scheme, 'cinnabar');
  const [lightStop, middleStop, darkStop] = CLASSIC_GRADIENTS[classicId];
  const background: [string, string] = [scheme === 'light' ? lightStop : middleStop, darkStop];
  return {
    background,
    text: onHero,
    textSecondary: onHeroSecondary,
    accent: onHeroSecondary,
    track: darkStop,
  };
}

function createPaperPalette(scheme: ColorScheme, accentName: AccentName) {
  const { surface, text, textSecondary, accent, outline, ...colors } = createColors(scheme, accentName);
  const background: [string, string] = [surface, colors.background];
  return { background, text, textSecondary, accent, track: outline };
}

/** The colors of a widget that is tinted like a classic's daily card. */
export function createClassicPalettes(classicId: keyof typeof CLASSIC_GRADIENTS) {
  return { light: createClassicPalette('light', classicId), dark: createClassicPalette('dark', classicId) };
}

export function createPaperPalettes(accentName: AccentName) {
  return { light: createPaperPalette('light', accentName), dark: createPaperPalette('dark', accentName) };
}
