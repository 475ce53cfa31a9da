import { Converter } from 'opencc-js/cn2t';

import { getHanCharacters } from '../../../src/text/han';
import type { GlyphTest } from '../../fonts/source-fonts';
import { scopeReportToFile } from '../content-files';
import type { Classic, Passage } from '../corpus-model';
import type { Report } from '../findings';
import type { Gloss } from '../glossary';

/** Characters that OpenCC takes for Simplified, but that the classics or Traditional prose also use. */
const TRADITIONAL_FORMS = new Set(
  '丑个丰于云仆价伙余佣准几凶划占卺台吁吃后咤咨咸唇坏夸宁尸岩岳峰帘干并床异征愿才扑托挂据斗无' +
    '昵朴机杰栖椁洒涌淀游灶熏疴痒痴皂秆秘筑粽糍群肴腊腌苧苹范荐莅葱蘖蜡衅辟迹郁采里雇霉霡',
);

const convertToTraditional = Converter({ from: 'cn', to: 't' });

export interface ChineseField {
  filePath: string;
  name: string;
  text?: string;
  /** Characters that the field quotes from a witness, in whatever form the witness has. */
  quotedText?: string;
}

export function listClassicFields({ file, filePath }: Classic): ChineseField[] {
  return [file, ...file.sections].map(({ name }) => ({ filePath, name: 'name', text: name.zh }));
}

export function listPassageFields({ file, filePath, paragraphs }: Passage): ChineseField[] {
  const fields = [
    { name: 'title', text: file.title.zh },
    { name: 'subtitle', text: file.subtitle?.zh },
    { name: 'aliases', text: getHanCharacters(file.aliases.join('')).join('') },
    { name: 'author', text: file.author?.zh },
    { name: 'introduction', text: file.introduction?.zh },
    { name: 'anthology', text: file.anthology },
    ...paragraphs.flatMap(({ paragraphIndex, text, vernacular, lines, variants }) => {
      const scope = `paragraphIndex=${paragraphIndex}`;
      const reasons = lines.flatMap(({ readings }) => readings.map(({ reason }) => reason?.zh));
      return [
        { name: `${scope}: text`, text },
        { name: `${scope}: vernacular`, text: vernacular },
        { name: `${scope}: reading reason`, text: reasons.join('') },
        ...variants.map((variant) => ({
          name: `${scope}: variant "${variant.lemma}"`,
          text: variant.text + variant.note.zh,
          quotedText: variant.text,
        })),
      ];
    }),
  ];
  return fields.map((field) => ({ ...field, filePath }));
}

export function listGlossFields({ filePath, head, reading, zh }: Gloss): ChineseField[] {
  return [{ filePath, name: `gloss "${head} ${reading}"`, text: head + zh }];
}

function reportCharacters(
  fields: ChineseField[],
  isFaulty: (character: string, field: ChineseField) => boolean,
  description: string,
  report: Report,
): void {
  for (const field of fields) {
    const characters = [...new Set(field.text)].filter((character) => isFaulty(character, field));
    if (characters.length > 0) {
      scopeReportToFile(report, field.filePath)(`${field.name} has ${description}: ${characters.join(' ')}`);
    }
  }
}

/** The Simplified text needs no check: the conversion keeps any character whose form the font lacks. */
export function checkFontCoverage(fields: ChineseField[], hasGlyph: GlyphTest, report: Report): void {
  const isMissing = (character: string) => character !== '\n' && !hasGlyph(character);
  reportCharacters(fields, isMissing, 'characters that the font lacks', report);
}

export function checkTraditionalScript(fields: ChineseField[], report: Report): void {
  const allCharacters = new Set(fields.flatMap(({ text }) => [...new Set(text)]));
  const simplifiedCharacters = new Set(
    [...allCharacters].filter(
      (character) => !TRADITIONAL_FORMS.has(character) && convertToTraditional(character) !== character,
    ),
  );
  const isSimplified = (character: string, { quotedText = '' }: ChineseField) =>
    simplifiedCharacters.has(character) && !quotedText.includes(character);
  reportCharacters(fields, isSimplified, 'Simplified characters', report);
}
