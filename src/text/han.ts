const HAN_CHARACTER = /^[\u3400-\u9fff\uf900-\ufaff\u{20000}-\u{3134f}]$/u;

/** Returns whether `character` is exactly one Han code point. */
export function isHanCharacter(character: string): boolean {
  return HAN_CHARACTER.test(character);
}

/** Returns the Han characters of `text`, one array element per code point. */
export function getHanCharacters(text: string): string[] {
  return Array.from(text).filter(isHanCharacter);
}

export function containsHanCharacter(text: string): boolean {
  return Array.from(text).some(isHanCharacter);
}
