import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createDeviceAudio } from './audio';

jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  getAvailableVoicesAsync: jest.fn(),
  VoiceQuality: { Enhanced: 'Enhanced' },
}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => undefined),
  setIsAudioActiveAsync: jest.fn(async () => undefined),
  createAudioPlayer: jest.fn(() => ({
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    setActiveForLockScreen: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  })),
}));

const METADATA = { title: '關雎', artist: '詩經' };
const UTTERANCE = { text: '关关雎鸠', rate: 2, voice: { id: 'mandarin', language: 'zh-CN' } };

const getPlayer = () => createAudioPlayer.mock.results.at(-1).value;
const flushCommands = () => new Promise((resolve) => setTimeout(resolve));

async function activateSession(onStatus = jest.fn()) {
  const { session } = createDeviceAudio();
  await session.activate(METADATA, onStatus);
  return session;
}

beforeEach(() => jest.clearAllMocks());

test('passes the voice with each utterance', () => {
  createDeviceAudio().speech.speak(UTTERANCE);
  expect(Speech.speak).toHaveBeenCalledWith(
    '关关雎鸠',
    expect.objectContaining({ voice: 'mandarin', language: 'zh-CN' }),
  );
});

test('maps double speed to the platform’s scale', () => {
  createDeviceAudio().speech.speak(UTTERANCE);
  expect(Speech.speak.mock.calls[0][1].rate).toBe(Platform.OS === 'ios' ? 1.25 : 2);
});

test('counts a premium Apple voice as enhanced', async () => {
  Speech.getAvailableVoicesAsync.mockResolvedValue([
    { identifier: 'com.apple.voice.premium.zh-CN.Lili', quality: 'Default' },
  ]);
  const [voice] = await createDeviceAudio().speech.getVoices();
  expect(voice.isEnhanced).toBe(true);
});

test('plays in the background and in silent mode', async () => {
  await activateSession();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
});

test('loops the silent track', async () => {
  await activateSession();
  expect(getPlayer().loop).toBe(true);
});

test('takes the lock screen without a scrubber', async () => {
  await activateSession();
  expect(getPlayer().setActiveForLockScreen).toHaveBeenCalledWith(true, METADATA, { isLiveStream: true });
});

test('reports playing and paused, but not buffering', async () => {
  const onStatus = jest.fn();
  await activateSession(onStatus);
  const [, emitStatus] = getPlayer().addListener.mock.calls[0];
  ['playing', 'waitingToPlayAtSpecifiedRate', 'paused'].forEach((timeControlStatus) =>
    emitStatus({ timeControlStatus }),
  );
  expect(onStatus.mock.calls).toEqual([[true], [false]]);
});

test('clears the lock screen when deactivated during activation', async () => {
  const { session } = createDeviceAudio();
  void session.activate(METADATA, jest.fn());
  session.deactivate();
  await flushCommands();
  expect(getPlayer().setActiveForLockScreen).toHaveBeenLastCalledWith(false);
});

test('enables audio again for the next queue', async () => {
  const session = await activateSession();
  session.deactivate();
  await session.activate(METADATA, jest.fn());
  expect(setIsAudioActiveAsync.mock.calls).toEqual([[true], [false], [true]]);
});

test('keeps the audio mode of an active recitation when a word is spoken', async () => {
  await (await activateSession()).overrideSilentMode();
  expect(setAudioModeAsync).toHaveBeenCalledTimes(1);
});
