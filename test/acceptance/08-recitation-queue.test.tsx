import { act, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { createFakeAudio } from '../../dev/fakes/audio';
import { FAKE_UTTERANCE_MS } from '../../dev/fakes/audio-speech';
import { advanceTime, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

/** Three passages of two lines each. */
const QUEUE_URL = '/recite?passageIds=shijing-055,shijing-061,shijing-090';
const WHOLE_QUEUE_MS = 30_000;

/** After this returns, no test advances a JavaScript timer: only the audio player's clock runs. */
async function startQueue() {
  const audio = createFakeAudio(Platform.OS);
  await renderApp({
    url: QUEUE_URL,
    services: createTestServices({ audio }),
    settings: { pauseSec: 3, speakTitle: false },
  });
  await advanceTime();
  return audio;
}

async function reciteWhileLocked() {
  const audio = await startQueue();
  act(() => AppState.emitChange('background'));
  await act(() => audio.advanceTime(WHOLE_QUEUE_MS));
  return audio;
}

test('the lines of a passage highlight in turn', async () => {
  const audio = await startQueue();
  const highlightedLines = [];
  for (let lineIndex = 0; lineIndex < 2; lineIndex += 1) {
    await act(() => audio.advanceTime(FAKE_UTTERANCE_MS));
    highlightedLines.push(screen.getByRole('button', { selected: true }).props.accessibilityLabel);
  }
  expect(highlightedLines).toEqual([expect.stringMatching(/^瞻彼淇奧/), expect.stringMatching(/^有匪君子/)]);
});

test('every line is spoken with the screen locked and timers frozen', async () => {
  const audio = await reciteWhileLocked();
  expect(audio.speech.spoken).toHaveLength(6);
});

test('a pause of 3 s falls between passages, and none between lines', async () => {
  const { spoken } = (await reciteWhileLocked()).speech;
  const gapsInSeconds = spoken
    .slice(1)
    .map(({ startMs }, index) => Math.round((startMs - spoken[index].startMs - FAKE_UTTERANCE_MS) / 1000));
  expect(gapsInSeconds).toEqual([0, 3, 0, 3, 0]);
});

test('the end of the queue stops playback and clears the lock screen', async () => {
  const { session } = await reciteWhileLocked();
  expect([session.isPlaying, session.lockScreen]).toEqual([false, null]);
});
