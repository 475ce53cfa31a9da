import { openSync, type Font } from 'fontkit';
import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json';

import type { SystemAction } from '../src/features/system-surfaces/native-tables';
import type { UiLocale } from '../src/i18n/locale';
import { createAppUrl } from '../src/services/app-url';
import { WIDGET_NAMES, type WidgetName } from '../src/services/widgets';
import { createColors } from '../src/theme/colors';
import { GENERATED_NOTICE } from './files';
import { getActionTypeName, nativeTables, translateMessage } from './native-texts';

const { SYSTEM_ACTIONS, WIDGET_LABELS, getDrawableName } = nativeTables;
const ICON_FONT_PATH =
  require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf');

export function getTileClassName(action: SystemAction): string {
  return `${getActionTypeName(action)}TileService`;
}

export function createTilesSource(packageName: string): string {
  const tiles = SYSTEM_ACTIONS.map(
    (action) => `\nclass ${getTileClassName(action)} : ActionTileService("${createAppUrl(action.route)}")\n`,
  );
  return `// ${GENERATED_NOTICE}
package ${packageName}

import app.weibian.systemsurfaces.ActionTileService
${tiles.join('')}`;
}

/** Returns the action's Material icon as a vector drawable. Launchers show its color; tiles replace it. */
export function createActionDrawable({ icon }: SystemAction): string {
  const font = openSync(ICON_FONT_PATH) as Font;
  // Font coordinates grow upward from the baseline.
  const outline = font.glyphForCodePoint(glyphMap[icon]).path.scale(1, -1).translate(0, font.ascent);
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp"
  android:viewportWidth="${font.unitsPerEm}" android:viewportHeight="${font.unitsPerEm}">
  <path android:fillColor="${createColors('light', 'cinnabar').accent}" android:pathData="${outline.toSVG()}"/>
</vector>
`;
}

/** Follows the resource names of react-native-android-widget. */
export function getWidgetStringName(name: WidgetName, field: 'title' | 'description'): string {
  return `widget_${name.toLowerCase()}_${field}`;
}

/** Returns the string resources by name. An action's title has the name of its drawable. */
export function createAndroidStrings(locale: UiLocale): Record<string, string> {
  return Object.fromEntries([
    ...SYSTEM_ACTIONS.map((action) => [getDrawableName(action), translateMessage(action.title, locale)]),
    ...WIDGET_NAMES.flatMap((name) =>
      (['title', 'description'] as const).map((field) => [
        getWidgetStringName(name, field),
        translateMessage(WIDGET_LABELS[name][field], locale),
      ]),
    ),
  ]);
}
