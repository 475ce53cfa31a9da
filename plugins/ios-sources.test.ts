import { createShortcutStrings, insertControls } from './ios-sources';

test('the controls follow the live activity in the widget bundle, for iOS 18 only', () => {
  expect(insertControls('WidgetLiveActivity()')).toMatch(
    /#available\(iOS 18\.0, \*\) \{\s+ActionControls\(\)\.body/,
  );
});

test('a widget bundle without the anchor stops the prebuild', () => {
  expect(() => insertControls('TodayWidget()')).toThrow('lacks the anchor');
});

test.each(['en', 'zh-Hans', 'zh-Hant'])('%s has ten Siri phrases, each naming the app', (locale) => {
  expect(createShortcutStrings(locale).match(/= ".*\$\{applicationName\}/g)).toHaveLength(10);
});
