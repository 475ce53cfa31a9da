import type { AccentName } from '../../theme/colors';

export const DEFAULT_ICON = 'cinnabar';

/** The names under which expo-alternate-app-icons generates the icons. */
export const NATIVE_ICON_NAMES = {
  cinnabar: 'Cinnabar',
  leather: 'Leather',
  jade: 'Jade',
  indigo: 'Indigo',
  plum: 'Plum',
} as const;

/** Returns the name of the Android activity alias that shows `icon` in the launcher. */
export function getLauncherAlias(icon: AccentName): string {
  return `.MainActivity${NATIVE_ICON_NAMES[icon]}`;
}
