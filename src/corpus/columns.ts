import type { BilingualText, Corpus } from './types';

/** Returns the name of `traditionalColumn`, or of its Simplified twin, for the handle's script. */
export function getScriptColumn(corpus: Corpus, traditionalColumn: string): string {
  if (corpus.script === 'traditional') return traditionalColumn;
  return `${traditionalColumn.replace(/_traditional$/, '')}_simplified`;
}

export function createOptionalText(zh: string | null, en: string | null): BilingualText | null {
  return zh === null || en === null ? null : { zh, en };
}
