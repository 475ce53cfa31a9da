import { I18nProvider } from '@lingui/react';
import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { createI18n } from '@/i18n/create-i18n';
import { resolveUiLocale } from '@/i18n/locale';
import { createColors } from '@/theme/colors';
import { ThemeContext, type Theme } from '@/theme/theme-context';
import { calculateTextScales } from '@/theme/typography';
import type { Settings } from '@/user-data/settings';

export type AppearanceSettings = Pick<
  Settings,
  'uiLang' | 'theme' | 'accent' | 'fontScale' | 'systemTextScaling'
>;

/** Provides the theme and the interface language. */
export function AppearanceProvider({
  settings,
  children,
}: {
  settings: AppearanceSettings;
  children: ReactNode;
}) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = settings.theme === 'system' ? systemScheme : settings.theme;
  const { fontScale: deviceFontScale } = useWindowDimensions();
  const systemFontScale = settings.systemTextScaling ? deviceFontScale : 1;
  const locale = resolveUiLocale(settings.uiLang, useLocales());

  const i18n = useMemo(() => createI18n(locale), [locale]);
  const colors = useMemo(() => createColors(scheme, settings.accent), [scheme, settings.accent]);
  const theme = useMemo<Theme>(
    () => ({ scheme, colors, textScales: calculateTextScales(settings.fontScale, systemFontScale) }),
    [scheme, colors, settings.fontScale, systemFontScale],
  );

  // The window shows behind the app during rotation and screen transitions.
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);

  return (
    <I18nProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeContext>
    </I18nProvider>
  );
}
