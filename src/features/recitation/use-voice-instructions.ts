import { useLingui } from '@lingui/react/macro';
import { Platform } from 'react-native';

import type { SpeechLanguage } from './voices';

/** Returns what to tell a learner whose device has no voice for `language`. */
export function useVoiceInstructions(language: SpeechLanguage): { title: string; steps: string } {
  const { t } = useLingui();
  return {
    title: language === 'zh' ? t`No Chinese voice is installed.` : t`No English voice is installed.`,
    steps:
      Platform.OS === 'android'
        ? t`To add one, open Settings › Accessibility › Text-to-speech output and install its voice data.`
        : t`To add one, open Settings › Accessibility › Spoken Content › Voices and download it.`,
  };
}
