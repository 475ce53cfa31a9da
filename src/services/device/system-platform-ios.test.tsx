import vm from 'node:vm';

import * as modifiers from '@expo/ui/swift-ui/modifiers';

import { createWidgetEntry, SAMPLE_LAYOUTS } from '../../../test/support/widget-entry';
import { createPlatformSurfaces } from './system-platform.ios';

let mockState;

jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('expo-widgets', () => ({
  createWidget: (name, layout) => ({
    updateTimeline: (entries) => (mockState.widgets[name] = { layout, entries }),
  }),
  createLiveActivity: (_, layout) => ({
    getInstances: () => [...mockState.activities],
    start(content, url, staleDate) {
      if (!mockState.areActivitiesEnabled) throw new Error('Live Activities are not supported');
      const activity = {
        layout,
        content,
        staleDate,
        update: async (newContent) => (activity.content = newContent),
        end: async () => mockState.activities.delete(activity),
      };
      mockState.activities.add(activity);
    },
  }),
}));
jest.mock('./system-module', () => ({
  systemModule: {
    areLiveActivitiesEnabled: () => mockState.areActivitiesEnabled,
    // The native call deletes, then adds, each asynchronously.
    async setSearchItems(items) {
      mockState.searchItems = [];
      await Promise.resolve();
      mockState.searchItems.push(...items);
    },
  },
}));

const VIEW_NAMES = [
  'AccessoryWidgetBackground',
  'HStack',
  'Image',
  'Link',
  'ProgressView',
  'Spacer',
  'Text',
  'VStack',
  'ZStack',
];
const FAMILIES = [
  'systemSmall',
  'systemMedium',
  'systemLarge',
  'accessoryCircular',
  'accessoryRectangular',
  'accessoryInline',
];
const CONTENT = {
  heading: 'Recitation',
  title: '2 passages',
  detail: '關雎 · 桃夭',
  url: 'weibian://recite',
};

/** Like the widget extension, evaluates the layout's source text with only @expo/ui in scope. */
function evaluateLayout(source, ...args) {
  const createNode = (type, props) => ({ type, props });
  const views = Object.fromEntries(VIEW_NAMES.map((name) => [name, name]));
  return vm.runInNewContext(`(${source})`, { ...views, ...modifiers, _jsx: createNode, _jsxs: createNode })(
    ...args,
  );
}

async function renderWidget(entry, environment) {
  await createPlatformSurfaces().widgets.setTimeline('TodayWidget', [entry]);
  const { layout, entries } = mockState.widgets.TodayWidget;
  return evaluateLayout(layout, entries[0].props, { widgetContentMargins: {}, ...environment });
}

const listModifierTypes = (node) => node.props.modifiers.map(({ $type }) => $type);

beforeEach(() => {
  mockState = { widgets: {}, activities: new Set(), areActivitiesEnabled: true };
});

describe('widgets', () => {
  test('entries begin at local midnight across a daylight-saving change', async () => {
    const entries = ['2027-03-28', '2027-03-29'].map((date) => createWidgetEntry({ date }));

    await createPlatformSurfaces().widgets.setTimeline('TodayWidget', entries);

    expect(mockState.widgets.TodayWidget.entries.map(({ date }) => date.toISOString())).toEqual([
      '2027-03-27T23:00:00.000Z',
      '2027-03-28T22:00:00.000Z',
    ]);
  });

  test.each(FAMILIES)('%s has a container background and a link in every layout', async (widgetFamily) => {
    for (const layouts of Object.values(SAMPLE_LAYOUTS)) {
      const root = await renderWidget(createWidgetEntry({ layouts }), { widgetFamily });

      expect(listModifierTypes(root)).toEqual(expect.arrayContaining(['containerBackground', 'widgetURL']));
    }
  });

  test('the placeholder, which has no props, has a container background', async () => {
    await createPlatformSurfaces().widgets.setTimeline('TodayWidget', []);

    const root = evaluateLayout(mockState.widgets.TodayWidget.layout, {}, { widgetFamily: 'systemSmall' });

    expect(listModifierTypes(root)).toContain('containerBackground');
  });

  test('iOS 16 gets a plain background', async () => {
    const root = await renderWidget(createWidgetEntry(), {
      widgetFamily: 'systemSmall',
      widgetContentMargins: undefined,
    });

    expect(listModifierTypes(root)).toContain('background');
  });

  test.each([{ colorScheme: 'dark' }, { widgetRenderingMode: 'accented' }])(
    '%j uses the dark palette',
    async (environment) => {
      const entry = createWidgetEntry();

      const root = await renderWidget(entry, { widgetFamily: 'systemMedium', ...environment });

      expect(JSON.stringify(root)).toContain(entry.palettes.dark.background[0]);
    },
  );
});

describe('live activity', () => {
  test('new content updates the running activity', async () => {
    const { liveActivity } = createPlatformSurfaces();

    await liveActivity.setContent(CONTENT);
    await liveActivity.setContent({ ...CONTENT, title: '3 passages' });

    expect([...mockState.activities].map(({ content }) => content.title)).toEqual(['3 passages']);
  });

  test('null ends an activity of an earlier launch', async () => {
    await createPlatformSurfaces().liveActivity.setContent(CONTENT);

    await createPlatformSurfaces().liveActivity.setContent(null);

    expect(mockState.activities.size).toBe(0);
  });

  test('nothing starts where activities are disabled', async () => {
    mockState.areActivitiesEnabled = false;

    await expect(createPlatformSurfaces().liveActivity.setContent(CONTENT)).resolves.toBeUndefined();
  });

  test('the banner shows the queue', async () => {
    await createPlatformSurfaces().liveActivity.setContent(CONTENT);
    const [{ layout, content }] = mockState.activities;

    expect(JSON.stringify(evaluateLayout(layout, content).banner)).toContain(CONTENT.detail);
  });
});

test('switching system search off during indexing leaves the index empty', async () => {
  const { searchIndex } = createPlatformSurfaces();

  await Promise.all([
    searchIndex.setItems([{ url: 'weibian://passage/shijing-001' }]),
    searchIndex.setItems([]),
  ]);

  expect(mockState.searchItems).toEqual([]);
});
