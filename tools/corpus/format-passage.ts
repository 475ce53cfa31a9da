import type { Line, Paragraph, Passage } from './corpus-model';

function formatField(label: string, ...values: (string | undefined)[]): string[] {
  const value = values.filter(Boolean).join(' | ');
  return value ? [`${label}: ${value.replaceAll('\n', ' / ')}`] : [];
}

function formatLine(line: Line): string[] {
  const syllables = line.readings.map(({ syllable, reason }) => (reason ? `${syllable}*` : syllable));
  return [
    `  ${line.lineIndex} ${line.text}`,
    `    ${syllables.join(' ')}`,
    ...formatField('    English', line.english),
  ];
}

function formatParagraph(paragraph: Paragraph): string[] {
  const { paragraphIndex, kind, segmentIds, lines } = paragraph;
  const hasAlignedLines = lines.some(({ english }) => english);
  return [
    '',
    `paragraph ${paragraphIndex} (${kind}, ${segmentIds[0]} to ${segmentIds.at(-1)})`,
    ...lines.flatMap(formatLine),
    ...formatField('  Vernacular', paragraph.vernacular),
    ...formatField('  English', hasAlignedLines ? undefined : paragraph.english),
    ...paragraph.variants.flatMap(({ lineIndex, lemma, text, kind: variantKind, witness, note }) =>
      formatField(
        `  Variant in line ${lineIndex}`,
        `${lemma} > ${text}`,
        variantKind,
        witness,
        note.zh,
        note.en,
      ),
    ),
    ...paragraph.famousLines.flatMap(({ lineIndex, text, english }) =>
      formatField(`  Famous line ${lineIndex}`, text, english),
    ),
  ];
}

/** Returns a passage with its indexes, pinyin and layers. `*` marks a special reading. */
export function formatPassage({ id, file, titlePinyin, englishKind, paragraphs }: Passage): string {
  return [
    ...formatField(id, file.title.zh, titlePinyin, file.title.en),
    ...formatField('Section', file.section),
    ...formatField('Subtitle', file.subtitle?.zh, file.subtitle?.en),
    ...formatField('Aliases', ...file.aliases),
    ...formatField('Author', file.author?.zh, file.author?.en),
    ...formatField('English kind', englishKind),
    ...formatField('Introduction', file.introduction?.zh, file.introduction?.en),
    ...formatField('Anthology', file.anthology),
    ...paragraphs.flatMap(formatParagraph),
  ].join('\n');
}
