import type { Voice } from '@/services/audio';

export type SpeechLanguage = 'zh' | 'en';

const LANGUAGE_PATTERNS: Record<SpeechLanguage, RegExp> = { zh: /^(zh|cmn)([-_]|$)/i, en: /^en([-_]|$)/i };
const CANTONESE_PATTERN = /^zh.*[-_](HK|MO|yue)([-_]|$)/i;
const PREFERRED_REGION_PATTERN = /[-_](CN|US|GB)([-_]|$)/i;
/** Apple's novelty and formant voices, which sort before its natural ones. */
const ROBOTIC_VOICE_PATTERN = /^com\.apple\.(speech\.synthesis|eloquence)\./;

function isUsableVoice(voice: Voice, language: SpeechLanguage): boolean {
  // Android exposes no network flag, but Google's identifiers end in "-network" or "-local".
  if (voice.id.endsWith('-network')) return false;
  return LANGUAGE_PATTERNS[language].test(voice.language) && !CANTONESE_PATTERN.test(voice.language);
}

function compareVoices(first: Voice, second: Voice): number {
  const compareBy = (isPreferred: (voice: Voice) => boolean) =>
    Number(isPreferred(second)) - Number(isPreferred(first));
  return (
    compareBy((voice) => !ROBOTIC_VOICE_PATTERN.test(voice.id)) ||
    compareBy((voice) => PREFERRED_REGION_PATTERN.test(voice.language)) ||
    compareBy((voice) => voice.isEnhanced) ||
    first.id.localeCompare(second.id)
  );
}

/** Returns the offline Mandarin or English voices, the default first. */
export function listUsableVoices(installedVoices: readonly Voice[], language: SpeechLanguage): Voice[] {
  return installedVoices.filter((voice) => isUsableVoice(voice, language)).sort(compareVoices);
}

/** Returns the voice `voiceId` if it speaks `language`, or else the default voice of that language. */
export function selectVoice(
  installedVoices: readonly Voice[],
  language: SpeechLanguage,
  voiceId: string | null,
): Voice | undefined {
  const voices = listUsableVoices(installedVoices, language);
  return voices.find((voice) => voice.id === voiceId) ?? voices[0];
}
