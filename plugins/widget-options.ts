import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { WIDGET_NAMES } from '../src/services/widgets';
import { getWidgetStringName } from './android-sources';
import { nativeTables, translateMessage } from './native-texts';

const { WIDGET_LABELS } = nativeTables;
/** The shortest period that Android allows. It bounds how long yesterday's entry stays after midnight. */
const UPDATE_PERIOD_MS = 30 * 60 * 1000;

/** The `widgets` option of expo-widgets. StandBy uses `systemSmall`. */
export const IOS_WIDGETS = WIDGET_NAMES.map((name) => ({
  name,
  displayName: translateMessage(WIDGET_LABELS[name].title, 'en'),
  description: translateMessage(WIDGET_LABELS[name].description, 'en'),
  ios: {
    supportedFamilies: [
      'systemSmall',
      'systemMedium',
      'systemLarge',
      'accessoryCircular',
      'accessoryRectangular',
      'accessoryInline',
    ],
  },
}));

export const ANDROID_WIDGET_OPTIONS: WithAndroidWidgetsParams = {
  fonts: ['./node_modules/@expo-google-fonts/lora/400Regular/Lora_400Regular.ttf'],
  widgets: WIDGET_NAMES.map((name) => ({
    name,
    label: `@string/${getWidgetStringName(name, 'title')}`,
    description: translateMessage(WIDGET_LABELS[name].description, 'en'),
    minWidth: '130dp',
    minHeight: '130dp',
    targetCellWidth: 4,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    updatePeriodMillis: UPDATE_PERIOD_MS,
  })),
};
