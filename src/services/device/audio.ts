import { reloadAppAsync } from 'expo';

import type { AudioServices } from '@/services/audio';

import { createAudioSession } from './audio-session';
import { createSpeechSynthesizer } from './audio-speech';

export function createDeviceAudio(): AudioServices {
  return {
    speech: createSpeechSynthesizer(),
    session: createAudioSession(),
    restartApp: () => void reloadAppAsync('The speech engine stopped responding'),
  };
}
