import { Converter } from 'opencc-js';

import { isHanCharacter } from '../../src/text/han';
import { type HanFolding, normalizeSearchText } from '../../src/text/search-folding';
import type { SourceUnit } from './search-sources';

const PRIVATE_USE_START = 0xe000;

export type CharacterPair = readonly [string, string];

/** Returns U+4E00 to U+9FFF, which hold every character of the common keyboards. */
function listUnifiedIdeographs(): string[] {
  return Array.from({ length: 0xa000 - 0x4e00 }, (_, index) => String.fromCharCode(0x4e00 + index));
}

function listConvertedPairs(characters: string[], from: 't' | 'tw' | 'hk' | 'jp'): CharacterPair[] {
  const convert = Converter({ from, to: 'cn' });
  return characters.map((character) => [character, convert(character)]);
}

/** Returns each Han character of `units` with the Simplified forms in which the app displays it. */
function listDisplayedPairs(units: SourceUnit[]): CharacterPair[] {
  const pairs = new Map<string, CharacterPair>();
  for (const { text, simplifiedText } of units) {
    const simplifiedCharacters = normalizeSearchText(simplifiedText);
    normalizeSearchText(text).forEach((character, index) => {
      const form = simplifiedCharacters[index] ?? character;
      pairs.set(character + form, [character, form]);
    });
  }
  return [...pairs.values()].filter(([character]) => isHanCharacter(character));
}

/**
 * Groups the characters that are forms of one another, by union-find. `variantPairs` are
 * [variant, usual form]; like Japanese forms, they apply only where the corpus lacks the variant,
 * since some are different words in it (予 and 豫).
 */
export function createHanFolding(units: SourceUnit[], variantPairs: CharacterPair[]): HanFolding {
  const parents = new Map<string, string>();

  function findRoot(character: string): string {
    const parent = parents.get(character) ?? character;
    return parent === character ? character : findRoot(parent);
  }

  function mergePair([character, form]: CharacterPair): void {
    const root = findRoot(form);
    parents.set(findRoot(character), root).set(root, root);
  }

  const displayedPairs = listDisplayedPairs(units);
  const characters = [...new Set([...listUnifiedIdeographs(), ...displayedPairs.flat()])];
  displayedPairs.forEach(mergePair);
  for (const locale of ['t', 'tw', 'hk'] as const) listConvertedPairs(characters, locale).forEach(mergePair);

  for (const pair of [...variantPairs, ...listConvertedPairs(characters, 'jp')]) {
    if (pair[0] === pair[1] || !parents.has(pair[1])) continue;
    const variantRoot = findRoot(pair[0]);
    if (!displayedPairs.some(([character]) => findRoot(character) === variantRoot)) mergePair(pair);
  }

  // A supplementary character gets a private-use code unit, so that an offset counts characters.
  const supplementaryRoots = [...new Set([...parents.keys()].map(findRoot))].filter(
    (root) => root.length > 1,
  );
  return new Map(
    [...parents.keys()].map((character) => {
      const root = findRoot(character);
      const privateUseCode = () => String.fromCharCode(PRIVATE_USE_START + supplementaryRoots.indexOf(root));
      return [character, root.length === 1 ? root : privateUseCode()];
    }),
  );
}
