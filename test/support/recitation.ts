import { RecitationEngine } from '@/features/recitation/recitation-engine';
import { loadRecitationScript } from '@/features/recitation/recitation-script';

import { createFakeAudio } from '../../dev/fakes/audio';
import { openSampleCorpus } from './sample-corpus';

const corpus = openSampleCorpus();

/** Returns engine options that recite the original lines only, unless `scriptOptions` say otherwise. */
export function createRecitationOptions(scriptOptions = {}) {
  const bodyOnly = { speechContent: 'original', speakTitle: false, speakAuthor: false, speakBody: true };
  return {
    loadScript: (passageId) => loadRecitationScript(corpus, passageId, { ...bodyOnly, ...scriptOptions }),
    getMetadata: ({ passage }) => ({ title: passage.title.zh, artist: passage.classicName.zh }),
    rate: 1,
    voiceId: null,
    pauseSeconds: 3,
  };
}

export function createTestEngine(platform, optionChanges = {}) {
  const audio = createFakeAudio(platform);
  const options = { ...createRecitationOptions(), ...optionChanges };
  const engine = new RecitationEngine(audio, options);
  return {
    audio,
    engine,
    options,
    getState: engine.store.getState,
    getSpokenTexts: () => audio.speech.spoken.map(({ text }) => text),
    startQueue: (...passageIds) => engine.start({ passageIds, position: 0 }),
  };
}
