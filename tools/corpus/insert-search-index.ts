import { pinyin } from 'pinyin-pro';

import { type SearchUnits, UNIT_SEPARATOR } from '../../src/corpus/search-index';
import { isHanCharacter } from '../../src/text/han';
import { foldSearchText, type HanFolding, normalizeSearchText } from '../../src/text/search-folding';
import type { Passage } from './corpus-model';
import type { InsertRow } from './database-writer';
import type { Gloss } from './glossary';
import { type CharacterPair, createHanFolding } from './han-folding';
import { createBilingualColumns } from './insert-passages';
import { listSourceLayers, type SourceLayer, type SourceUnit } from './search-sources';
import type { Simplifier } from './simplify';
import { NO_SOUND, SyllableTable } from './syllable-table';

const WORD_OR_CHARACTER = /[\p{L}\p{M}\p{N}'’]+|./gsu;

interface IndexContext {
  insertRow: InsertRow;
  simplifier: Simplifier;
  hanFolding: HanFolding;
  syllableTable: SyllableTable;
}

function foldWords(text: string, hanFolding: HanFolding): string {
  return (text.match(WORD_OR_CHARACTER) ?? [])
    .map((word) => foldSearchText(word, hanFolding))
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
    .join('');
}

function encodeSounds(
  { hanFolding, syllableTable }: IndexContext,
  { text, syllables = [] }: SourceUnit,
): string {
  const remainingSyllables = [...syllables];
  return normalizeSearchText(text)
    .map((character) =>
      isHanCharacter(character)
        ? syllableTable.addReading(remainingSyllables.shift() ?? '', hanFolding.get(character))
        : NO_SOUND,
    )
    .join('');
}

function insertLayer(context: IndexContext, { field, language, isRunningText, units }: SourceLayer): void {
  const { insertRow, hanFolding, simplifier } = context;
  const foldText = language === 'en' ? foldWords : foldSearchText;
  const passageIds = [...new Set(units.map(({ passageId }) => passageId))];
  const passageIndexesById = new Map(passageIds.map((passageId, index) => [passageId, index]));
  const offsets = [0];
  let foldedText = '';
  let sounds = '';
  units.forEach((unit, index) => {
    const separator = isRunningText && units[index + 1]?.passageId === unit.passageId ? '' : UNIT_SEPARATOR;
    foldedText += foldText(unit.text, hanFolding) + separator;
    if (unit.syllables) sounds += encodeSounds(context, unit) + separator;
    offsets.push(foldedText.length);
  });

  const searchUnits: SearchUnits = {
    offsets,
    passageIds,
    passageIndexes: units.map(({ passageId }) => passageIndexesById.get(passageId)!),
    lineIndexes: units.map(({ lineIndex }) => lineIndex),
    famousUnitIndexes: units.flatMap(({ isFamous }, index) => (isFamous ? index : [])),
  };
  const layerId = insertRow('search_layer', {
    field,
    language,
    units: JSON.stringify(searchUnits),
    sounds,
    folded_text: foldedText,
  });
  if (isRunningText) return;
  units.forEach((unit, unitIndex) =>
    insertRow('search_label', {
      layer_id: layerId,
      unit_index: unitIndex,
      text_traditional: unit.text,
      text_simplified: unit.simplifiedText,
      pinyin: unit.syllables?.join(' '),
      ...createBilingualColumns(simplifier, 'meaning', unit.meaning),
    }),
  );
}

function insertCharacters(context: IndexContext, lineUnits: SourceUnit[]): void {
  const { insertRow, hanFolding, syllableTable } = context;
  const classicalCharacters = new Set(lineUnits.map((unit) => unit.text + unit.simplifiedText).join(''));
  for (const [character, folded] of hanFolding) {
    const isClassical = classicalCharacters.has(character);
    const sounds = new Set(
      pinyin(character, { type: 'array', multiple: true }).map((syllable) =>
        syllableTable.addReading(syllable, isClassical ? folded : undefined),
      ),
    );
    sounds.delete(NO_SOUND);
    insertRow('search_character', {
      character,
      folded,
      sounds: [...sounds].join(''),
      is_classical: isClassical,
    });
  }
}

function listGraphicVariants(passages: Passage[]): CharacterPair[] {
  return passages
    .flatMap(({ paragraphs }) => paragraphs.flatMap(({ variants }) => variants))
    .filter(({ kind, lemma, text }) => kind === 'graphic' && isHanCharacter(lemma) && isHanCharacter(text))
    .map(({ lemma, text }) => [text, lemma]);
}

export function insertSearchIndex(
  insertRow: InsertRow,
  passages: Passage[],
  glossary: Gloss[],
  simplifier: Simplifier,
): void {
  const layers = listSourceLayers(passages, glossary, simplifier);
  const chineseUnits = layers.flatMap(({ language, units }) => (language === 'zh' ? units : []));
  const hanFolding = createHanFolding(chineseUnits, listGraphicVariants(passages));
  const context = { insertRow, simplifier, hanFolding, syllableTable: new SyllableTable() };
  for (const layer of layers) insertLayer(context, layer);
  insertCharacters(context, layers.find(({ field }) => field === 'text')?.units ?? []);
  for (const row of context.syllableTable.listRows()) insertRow('search_syllable', row);
}
