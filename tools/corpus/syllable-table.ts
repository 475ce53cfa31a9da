import { normalizeSyllable, spellPinyin } from '../../src/text/pinyin-spelling';

/** The sound code of a character that has no reading. */
export const NO_SOUND = ' ';
const FIRST_SOUND_CODE = NO_SOUND.charCodeAt(0) + 1;
/** Excludes interjections such as `n` and `hm`, which would make most English words parse as pinyin. */
const SYLLABLE_SPELLING = /^[a-z]*[aeiouv][a-z]*$/;

/** Gives each toneless syllable a sound code, and collects the characters that are read so. */
export class SyllableTable {
  private readonly entries = new Map<string, { sound: string; homophones: Set<string> }>();

  /** Returns the sound code of `syllable`, and records it as a reading of `foldedCharacter`. */
  addReading(syllable: string, foldedCharacter: string | undefined): string {
    const spelling = normalizeSyllable(spellPinyin(syllable));
    if (!SYLLABLE_SPELLING.test(spelling)) return NO_SOUND;
    const entry = this.entries.get(spelling) ?? {
      sound: String.fromCharCode(FIRST_SOUND_CODE + this.entries.size),
      homophones: new Set(),
    };
    this.entries.set(spelling, entry);
    if (foldedCharacter) entry.homophones.add(foldedCharacter);
    return entry.sound;
  }

  listRows() {
    return [...this.entries].map(([spelling, { sound, homophones }]) => ({
      spelling,
      sound,
      homophones: [...homophones].join(''),
    }));
  }
}
