import { FAKE_TICK_MS } from '../../../dev/fakes/audio';
import { FAKE_UTTERANCE_MS } from '../../../dev/fakes/audio-speech';
import { createRecitationOptions, createTestEngine } from '../../../test/support/recitation';
import { START_TIMEOUT_MS } from './utterance-runner';

const GUAN_JU = 'shijing-001';
const HE_GUANG = 'shijing-061';
const FENG_YU = 'shijing-090';
const GUAN_JU_LINES = [
  '关关雎鸠，在河之洲。',
  '窈窕淑女，君子好逑。',
  '参差荇菜，左右流之。',
  '窈窕淑女，寤寐求之。',
];
const IN_LINE_1_MS = FAKE_UTTERANCE_MS / 2;
const IN_LINE_3_MS = FAKE_UTTERANCE_MS * 2.5;
const STATUS_DELAY_MS = FAKE_TICK_MS * 3;

// No test advances these timers, as on a locked Android phone.
beforeEach(() => jest.useFakeTimers());

describe.each(['ios', 'android'])('on %s', (platform) => {
  async function reciteFor(durationMs, passageIds = [GUAN_JU], options = {}) {
    const context = createTestEngine(platform, options);
    context.startQueue(...passageIds);
    await context.audio.advanceTime(durationMs);
    return context;
  }

  test('speaks one line per utterance', async () => {
    const { getSpokenTexts } = await reciteFor(IN_LINE_3_MS);
    expect(getSpokenTexts()).toEqual(GUAN_JU_LINES.slice(0, 3));
  });

  test('gives the engine a homophone and leaves the displayed line unchanged', async () => {
    const { audio, engine, getState, getSpokenTexts } = createTestEngine(platform);
    engine.start({ passageIds: ['shijing-058'], position: 0 }, 2);
    await audio.advanceTime(IN_LINE_1_MS);
    expect(getSpokenTexts()[0]).toMatch(/^淇水商商/);
    expect(getState().script.segments[getState().segmentIndex].text).toMatch(/^淇水湯湯/);
  });

  test('restarts line 3 after a pause in line 3', async () => {
    const { audio, engine, getSpokenTexts } = await reciteFor(IN_LINE_3_MS);
    engine.pause();
    await audio.advanceTime(10_000);
    engine.play();
    await audio.advanceTime(IN_LINE_1_MS);
    expect(getSpokenTexts().slice(2)).toEqual([GUAN_JU_LINES[2], GUAN_JU_LINES[2]]);
  });

  test('stays paused when a tick was already in flight', async () => {
    const { audio, engine, getState } = await reciteFor(IN_LINE_1_MS);
    engine.pause();
    await audio.advanceTime(STATUS_DELAY_MS);
    expect(getState().status).toBe('paused');
  });

  test('ends up playing after a pause and a play within one tick', async () => {
    const { audio, engine, getState } = await reciteFor(IN_LINE_1_MS);
    engine.pause();
    engine.play();
    await audio.advanceTime(STATUS_DELAY_MS);
    expect([getState().status, audio.speech.isSpeaking]).toEqual(['playing', true]);
  });

  test('stops speaking when the lock screen or an interruption pauses the player', async () => {
    const { audio, getState } = await reciteFor(IN_LINE_1_MS);
    audio.session.pause();
    await audio.advanceTime(STATUS_DELAY_MS);
    expect([getState().status, audio.speech.isSpeaking]).toEqual(['paused', false]);
  });

  test('repeats the line when the lock screen resumes the player', async () => {
    const { audio, getSpokenTexts } = await reciteFor(IN_LINE_1_MS);
    audio.session.pause();
    await audio.advanceTime(10_000);
    audio.session.play();
    await audio.advanceTime(STATUS_DELAY_MS);
    expect(getSpokenTexts()).toEqual([GUAN_JU_LINES[0], GUAN_JU_LINES[0]]);
  });

  test('ignores the late callback of an utterance that it stopped', async () => {
    const { audio, engine, getSpokenTexts } = await reciteFor(IN_LINE_1_MS);
    engine.playSegment(3);
    await audio.advanceTime(IN_LINE_1_MS);
    expect(getSpokenTexts()).toEqual([GUAN_JU_LINES[0], GUAN_JU_LINES[3]]);
  });

  test('reports a failure when an utterance times out twice', async () => {
    const { audio, getState, startQueue } = createTestEngine(platform);
    audio.speech.isShutDown = true;
    startQueue(GUAN_JU);
    await audio.advanceTime(2 * START_TIMEOUT_MS + STATUS_DELAY_MS);
    expect(getState()).toMatchObject({ status: 'paused', failure: 'speechFailed' });
  });

  test('recovers when only the first attempt times out', async () => {
    const { audio, startQueue, getSpokenTexts } = createTestEngine(platform);
    audio.speech.isShutDown = true;
    startQueue(GUAN_JU);
    await audio.advanceTime(START_TIMEOUT_MS / 2);
    audio.speech.isShutDown = false;
    await audio.advanceTime(START_TIMEOUT_MS / 2 + STATUS_DELAY_MS);
    expect(getSpokenTexts()).toEqual([GUAN_JU_LINES[0]]);
  });

  test('reports a failure when the engine dies in the middle of a line', async () => {
    const { audio, getState } = await reciteFor(IN_LINE_1_MS);
    audio.speech.isShutDown = true;
    await audio.advanceTime(30_000);
    expect(getState().failure).toBe('speechFailed');
  });

  test('falls back to the default voice when the chosen one is missing', async () => {
    const { audio, getState } = await reciteFor(IN_LINE_1_MS, [GUAN_JU], { voiceId: 'uninstalled' });
    expect([audio.speech.spoken[0].voice.language, getState().isVoiceMissing]).toEqual(['zh-CN', true]);
  });

  test('does not take the lock screen when there is no Chinese voice', async () => {
    const { audio, getState, startQueue } = createTestEngine(platform);
    audio.speech.voices = audio.speech.voices.filter(({ language }) => language.startsWith('en'));
    startQueue(GUAN_JU);
    await audio.advanceTime(IN_LINE_1_MS);
    expect([getState().failure, audio.session.lockScreen]).toEqual(['noVoice', null]);
  });

  test('reports a failed voice query as a speech failure', async () => {
    const { audio, getState, startQueue } = createTestEngine(platform);
    audio.speech.isVoiceQueryFailing = true;
    startQueue(GUAN_JU);
    await audio.advanceTime(IN_LINE_1_MS);
    expect(getState().failure).toBe('speechFailed');
  });

  test('reports a passage that cannot be loaded', async () => {
    const { getState } = await reciteFor(IN_LINE_1_MS, ['shijing-999']);
    expect(getState()).toMatchObject({ status: 'stopped', failure: 'loadFailed' });
  });

  test('activates the audio session once for a whole queue', async () => {
    const { audio } = await reciteFor(9000, [HE_GUANG, FENG_YU]);
    expect([audio.session.activationCount, audio.session.lockScreen.title]).toEqual([1, '風雨']);
  });

  test('plays the queue again from its start after it has finished', async () => {
    const { audio, engine, getState } = await reciteFor(20_000, [HE_GUANG, FENG_YU]);
    engine.play();
    await audio.advanceTime(IN_LINE_1_MS);
    expect(getState()).toMatchObject({ status: 'playing', queue: { position: 0 }, segmentIndex: 0 });
  });

  test('repeats a section', async () => {
    const { audio, engine, getSpokenTexts } = await reciteFor(IN_LINE_3_MS, [GUAN_JU], { pauseSeconds: 0 });
    engine.setRepeatMode('section');
    await audio.advanceTime(2 * FAKE_UTTERANCE_MS);
    expect(getSpokenTexts().slice(2)).toEqual([GUAN_JU_LINES[2], GUAN_JU_LINES[3], GUAN_JU_LINES[2]]);
  });

  test('repeats a passage instead of advancing the queue', async () => {
    const { audio, engine, getState } = await reciteFor(IN_LINE_1_MS, [HE_GUANG, FENG_YU]);
    engine.setRepeatMode('passage');
    await audio.advanceTime(60_000);
    expect(getState()).toMatchObject({ status: 'playing', queue: { position: 0 } });
  });

  test('restarts the line at a new speed', async () => {
    const { audio, engine, options } = await reciteFor(IN_LINE_3_MS);
    engine.setOptions({ ...options, rate: 0.5 });
    await audio.advanceTime(IN_LINE_1_MS);
    expect(audio.speech.spoken.at(-1)).toMatchObject({ text: GUAN_JU_LINES[2], rate: 0.5 });
  });

  test('keeps its line and changes its voice when switched to English', async () => {
    const { audio, engine } = await reciteFor(IN_LINE_3_MS);
    engine.setOptions(createRecitationOptions({ speechContent: 'english' }));
    await audio.advanceTime(IN_LINE_1_MS);
    expect(audio.speech.spoken.at(-1)).toMatchObject({
      text: expect.stringMatching(/^Long and short/),
      voice: { language: 'en-US' },
    });
  });

  test('keeps speaking when the queue is reordered', async () => {
    const { audio, engine, getState, getSpokenTexts } = await reciteFor(IN_LINE_1_MS, [GUAN_JU, HE_GUANG]);
    engine.setQueueItems([HE_GUANG, GUAN_JU]);
    await audio.advanceTime(FAKE_UTTERANCE_MS);
    expect([getState().queue.position, getSpokenTexts()]).toEqual([1, GUAN_JU_LINES.slice(0, 2)]);
  });

  test('moves on when the current passage is removed', async () => {
    const { audio, engine, getState } = await reciteFor(IN_LINE_1_MS, [GUAN_JU, HE_GUANG]);
    engine.setQueueItems([HE_GUANG]);
    await audio.advanceTime(IN_LINE_1_MS);
    expect(getState()).toMatchObject({ script: { passage: { id: HE_GUANG } }, segmentIndex: 0 });
  });

  test('pauses recitation to say a word', async () => {
    const { audio, engine, getState, getSpokenTexts } = await reciteFor(IN_LINE_1_MS);
    await engine.speakText('求');
    await audio.advanceTime(10_000);
    expect([getState().status, getSpokenTexts()]).toEqual(['paused', [GUAN_JU_LINES[0], '求']]);
  });
});
