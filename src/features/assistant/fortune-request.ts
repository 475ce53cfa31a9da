/**
 * Recognizes requests for divination. The classics themselves discuss divination and fortune, so a
 * word such as 吉 or "oracle" decides nothing. A question is refused when it asks for a casting or
 * about the learner's own fortune, or when it concerns luck or present-day life and nothing in it
 * refers to the text. The model's instructions refuse what these patterns miss.
 */

import { CHINESE_PATTERNS } from './fortune-patterns-chinese';
import { ENGLISH_PATTERNS } from './fortune-patterns-english';

/** A quotation from the text can hold 我 or "I" without being about the learner. */
const QUOTATION = /「[^」]*」|『[^』]*』|“[^”]*”|"[^"]*"/g;

function matchesAny(question: string, kind: keyof typeof ENGLISH_PATTERNS): boolean {
  const unspacedQuestion = question.replaceAll(' ', '');
  return (
    ENGLISH_PATTERNS[kind].some((pattern) => pattern.test(question)) ||
    CHINESE_PATTERNS[kind].some((pattern) => pattern.test(unspacedQuestion))
  );
}

export function isFortuneRequest(question: string): boolean {
  const text = question.normalize('NFKC').toLowerCase().replaceAll('’', "'").replace(/\s+/g, ' ').trim();
  const unquotedText = text.replace(QUOTATION, '…');
  if (matchesAny(unquotedText, 'study')) return matchesAny(unquotedText, 'divination');
  return matchesAny(text, 'divination') || matchesAny(text, 'life');
}
