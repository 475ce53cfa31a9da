import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getQueue, saveQueue } from '@/user-data/queues';

import { advanceTime, press, renderApp, setAppState } from '../../../test/support/render-app';
import { createTestServices } from '../../../test/support/test-services';

const FIRST_LINE = '關關雎鳩，在河之洲。';
const THIRD_LINE = '參差荇菜，左右流之。';

async function openPlayer({ url = '/recite?passageIds=shijing-001', settings = {}, ...options } = {}) {
  const app = await renderApp({ url, settings: { speakTitle: false, ...settings }, ...options });
  const { audio } = app.services;
  async function listenFor(durationMs) {
    await act(() => audio.advanceTime(durationMs));
    await advanceTime();
  }
  await advanceTime();
  await listenFor(500);
  return { ...app, audio, listenFor };
}

test('highlights the line that is being spoken', async () => {
  const { listenFor } = await openPlayer();
  await listenFor(4000);
  expect(screen.getByRole('button', { name: THIRD_LINE })).toBeSelected();
});

test('the reader highlights the same line', async () => {
  const { listenFor } = await openPlayer({ url: '/passage/shijing-001' });
  await press('Recite');
  await press('Close the player');
  await listenFor(4500);
  expect(screen.getByRole('button', { name: THIRD_LINE, selected: true })).toBeOnTheScreen();
});

test('starts at the line of the link', async () => {
  await openPlayer({ url: '/recite?passageIds=shijing-001&line=2' });
  expect(screen.getByRole('button', { name: THIRD_LINE })).toBeSelected();
});

test('recites from a tapped line', async () => {
  const { audio, listenFor } = await openPlayer();
  await press(THIRD_LINE);
  await listenFor(500);
  expect(audio.speech.spoken.at(-1).text).toBe('参差荇菜，左右流之。');
});

test('resumes the saved queue when the link names no passage', async () => {
  const queue = { passageIds: ['shijing-001', 'shijing-006', 'shijing-129'], position: 1 };
  await openPlayer({ url: '/recite', seed: (database) => saveQueue(database, 'recitation', queue) });
  expect(screen.getByText('Reciting · 2 of 3')).toBeOnTheScreen();
});

test('recites today’s passage when no queue is saved', async () => {
  const { audio } = await openPlayer({ url: '/recite', settings: { dailyClassic: 'zhouyi' } });
  expect(audio.session.lockScreen.artist).toMatch(/Changes|Zhouyi/);
});

test('says so when no passage of the link exists', async () => {
  await openPlayer({ url: '/recite?passageIds=unknown' });
  expect(screen.getByText('There is nothing to recite here.')).toBeOnTheScreen();
});

test('saves an edited queue', async () => {
  const { database } = await openPlayer({ url: '/recite?passageIds=shijing-001,shijing-006,shijing-129' });
  await press('Queue');
  await press(/^Move 關雎.* down$/);
  await press(/^Remove 蒹葭/);
  expect(await getQueue(database, 'recitation')).toEqual({
    passageIds: ['shijing-006', 'shijing-001'],
    position: 1,
  });
});

test('forgets the queue at its end', async () => {
  const { database, listenFor } = await openPlayer({ url: '/recite?passageIds=shijing-061' });
  await listenFor(5000);
  expect(await getQueue(database, 'recitation')).toBeNull();
});

test('stays finished when the player is still open on the next day', async () => {
  const { listenFor } = await openPlayer({ url: '/recite?passageIds=shijing-061' });
  await listenFor(5000);
  await setAppState('background');
  jest.setSystemTime(new Date('2027-01-12T09:00:00'));
  await setAppState('active');
  expect(screen.getByText('Finished')).toBeOnTheScreen();
});

test('speaks with the chosen voice', async () => {
  const { audio, listenFor } = await openPlayer();
  await press('Default voice');
  await press(/^Meijia/, 'radio');
  await listenFor(500);
  expect(audio.speech.spoken.at(-1).voice.name).toBe('Meijia');
});

test('speaks at the chosen speed', async () => {
  const { audio, listenFor } = await openPlayer();
  await press('Recitation options');
  fireEvent(screen.getByLabelText('Speed'), 'slidingComplete', 1.5);
  await advanceTime();
  await listenFor(500);
  expect(audio.speech.spoken.at(-1).rate).toBe(1.5);
});

test('keeps at least one part selected', async () => {
  await openPlayer();
  await press('Recitation options');
  expect(screen.getByRole('checkbox', { name: 'Body' })).toBeDisabled();
});

test('tells the learner that the chosen voice is missing', async () => {
  await openPlayer({ settings: { voiceId: 'uninstalled' } });
  expect(screen.getByText(/Using the default voice/)).toBeOnTheScreen();
});

test('says how to install a Chinese voice', async () => {
  const services = createTestServices();
  services.audio.speech.voices = [];
  await openPlayer({ services });
  expect(screen.getByText(/open Settings › Accessibility/)).toBeOnTheScreen();
});

test('offers a restart when speech stops responding', async () => {
  const { audio, listenFor } = await openPlayer();
  audio.speech.isShutDown = true;
  await listenFor(30_000);
  await press('Restart Weibian');
  expect(audio.restartCount).toBe(1);
});

test('announces each line to a screen reader when asked to', async () => {
  await openPlayer({ settings: { announceLines: true } });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(FIRST_LINE);
});

test('stops from the mini player', async () => {
  const { audio } = await openPlayer();
  await press('Close the player');
  await press('Stop reciting');
  expect(audio.session.lockScreen).toBeNull();
});

test('stays paused when reopened from the mini player', async () => {
  await openPlayer();
  await press('Pause');
  await press('Close the player');
  await press(/^Open the player/);
  expect(screen.getByText('Paused')).toBeOnTheScreen();
});
