import { setAlternateAppIcon } from 'expo-alternate-app-icons';
import { AppState, Platform } from 'react-native';

import { deviceLauncher, subscribeToLauncherUrls } from './system-launcher';

let mockState;

function mockAddListener(name, listener) {
  mockState.listeners[name] = listener;
  return { remove: () => delete mockState.listeners[name] };
}

jest.mock('expo-alternate-app-icons', () => ({
  getAppIconName: () => mockState.iconName,
  setAlternateAppIcon: jest.fn(async (iconName) => (mockState.iconName = iconName)),
}));
jest.mock('expo-quick-actions', () => ({
  // `initial` never clears.
  initial: { params: { url: 'weibian://random' } },
  setItems: async (items) => (mockState.items = items),
  addListener: (listener) => mockAddListener('onQuickAction', listener),
}));
jest.mock('./system-module', () => ({
  systemModule: {
    takePendingUrl: () => mockState.pendingUrls.pop() ?? null,
    addListener: (name, listener) => mockAddListener(name, listener),
    setLauncherAlias: async (selectedAlias, otherAliases) =>
      (mockState.aliases = { selectedAlias, otherAliases }),
  },
}));

const URL = 'weibian://hunt';

/** On iOS both the library and the local module see the tap. */
function tapQuickAction() {
  if (Platform.OS === 'ios') mockState.pendingUrls.push(URL);
  mockState.listeners.onQuickAction?.({ params: { url: URL } });
  mockState.listeners.onPendingUrl?.();
  AppState.emitChange('active');
}

beforeEach(() => {
  mockState = { iconName: null, pendingUrls: [], listeners: {} };
  setAlternateAppIcon.mockClear();
});

test('a quick action has flat params and the icon of its platform', async () => {
  await deviceLauncher.setQuickActions([
    { id: 'hunt', title: 'Hunt', url: URL, symbolName: 'book', drawableName: 'action_hunt' },
  ]);

  const icon = Platform.select({ ios: 'symbol:book', android: 'action_hunt' });
  expect(mockState.items).toEqual([{ id: 'hunt', title: 'Hunt', icon, params: { url: URL } }]);
});

test('the link that launched the app is reported once', () => {
  mockState.pendingUrls.push(URL);
  const listener = jest.fn();

  subscribeToLauncherUrls(listener)();
  subscribeToLauncherUrls(listener);

  expect(listener.mock.calls).toEqual([[URL]]);
});

test('a tap while the app runs is reported once', () => {
  const listener = jest.fn();
  subscribeToLauncherUrls(listener);

  tapQuickAction();

  expect(listener.mock.calls).toEqual([[URL]]);
});

test('nothing is reported after unsubscribing', () => {
  const listener = jest.fn();
  subscribeToLauncherUrls(listener)();

  tapQuickAction();

  expect(listener).not.toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  test('a link saved by the widget extension is reported on activation', () => {
    const listener = jest.fn();
    subscribeToLauncherUrls(listener);

    mockState.pendingUrls.push(URL);
    AppState.emitChange('active');

    expect(listener.mock.calls).toEqual([[URL]]);
  });

  test('the icon is set only when it changes, and the default is null', async () => {
    for (const icon of ['cinnabar', 'jade', 'jade', 'cinnabar']) await deviceLauncher.setIcon(icon);

    expect(setAlternateAppIcon.mock.calls).toEqual([['Jade'], [null]]);
  });
} else {
  test('an icon change switches aliases and never disables MainActivity', async () => {
    await deviceLauncher.setIcon('jade');

    expect(setAlternateAppIcon).not.toHaveBeenCalled();
    expect(mockState.aliases).toEqual({
      selectedAlias: '.MainActivityJade',
      otherAliases: [
        '.MainActivityCinnabar',
        '.MainActivityLeather',
        '.MainActivityIndigo',
        '.MainActivityPlum',
      ],
    });
  });
}
