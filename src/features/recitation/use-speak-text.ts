import { useLingui } from '@lingui/react/macro';

import { useSnackbar } from '@/components/Snackbar';

import { useRecitationEngine } from './recitation-context';
import { useVoiceInstructions } from './use-voice-instructions';

/** Returns a function that says one Chinese word, or tells the learner why it cannot. */
export function useSpeakText(): (text: string) => void {
  const { t } = useLingui();
  const engine = useRecitationEngine();
  const showSnackbar = useSnackbar();
  const { title, steps } = useVoiceInstructions('zh');

  return (text) => {
    engine.speakText(text).then(
      (hasVoice) => hasVoice || showSnackbar({ text: `${title} ${steps}` }),
      () => showSnackbar({ text: t`Speech is not responding.` }),
    );
  };
}
