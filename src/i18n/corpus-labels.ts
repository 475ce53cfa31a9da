import { useLingui } from '@lingui/react';

import type { BilingualText, Line, Passage, PassageSummary } from '@/corpus/types';

/** Returns formatters that label corpus records in `locale`. */
export function createCorpusLabels(locale: string) {
  const isEnglish = locale === 'en';

  function localize(text: BilingualText): string {
    return isEnglish ? text.en : text.zh;
  }

  return {
    isEnglish,
    localize,
    /** "詩經 Book of Songs" in English, "詩經" in Chinese. */
    formatName: (name: BilingualText) => (isEnglish ? `${name.zh} ${name.en}` : name.zh),
    /** "關雎 · The Ospreys Cry" in English, "關雎" in Chinese. */
    formatTitle: ({ title }: Pick<PassageSummary, 'title'>) =>
      isEnglish ? `${title.zh} · ${title.en}` : title.zh,
    /** "Book of Songs · Zhou and South"; a Zuo passage names its year instead of its section. */
    formatSource: (passage: PassageSummary) =>
      `${localize(passage.classicName)} · ${localize(passage.subtitle ?? passage.sectionName)}`,
    /** The text beside a passage's first line on a card: that line's English, or else the introduction. */
    formatLead: ({ introduction }: Pick<Passage, 'introduction'>, firstLine: Line | null) =>
      (isEnglish && firstLine?.english?.replaceAll('\n', ' / ')) ||
      (introduction ? localize(introduction) : ''),
    /** "詩經 · 關雎". */
    formatCitation: (passage: PassageSummary) =>
      `${passage.classicName.zh} · ${(passage.subtitle ?? passage.title).zh}`,
  };
}

export function useCorpusLabels() {
  return createCorpusLabels(useLingui().i18n.locale);
}
