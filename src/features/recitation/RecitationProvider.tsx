import { useLingui } from '@lingui/react/macro';
import { useCallback, useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useSnackbar } from '@/components/Snackbar';
import { useUserWrite } from '@/components/use-user-write';
import { useCorpus } from '@/corpus/corpus-context';
import { createCorpusLabels } from '@/i18n/corpus-labels';
import { useServices } from '@/services/services';
import { deleteQueue, saveQueue } from '@/user-data/queues';
import { useSetting } from '@/user-data/settings-store';

import { RecitationContext } from './recitation-context';
import { RecitationEngine, type RecitationOptions } from './recitation-engine';
import { loadRecitationScript } from './recitation-script';
import { getCurrentSegment, type RecitationState } from './recitation-state';

function useRecitationOptions(): RecitationOptions {
  const corpus = useCorpus();
  const { i18n } = useLingui();
  const { locale } = i18n;
  const speechContent = useSetting('speechContent');
  const speakTitle = useSetting('speakTitle');
  const speakAuthor = useSetting('speakAuthor');
  const speakBody = useSetting('speakBody');
  const rate = useSetting('speechRate');
  const voiceId = useSetting('voiceId');
  const pauseSeconds = useSetting('pauseSec');

  const loadScript = useCallback(
    (passageId: string) =>
      loadRecitationScript(corpus, passageId, { speechContent, speakTitle, speakAuthor, speakBody }),
    [corpus, speechContent, speakTitle, speakAuthor, speakBody],
  );

  return useMemo(() => {
    const { formatTitle, formatSource } = createCorpusLabels(locale);
    return {
      loadScript,
      getMetadata: ({ passage }) => ({ title: formatTitle(passage), artist: formatSource(passage) }),
      rate,
      voiceId,
      pauseSeconds,
    };
  }, [loadScript, locale, rate, voiceId, pauseSeconds]);
}

/** Creates the app's one engine, gives it the settings, and saves and announces what it does. */
export function RecitationProvider({ children }: { children: ReactNode }) {
  const { t } = useLingui();
  const { audio } = useServices();
  const showSnackbar = useSnackbar();
  const runWrite = useUserWrite();
  const announceLines = useSetting('announceLines');
  const options = useRecitationOptions();
  const [engine] = useState(() => new RecitationEngine(audio, options));

  const handleStateChange = useEffectEvent((state: RecitationState, previousState: RecitationState) => {
    if (state.status === 'finished' && previousState.status !== 'finished') {
      void runWrite((database) => deleteQueue(database, 'recitation'));
    } else if (state.queue !== previousState.queue) {
      void runWrite((database) => saveQueue(database, 'recitation', state.queue));
    }
    if (state.isVoiceMissing && !previousState.isVoiceMissing) {
      showSnackbar({ text: t`Your chosen voice is no longer installed. Using the default voice.` });
    }
    const segment = getCurrentSegment(state);
    if (announceLines && segment && segment !== getCurrentSegment(previousState)) {
      AccessibilityInfo.announceForAccessibility(segment.text);
    }
  });

  useEffect(() => engine.setOptions(options), [engine, options]);

  useEffect(() => {
    const unsubscribe = engine.store.subscribe((state, previousState) =>
      handleStateChange(state, previousState),
    );
    return () => {
      unsubscribe();
      engine.stop();
    };
  }, [engine]);

  return <RecitationContext value={engine}>{children}</RecitationContext>;
}
