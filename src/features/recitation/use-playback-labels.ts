import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services/services';
import type { Settings } from '@/user-data/settings';
import { useSetting } from '@/user-data/settings-store';

import { getSpeechLanguage } from './recitation-script';
import { listUsableVoices } from './voices';

export function formatRate(rate: number): string {
  return `${rate.toFixed(1)}×`;
}

export function useContentLabels(): Record<Settings['speechContent'], string> {
  const { t } = useLingui();
  return { original: t`Original`, vernacular: t`Vernacular`, english: t`English` };
}

/** Returns the voices for the chosen content, each with a name for the learner, or undefined while they load. */
export function useVoiceOptions() {
  const { t } = useLingui();
  const { speech } = useServices().audio;
  const language = getSpeechLanguage(useSetting('speechContent'));
  const { data: installedVoices } = useQuery({
    queryKey: ['installedVoices'],
    // The player reports a failed engine, so the picker only has no voice to list.
    queryFn: () => speech.getVoices().catch(() => []),
    // The learner can install a voice at any time.
    staleTime: 0,
  });
  const regionNames: Record<string, string> = {
    CN: t`Mainland accent`,
    TW: t`Taiwan accent`,
    US: t`American accent`,
    GB: t`British accent`,
    AU: t`Australian accent`,
    IN: t`Indian accent`,
  };

  if (!installedVoices) return undefined;
  return listUsableVoices(installedVoices, language).map((voice, index) => {
    const number = index + 1;
    return {
      id: voice.id,
      // Android names a voice by its identifier.
      label: voice.name === voice.id ? t`Voice ${number}` : voice.name,
      description: regionNames[voice.language.slice(-2).toUpperCase()],
    };
  });
}
