import { useLingui } from '@lingui/react/macro';

import type { PassageSummary } from '@/corpus/types';
import { useCorpusLabels } from '@/i18n/corpus-labels';

import type { SearchHit } from './engine/search-hits';
import { createSnippet } from './engine/snippet';
import { FIELD_LABELS } from './field-labels';
import { ResultRow } from './ResultRow';

const MAX_SNIPPET_LINE_COUNT = 3;

interface HitRowProps {
  hit: SearchHit;
  passage: PassageSummary;
  query: string;
  onPress(): void;
}

export function HitRow({ hit, passage, query, onPress }: HitRowProps) {
  const { t } = useLingui();
  const { localize, formatTitle, formatSource, formatCitation } = useCorpusLabels();

  function getCaption(): string {
    if (hit.field === 'title' && hit.text === passage.title.zh) return formatSource(passage);
    if (hit.field === 'title' && hit.text === passage.title.en) return formatCitation(passage);
    return formatTitle(passage);
  }

  return (
    <ResultRow
      {...createSnippet(hit, query)}
      note={[hit.pinyin, hit.meaning && localize(hit.meaning)].filter(Boolean).join(' · ') || undefined}
      caption={getCaption()}
      classicId={passage.classicId}
      badge={hit.field === 'text' && hit.pinyin ? t`Pinyin` : t(FIELD_LABELS[hit.field])}
      maxLineCount={MAX_SNIPPET_LINE_COUNT}
      onPress={onPress}
    />
  );
}
