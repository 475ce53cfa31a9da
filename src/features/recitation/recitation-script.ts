import { getPassage } from '@/corpus/catalog';
import { getLines, getParagraphs } from '@/corpus/passage-text';
import { getTitleSpeechText } from '@/corpus/speech-text';
import type { Corpus, Line, Paragraph, Passage } from '@/corpus/types';
import type { Settings } from '@/user-data/settings';

import type { SpeechLanguage } from './voices';

export type ScriptOptions = Pick<Settings, 'speechContent' | 'speakTitle' | 'speakAuthor' | 'speakBody'>;

/** One utterance: the title, the author, a line, or a sentence of a translation. */
export interface Segment {
  kind: 'title' | 'author' | 'body';
  text: string;
  speechText: string;
  /** The same line in the other language, where the two are aligned. */
  caption?: string;
  paragraphIndex?: number;
  /** For a sentence of an unaligned translation, the first line of its paragraph. */
  lineIndex?: number;
}

export interface RecitationScript {
  passage: Passage;
  content: ScriptOptions['speechContent'];
  /** Never empty. */
  segments: Segment[];
}

const CHINESE_SENTENCE = /[^。！？]+[。！？」』”’]*/g;
/** A full stop after a digit numbers a paragraph and does not end a sentence. */
const ENGLISH_SENTENCE_BREAK = /(?<=\D[.!?]['"’”)]*)\s+(?=[^a-z])|\n+/;

export function getSpeechLanguage(content: ScriptOptions['speechContent']): SpeechLanguage {
  return content === 'english' ? 'en' : 'zh';
}

export function splitSentences(text: string, language: SpeechLanguage): string[] {
  const sentences = language === 'en' ? text.split(ENGLISH_SENTENCE_BREAK) : text.match(CHINESE_SENTENCE);
  return (sentences ?? []).map((sentence) => sentence.trim()).filter((sentence) => sentence !== '');
}

function createBodySegments(
  paragraph: Paragraph,
  lines: Line[],
  content: RecitationScript['content'],
): Segment[] {
  const { paragraphIndex, firstLineIndex, lineCount } = paragraph;
  const paragraphLines = lines.slice(firstLineIndex, firstLineIndex + lineCount);
  const position = { kind: 'body', paragraphIndex } as const;

  if (content === 'original') {
    return paragraphLines.map(({ lineIndex, text, speechText, english }) => ({
      ...position,
      lineIndex,
      text,
      speechText,
      caption: english ?? undefined,
    }));
  }
  if (content === 'english' && paragraphLines.every((line) => line.english)) {
    return paragraphLines.flatMap(({ lineIndex, text, english }) =>
      english ? { ...position, lineIndex, text: english, speechText: english, caption: text } : [],
    );
  }
  const sentences = splitSentences(paragraph[content] ?? '', getSpeechLanguage(content));
  return sentences.map((text) => ({ ...position, lineIndex: firstLineIndex, text, speechText: text }));
}

export async function loadRecitationScript(
  corpus: Corpus,
  passageId: string,
  { speechContent: content, speakTitle, speakAuthor, speakBody }: ScriptOptions,
): Promise<RecitationScript> {
  const [passage, titleSpeechText, paragraphs, lines] = await Promise.all([
    getPassage(corpus, passageId),
    getTitleSpeechText(corpus, passageId),
    getParagraphs(corpus, passageId),
    getLines(corpus, passageId),
  ]);
  if (!passage || !titleSpeechText) throw new Error(`passageId=${passageId} is not in the corpus`);

  const language = getSpeechLanguage(content);
  const title = passage.title[language];
  const author = passage.author?.[language];
  const titleSegment: Segment = {
    kind: 'title',
    text: title,
    speechText: language === 'zh' ? titleSpeechText : title,
  };

  const segments: Segment[] = [];
  if (speakTitle) segments.push(titleSegment);
  if (speakAuthor && author) segments.push({ kind: 'author', text: author, speechText: author });
  if (speakBody)
    segments.push(...paragraphs.flatMap((paragraph) => createBodySegments(paragraph, lines, content)));
  return { passage, content, segments: segments.length > 0 ? segments : [titleSegment] };
}

/** Returns the index of the first segment that speaks `lineIndex`, or 0 where none does. */
export function findSegmentIndex(segments: readonly Segment[], lineIndex: number | undefined): number {
  if (lineIndex === undefined) return 0;
  const startLineIndex = segments
    .filter((segment) => (segment.lineIndex ?? Infinity) <= lineIndex)
    .at(-1)?.lineIndex;
  return Math.max(
    0,
    segments.findIndex((segment) => segment.lineIndex === startLineIndex),
  );
}
