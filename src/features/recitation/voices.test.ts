import { FAKE_VOICES } from '../../../dev/fakes/audio-speech';
import { listUsableVoices, selectVoice } from './voices';

test('lists neither network nor Cantonese voices on Android', () => {
  expect(listUsableVoices(FAKE_VOICES.android, 'zh').map(({ id }) => id)).toEqual([
    'cmn-cn-x-ccc-local',
    'cmn-tw-x-ctc-local',
  ]);
});

test('does not list the Hong Kong voice on iOS', () => {
  expect(listUsableVoices(FAKE_VOICES.ios, 'zh').map(({ name }) => name)).toEqual(['Tingting', 'Meijia']);
});

test('accepts the language code cmn', () => {
  const voice = { id: 'mandarin', name: 'Mandarin', language: 'cmn-Hans-CN', isEnhanced: false };
  expect(selectVoice([voice], 'zh', null)).toBe(voice);
});

test('does not default to a novelty voice', () => {
  expect(selectVoice(FAKE_VOICES.ios, 'en', null).name).toBe('Samantha');
});

test('ignores a chosen voice of the other language', () => {
  expect(selectVoice(FAKE_VOICES.android, 'en', 'cmn-tw-x-ctc-local').language).toBe('en-US');
});
