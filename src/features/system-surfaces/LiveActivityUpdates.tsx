import type { I18n } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react';
import { useEffect } from 'react';

import { findPassages } from '@/corpus/catalog';
import { useCatalog } from '@/corpus/corpus-context';
import type { PassageSummary } from '@/corpus/types';
import { useRecitationEngine } from '@/features/recitation/recitation-context';
import { isRecitationActive, type RecitationState } from '@/features/recitation/recitation-state';
import { createCorpusLabels } from '@/i18n/corpus-labels';
import { createAppUrl } from '@/services/app-url';
import type { LiveActivityContent, LiveActivityService } from '@/services/system';
import { useSetting } from '@/user-data/settings-store';

/** ActivityKit limits an activity's data to 4 KB. */
const MAX_TITLE_COUNT = 8;

/** Describes the whole queue, because iOS refuses updates from an app that runs only to play audio. */
function describeQueue(i18n: I18n, passages: PassageSummary[]): LiveActivityContent | null {
  const [firstPassage] = passages;
  if (!firstPassage) return null;
  const { formatTitle, formatSource } = createCorpusLabels(i18n.locale);
  const count = passages.length;
  const titles = passages.slice(0, MAX_TITLE_COUNT).map(({ title }) => title.zh);
  return {
    heading: i18n._(msg`Recitation`),
    title:
      count === 1
        ? formatTitle(firstPassage)
        : i18n._(msg`${plural(count, { one: '# passage', other: '# passages' })}`),
    detail: count === 1 ? formatSource(firstPassage) : titles.join(' · '),
    url: createAppUrl('/recite?autoplay=false'),
  };
}

/** Follows the engine's store and not React renders, so the activity also ends while the phone is locked. */
export function LiveActivityUpdates({ liveActivity }: { liveActivity: LiveActivityService }) {
  const { i18n } = useLingui();
  const { store } = useRecitationEngine();
  const isOn = useSetting('liveActivityOn');
  const catalog = useCatalog().data;

  useEffect(() => {
    if (!catalog) return;
    const publishState = (state: RecitationState) => {
      const passageIds = isOn && isRecitationActive(state) ? state.queue.passageIds : [];
      // iOS may refuse an activity at any time. Recitation and its lock-screen controls work without one.
      liveActivity.setContent(describeQueue(i18n, findPassages(catalog, passageIds))).catch(() => undefined);
    };

    publishState(store.getState());
    return store.subscribe((state, previousState) => {
      const hasChanged =
        isRecitationActive(state) !== isRecitationActive(previousState) ||
        state.queue.passageIds !== previousState.queue.passageIds;
      if (hasChanged) publishState(state);
    });
  }, [liveActivity, store, i18n, isOn, catalog]);
  return null;
}
