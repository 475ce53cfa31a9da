import { type Font, openSync } from 'fontkit';

export const SOURCE_FONT_PATHS = {
  Regular: require.resolve('@expo-google-fonts/noto-serif-sc/400Regular/NotoSerifSC_400Regular.ttf'),
  SemiBold: require.resolve('@expo-google-fonts/noto-serif-sc/600SemiBold/NotoSerifSC_600SemiBold.ttf'),
};

export type FontWeight = keyof typeof SOURCE_FONT_PATHS;
export type GlyphTest = (character: string) => boolean;

/** Returns a test of whether the font file has a glyph for a character. */
export function createGlyphTest(fontPath = SOURCE_FONT_PATHS.Regular): GlyphTest {
  const font = openSync(fontPath) as Font;
  const resultByCharacter = new Map<string, boolean>();
  return (character) => {
    const hasGlyph =
      resultByCharacter.get(character) ?? font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
    resultByCharacter.set(character, hasGlyph);
    return hasGlyph;
  };
}
