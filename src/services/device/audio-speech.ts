import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { SpeechSynthesizer } from '@/services/audio';

/** iOS speeds up steeply above its default: an engine rate of 1.25 is about double speed. */
const IOS_FAST_RATE_SLOPE = 0.25;

function getEngineRate(rate: number): number {
  return Platform.OS === 'ios' && rate > 1 ? 1 + (rate - 1) * IOS_FAST_RATE_SLOPE : rate;
}

export function createSpeechSynthesizer(): SpeechSynthesizer {
  return {
    async getVoices() {
      const voices = await Speech.getAvailableVoicesAsync();
      return voices.map(({ identifier, name, language, quality }) => ({
        id: identifier,
        name,
        language,
        // The library reports Apple's premium voices as default quality.
        isEnhanced: quality === Speech.VoiceQuality.Enhanced || identifier.includes('.premium.'),
      }));
    },
    speak({ text, voice, rate, onStart, onDone, onError }) {
      Speech.speak(text, {
        voice: voice.id,
        language: voice.language,
        // Android retains the last rate, so it is sent with every utterance.
        rate: getEngineRate(rate),
        onStart,
        onDone,
        onError,
        onStopped: onError,
      });
    },
    stop: () => void Speech.stop(),
  };
}
