import { fireEvent, screen, within } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import * as lineCells from '@/text/line-cells';
import { getSettings } from '@/user-data/settings';

import { queryLine, touchCharacter } from '../../../test/support/reader';
import { advanceTime, press, renderApp, typeText } from '../../../test/support/render-app';
import { createMemoryFlagStore, createTestServices } from '../../../test/support/test-services';

const OSPREYS = { url: '/passage/shijing-001' };
const HIDDEN = { includeHiddenElements: true };

describe('modes and layers', () => {
  test('English mode shows only the English', async () => {
    await renderApp(OSPREYS);
    await press('English', 'radio');
    expect(queryLine('關關雎鳩')).toBeNull();
    expect(screen.getByText(/call the ospreys/)).toBeOnTheScreen();
  });

  test('turning the English layer off selects Chinese mode', async () => {
    await renderApp(OSPREYS);
    await press('English', 'checkbox');
    expect(screen.getByRole('radio', { name: 'Chinese' })).toBeChecked();
  });

  test('the last layer cannot be turned off', async () => {
    await renderApp({ ...OSPREYS, settings: { showVernacular: false, showEnglish: false } });
    await press('Classical', 'checkbox');
    expect(queryLine('關關雎鳩')).toBeOnTheScreen();
  });

  test('stored settings with every layer off still show the text', async () => {
    await renderApp({
      ...OSPREYS,
      settings: { showClassical: false, showVernacular: false, showEnglish: false },
    });
    expect(queryLine('關關雎鳩')).toBeOnTheScreen();
  });

  test('the Pinyin chip hides the syllables', async () => {
    await renderApp(OSPREYS);
    expect(screen.getByText('jiū', HIDDEN)).toBeOnTheScreen();
    await press('Pinyin', 'checkbox');
    expect(screen.queryByText('jiū', HIDDEN)).toBeNull();
  });

  test('the script choice is stored', async () => {
    const { database } = await renderApp(OSPREYS);
    await press('Text options');
    await press('Simplified', 'radio');
    expect((await getSettings(database)).script).toBe('simplified');
  });

  test.each([
    ['shijing-001', 'Verse-aligned'],
    ['shujing-001', 'Study English'],
  ])('%s labels its English “%s”', async (passageId, label) => {
    await renderApp({ url: `/passage/${passageId}` });
    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  test.each([
    [767, false],
    [768, true],
  ])('at width %i the layers are columns: %s', async (width, isColumns) => {
    await renderApp({ ...OSPREYS, width });
    expect(screen.queryByText('English · Verse-aligned') !== null).toBe(isColumns);
  });

  test('the Zuo Tradition marks the Annals and the Tradition', async () => {
    await renderApp({ url: '/passage/zuo-001' });
    expect(screen.getByText('經 · Annals')).toBeOnTheScreen();
    expect(screen.getByText('傳 · Tradition')).toBeOnTheScreen();
  });

  test('a hexagram shows its figure', async () => {
    await renderApp({ url: '/passage/zhouyi-001' });
    expect(screen.getByRole('img', { name: 'Hexagram figure' })).toBeOnTheScreen();
  });
});

describe('pages', () => {
  test('a page renders 40 lines', async () => {
    await renderApp({ url: '/passage/zuo-001' });
    expect(screen.getAllByTestId(/^line-/)).toHaveLength(40);
  });

  test('a section that crosses a page break has its translation once, on the later page', async () => {
    await renderApp({ url: '/passage/zuo-001' });
    expect(screen.queryByText(/^The Annals say/)).toBeNull();
    await press('Next page');
    expect(screen.getAllByText(/^The Annals say/)).toHaveLength(1);
  });

  test('a link to a line opens its page and marks it', async () => {
    await renderApp({ url: 'app://passage/zuo-001?line=57' });
    expect(within(screen.getByTestId('line-57')).getByRole('button')).toBeSelected();
  });

  test.each(['9999', '-1', 'abc'])('line=%s opens the first page', async (line) => {
    await renderApp({ url: `/passage/zuo-001?line=${line}` });
    expect(screen.getByTestId('line-0')).toBeOnTheScreen();
  });

  test('Next passage opens the following one', async () => {
    await renderApp(OSPREYS);
    await press(/^Next passage/);
    expect(queryLine('桃之夭夭')).toBeOnTheScreen();
  });

  test('an unknown id gets a friendly screen', async () => {
    await renderApp({ url: '/passage/shijing-999' });
    expect(screen.getByText('This passage is not in the Five Classics.')).toBeOnTheScreen();
  });
});

describe('close reading', () => {
  test('tapping a marked character shows the variant with its witness', async () => {
    await renderApp(OSPREYS);
    await touchCharacter('窈窕淑女，君子', '逑', 'press');
    expect(screen.getByLabelText('逑, also 仇')).toBeOnTheScreen();
    expect(screen.getByText(/Jingdian shiwen/, { exact: false })).toBeOnTheScreen();
  });

  test('variant markers can be switched off', async () => {
    await renderApp(OSPREYS);
    expect(screen.getAllByTestId('variant-marker', HIDDEN)).not.toHaveLength(0);
    await press('Text options');
    await press(/^Mark variants/, 'switch');
    expect(screen.queryByTestId('variant-marker', HIDDEN)).toBeNull();
  });

  test('a line’s sheet gives the reasons for its special readings', async () => {
    await renderApp(OSPREYS);
    await press('參差荇菜，左右流之。');
    expect(screen.getByText(/^參 cēn · ./)).toBeOnTheScreen();
  });

  test.each([
    ['gloss', 'Every line with 窈'],
    ['variants', 'Close'],
  ])('a screen reader reaches the line’s %s action', async (actionName, expectedButton) => {
    await renderApp(OSPREYS);
    fireEvent(queryLine('窈窕淑女，君子'), 'accessibilityAction', { nativeEvent: { actionName } });
    await advanceTime();
    expect(screen.getByRole('button', { name: expectedButton })).toBeOnTheScreen();
  });

  test('a screen reader does not stop on single characters', async () => {
    await renderApp(OSPREYS);
    expect(screen.queryByText('鳩')).toBeNull();
  });

  test('a source line links to the passage that quotes it', async () => {
    const app = await renderApp({ url: '/passage/shijing-055' });
    await press(/^Quoted in .*大學/);
    expect(app.getPathnameWithParams()).toBe('/passage/liji-043?line=3');
  });

  test('a quoting line links to its source', async () => {
    const app = await renderApp({ url: '/passage/liji-043' });
    await press(/^From .*淇奧/);
    expect(app.getPathname()).toBe('/passage/shijing-055');
  });

  test('Copy puts the line and its citation on the clipboard', async () => {
    const setString = jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(true);
    await renderApp(OSPREYS);
    await press('關關雎鳩，在河之洲。');
    await press('Copy');
    expect(setString).toHaveBeenCalledWith('關關雎鳩，在河之洲。\n——《詩經 · 關雎》');
  });

  test.each(['Introduction', 'Anthology'])('%s opens its own card', async (name) => {
    await renderApp(OSPREYS);
    await press(name);
    expect(screen.getAllByText(name)).toHaveLength(2);
  });

  test('opening a sheet and typing a note re-render no line', async () => {
    const splitLineCells = jest.spyOn(lineCells, 'splitLineCells');
    await renderApp(OSPREYS);
    expect(splitLineCells).toHaveBeenCalled();
    // The widget layouts, built shortly after launch, also call splitLineCells.
    await advanceTime(5000);
    splitLineCells.mockClear();

    await press('Note on this passage');
    await typeText('Your note', 'A thought');
    await advanceTime(2000);

    expect(splitLineCells).not.toHaveBeenCalled();
  });

  test('the long-press hint does not return after a restart', async () => {
    const services = createTestServices({ flagStore: createMemoryFlagStore({ tourDone: 'true' }) });
    const firstLaunch = await renderApp({ ...OSPREYS, services });
    await advanceTime(1000);
    await press('I see');
    firstLaunch.unmount();

    await renderApp({ ...OSPREYS, services });
    await advanceTime(1000);

    expect(screen.queryByRole('button', { name: 'I see' })).toBeNull();
  });
});

describe('immersive mode', () => {
  async function enterImmersiveMode() {
    await renderApp(OSPREYS);
    await press('More');
    await press('Immersive mode');
  }

  test('hides the bars', async () => {
    await enterImmersiveMode();
    expect(screen.queryByRole('button', { name: /^(Back|Recite)$/ })).toBeNull();
  });

  test('keeps study, glosses and variants one button away', async () => {
    await enterImmersiveMode();
    await press('Reading tools');
    expect(screen.getAllByRole('button', { name: /^(Study|Glosses|Variants)$/ })).toHaveLength(3);
  });
});

describe('reading queue', () => {
  test('shows the position and moves to the next passage', async () => {
    await renderApp({ url: '/browse/shijing/shijing-zhou-nan' });
    await press('Read all');
    await press('Next passage');
    expect(screen.getByText('2 / 2')).toBeOnTheScreen();
    expect(queryLine('桃之夭夭')).toBeOnTheScreen();
  });

  test('resumes from Home after a restart', async () => {
    const { services, unmount } = await renderApp({ url: '/browse/shijing/shijing-zhou-nan' });
    await press('Read all');
    await press('Next passage');
    await advanceTime(2000);
    unmount();

    await renderApp({ services });
    await press(/^Continue reading/);

    expect(screen.getByText('2 / 2')).toBeOnTheScreen();
  });
});

test('Trace is hidden on desktop', async () => {
  await renderApp({ ...OSPREYS, services: createTestServices({ isDesktop: true }) });
  expect(screen.queryByRole('button', { name: 'Trace' })).toBeNull();
});
