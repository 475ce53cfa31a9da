import { useLingui } from '@lingui/react/macro';
import { useMemo } from 'react';

import { useCatalog } from '@/corpus/corpus-context';
import type { PassageSummary } from '@/corpus/types';
import { createCorpusLabels } from '@/i18n/corpus-labels';
import { createPassageUrl } from '@/services/app-url';
import type { SearchIndexService, SearchItem } from '@/services/system';
import { useSetting } from '@/user-data/settings-store';

import { useSurfaceUpdate } from './use-surface-update';

const NO_ITEMS: SearchItem[] = [];

function createSearchItem(passage: PassageSummary, locale: string): SearchItem {
  const { formatTitle, formatSource } = createCorpusLabels(locale);
  const { title, classicName, firstLine } = passage;
  return {
    url: createPassageUrl(passage.id),
    title: formatTitle(passage),
    description: `${firstLine}\n${formatSource(passage)}`,
    keywords: [title.zh, title.en, classicName.zh, classicName.en, firstLine],
  };
}

/** Indexes the passages while the setting is on. Notes and other user data are never indexed. */
export function SearchIndexUpdates({ searchIndex }: { searchIndex: SearchIndexService }) {
  const { t, i18n } = useLingui();
  const isOn = useSetting('systemSearchOn');
  const passages = useCatalog().data?.passages;

  useSurfaceUpdate({
    value: useMemo(
      () => (isOn ? passages?.map((passage) => createSearchItem(passage, i18n.locale)) : NO_ITEMS),
      [isOn, passages, i18n],
    ),
    publish: (items) => searchIndex.setItems(items),
    failureMessage: t`System search could not be updated.`,
  });
  return null;
}
