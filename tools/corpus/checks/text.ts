import { containsHanCharacter } from '../../../src/text/han';
import { scopeReportToParagraph } from '../assemble-passage';
import { scopeReportToFile } from '../content-files';
import type { Line, Paragraph, Passage } from '../corpus-model';
import type { Report } from '../findings';
import { isPinyinSyllable } from '../readings';

const CLOSER_BY_OPENER: Record<string, string> = { '「': '」', '『': '』', '《': '》' };
const CLOSERS = Object.values(CLOSER_BY_OPENER);

const LINE_FAULTS: [pattern: RegExp, description: string][] = [
  [/[^\u3400-\u9fff，。！？；：、「」『』《》—…]/u, 'disallowed character'],
  [/(?<!—)—(?!—)|(?<!…)…(?!…)/, 'single dash or ellipsis'],
  [
    /[，。！？；：、]{2}|[「『《][，。！？；：、」』》]|[，。！？；：、][」』]+[，。！？；：、]/,
    'doubled punctuation',
  ],
  [/^[，。！？；：、」』》]/, 'line starts with'],
  [/[「『《]$/, 'line ends with'],
];

const ENGLISH_FAULTS: [pattern: RegExp, description: string][] = [
  [/<\/?\w+>|&\w+;|https?:|\uFFFD/, 'markup'],
  [/Chinese Text Project|Project Gutenberg|English translation:/i, 'source footer'],
];

function checkLine({ text, readings }: Line, report: Report): void {
  if (!containsHanCharacter(text)) report(`line "${text}" has no Han character`);
  for (const [pattern, description] of LINE_FAULTS) {
    const match = pattern.exec(text);
    if (match) report(`${description} "${match[0]}" in "${text}"`);
  }
  for (const { character, syllable } of readings) {
    if (!isPinyinSyllable(syllable))
      report(`"${character}" has no reading; add it to readings/characters.yaml`);
  }
}

function checkAlignedEnglish({ english = '' }: Paragraph, report: Report): void {
  if (containsHanCharacter(english)) report(`the translation has Han characters: "${english.slice(0, 60)}"`);
  for (const [pattern, description] of ENGLISH_FAULTS) {
    const match = pattern.exec(english);
    if (match) report(`${description} "${match[0]}" in the translation`);
  }
}

/** Reports the first unmatched mark only, since every later mark would be reported with it. */
function checkQuotationMarks(lines: Line[], report: Report): void {
  const openMarks: { mark: string; line: Line }[] = [];
  const reportMark = (line: Line, message: string) =>
    scopeReportToParagraph(report, line.paragraphIndex)(`${message} in "${line.text}"`);
  for (const line of lines) {
    for (const mark of line.text) {
      const innermost = openMarks.at(-1);
      if (mark in CLOSER_BY_OPENER) {
        if (innermost?.mark === mark)
          return reportMark(innermost.line, `"${mark}" is not closed before the next "${mark}"`);
        openMarks.push({ mark, line });
      } else if (CLOSERS.includes(mark)) {
        if (!innermost || CLOSER_BY_OPENER[innermost.mark] !== mark)
          return reportMark(line, `unmatched "${mark}"`);
        openMarks.pop();
      }
    }
  }
  for (const { mark, line } of openMarks) reportMark(line, `unclosed "${mark}"`);
}

/** Lints the classical text and the aligned translation of one passage. */
export function checkText(passage: Passage, corpusReport: Report): void {
  const report = scopeReportToFile(corpusReport, passage.filePath);
  for (const paragraph of passage.paragraphs) {
    const reportInParagraph = scopeReportToParagraph(report, paragraph.paragraphIndex);
    for (const line of paragraph.lines) checkLine(line, reportInParagraph);
    if (!/([。！？]|……)[」』]*$/.test(paragraph.text)) {
      reportInParagraph(`the paragraph ends mid-sentence: "${paragraph.text.slice(-12)}"`);
    }
    if (passage.englishKind === 'verse') checkAlignedEnglish(paragraph, reportInParagraph);
  }
  checkQuotationMarks(passage.lines, report);
}
