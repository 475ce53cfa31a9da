import type { AudioServices, SpeechSynthesizer } from '@/services/audio';
import { createSpeechSynthesizer } from '@/services/device/audio-speech';

import { createFakeAudio, FAKE_TICK_MS } from '../fakes/audio';
import { readPreviewOptions } from './preview-options';

/**
 * Speaks with the browser's own offline voices where it has a Chinese one, and otherwise with a silent
 * stand-in. Faults: `no-voices`, `speech-shut-down`.
 */
export function createBrowserAudio(): AudioServices {
  const { faults = [] } = readPreviewOptions();
  const fakeAudio = createFakeAudio();
  if (faults.includes('no-voices')) fakeAudio.speech.voices = [];
  fakeAudio.speech.isShutDown = faults.includes('speech-shut-down');
  setInterval(() => void fakeAudio.advanceTime(FAKE_TICK_MS), FAKE_TICK_MS);

  const browserSpeech = createSpeechSynthesizer();
  let selectedSpeech: SpeechSynthesizer = fakeAudio.speech;
  // The first query makes the browser load its voices.
  speechSynthesis.getVoices();

  return {
    session: fakeAudio.session,
    speech: {
      async getVoices() {
        const localVoices = speechSynthesis.getVoices().filter((voice) => voice.localService);
        if (!localVoices.some((voice) => voice.lang.startsWith('zh'))) return fakeAudio.speech.getVoices();
        selectedSpeech = browserSpeech;
        const voices = await browserSpeech.getVoices();
        return voices.filter(({ id }) => localVoices.some((voice) => voice.voiceURI === id));
      },
      speak: (utterance) => selectedSpeech.speak(utterance),
      stop: () => selectedSpeech.stop(),
    },
    restartApp: () => location.reload(),
  };
}
