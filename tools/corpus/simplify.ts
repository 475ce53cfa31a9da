import { Converter } from 'opencc-js/t2cn';

import { isHanCharacter } from '../../src/text/han';
import type { GlyphTest } from '../fonts/source-fonts';
import type { ScriptOverrides } from './content-schema';
import { getSyllables, type Line, type Variant } from './corpus-model';

/** Each conversion returns one code point for each code point of `text`. */
export interface Simplifier {
  /** Returns OpenCC's form of one character, without overrides. For comparison, not for display. */
  simplifyCharacter(character: string): string;
  /** Converts character for character. `syllables` has the reading of each Han character. */
  simplifyClassical(text: string, syllables?: string[]): string;
  /** Converts by phrase, leaving `keptCharacters` as they are. */
  simplifyModern(text: string, keptCharacters?: string): string;
}

export function createSimplifier(overrides: ScriptOverrides, hasGlyph: GlyphTest): Simplifier {
  const convertStandardText = Converter({ from: 't', to: 'cn' });
  // The Taiwan profile also resolves 著 to 着 by context, which modern prose needs.
  const convertTaiwanText = Converter({ from: 'tw', to: 'cn' });
  const phrases = Object.entries(overrides.phrases).sort(([left], [right]) => left.length - right.length);
  const standardForms = new Map<string, string>();

  function simplifyCharacter(character: string): string {
    const form = standardForms.get(character) ?? convertStandardText(character);
    standardForms.set(character, form);
    return form;
  }

  /** Applies the phrase overrides to `forms`, then restores each character whose form cannot be shown. */
  function finishConversion(text: string, forms: string[]): string {
    for (const [phrase, simplified] of phrases) {
      for (let offset = text.indexOf(phrase); offset >= 0; offset = text.indexOf(phrase, offset + 1)) {
        forms.splice(Array.from(text.slice(0, offset)).length, phrase.length, ...simplified);
      }
    }
    // Forms outside the BMP are avoided too: keyboards, system fonts and speech engines lack them.
    return Array.from(text, (character, index) => {
      const form = forms[index] ?? character;
      return form.length === 1 && hasGlyph(form) ? form : character;
    }).join('');
  }

  return {
    simplifyCharacter,

    simplifyClassical(text, syllables = []) {
      const remainingSyllables = [...syllables];
      const forms = Array.from(text, (character) => {
        if (!isHanCharacter(character)) return character;
        const readingKey = `${character} ${remainingSyllables.shift()}`;
        return (
          overrides.readings[readingKey] ?? overrides.characters[character] ?? simplifyCharacter(character)
        );
      });
      return finishConversion(text, forms);
    },

    simplifyModern(text, keptCharacters = '') {
      const characters = Array.from(text);
      const convertedCharacters = Array.from(convertTaiwanText(text));
      if (convertedCharacters.length !== characters.length) {
        throw new Error(`OpenCC changed the length of "${text}"`);
      }
      const forms = characters.map((character, index) =>
        keptCharacters.includes(character)
          ? character
          : (overrides.characters[character] ?? convertedCharacters[index] ?? character),
      );
      return finishConversion(text, forms);
    },
  };
}

export function simplifyLine(simplifier: Simplifier, line: Line): string {
  return simplifier.simplifyClassical(line.text, getSyllables(line));
}

/** Keeps the contrasted characters where Simplified merges them: 「於」作「于」 must not become 「于」作「于」. */
export function simplifyVariantNote(
  simplifier: Simplifier,
  { lemma, text, note }: Pick<Variant, 'lemma' | 'text' | 'note'>,
): string {
  const isMerged = simplifier.simplifyClassical(lemma) === simplifier.simplifyClassical(text);
  const contrastedCharacters = [...lemma, ...text].filter(
    (character) => lemma.includes(character) !== text.includes(character),
  );
  return simplifier.simplifyModern(note.zh, isMerged ? contrastedCharacters.join('') : '');
}
