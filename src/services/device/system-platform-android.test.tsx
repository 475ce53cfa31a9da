import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';

import { createWidgetEntry, SAMPLE_LAYOUTS } from '../../../test/support/widget-entry';
import { createPlatformSurfaces } from './system-platform.android';

const mockNativeModule = { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn() };

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// Only the native module is replaced: the library itself builds the view trees.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  get AndroidWidget() {
    return mockNativeModule;
  },
}));

const WIDGET_INFO = { widgetName: 'TodayWidget', widgetId: 1, width: 340, height: 180 };
const TIMELINE = ['2027-01-11', '2027-01-12', '2027-01-13'].map((date) =>
  createWidgetEntry({ date, accessibilityLabel: date }),
);

const getLastDrawing = () => mockNativeModule.drawWidgetById.mock.lastCall[0];

/** Starts the entry file's task as Android does, without the app, and returns what it draws. */
async function runHeadlessTask(infoChanges = {}) {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => undefined);
  createPlatformSurfaces();
  const [, getTask] = registerTask.mock.lastCall;
  await getTask()({ widgetAction: 'WIDGET_UPDATE', ...WIDGET_INFO, ...infoChanges });
  return getLastDrawing();
}

function setTimeline(entries) {
  return createPlatformSurfaces().widgets.setTimeline('TodayWidget', entries);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-11T09:00') });
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => undefined);
  mockNativeModule.getWidgetInfo.mockResolvedValue([WIDGET_INFO]);
  mockNativeModule.drawWidgetById.mockClear();
  await AsyncStorage.clear();
});

test('a new timeline redraws the widget at once, with its link and label', async () => {
  await setTimeline(TIMELINE);

  expect(getLastDrawing().light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: TIMELINE[0].url },
    accessibilityLabel: '2027-01-11',
  });
});

test.each([
  ['2027-01-12T00:10', '2027-01-12'],
  ['2027-02-01T09:00', '2027-01-13'],
  ['2027-01-10T23:00', '2027-01-11'],
])('at %s the headless task draws the entry of %s', async (now, expectedDate) => {
  await setTimeline(TIMELINE);
  jest.setSystemTime(new Date(now));

  expect((await runHeadlessTask()).light.props.accessibilityLabel).toBe(expectedDate);
});

test('before the first launch a widget opens the app', async () => {
  expect((await runHeadlessTask()).light.props.clickAction).toBe('OPEN_APP');
});

test('the dark drawing has the dark palette', async () => {
  await setTimeline(TIMELINE);

  expect(JSON.stringify(getLastDrawing().dark)).toContain(TIMELINE[0].palettes.dark.background[0]);
});

describe.each([
  ['small', { width: 160, height: 180 }],
  ['medium', { width: 340, height: 180 }],
  ['large', { width: 340, height: 400 }],
])('%s', (size, dimensions) => {
  test.each(Object.keys(SAMPLE_LAYOUTS))('draws every text of the %s layout', async (layoutName) => {
    const layouts = SAMPLE_LAYOUTS[layoutName];
    await setTimeline([createWidgetEntry({ layouts })]);

    const drawing = JSON.stringify((await runHeadlessTask(dimensions)).light);

    for (const { text } of layouts[size].blocks.flatMap(({ texts }) => texts)) {
      expect(drawing).toContain(JSON.stringify(text));
    }
  });
});
