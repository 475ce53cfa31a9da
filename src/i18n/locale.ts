import type { Script } from '@/corpus/types';

export type UiLocale = 'en' | 'zh-Hans' | 'zh-Hant';

interface SystemLocale {
  languageCode: string | null;
  languageScriptCode: string | null;
  languageRegionCode: string | null;
}

const TRADITIONAL_REGION_CODES = ['TW', 'HK', 'MO'];

/** Resolves the language setting; `system` takes the first supported language of `systemLocales`. */
export function resolveUiLocale(
  uiLang: UiLocale | 'system',
  systemLocales: readonly SystemLocale[],
): UiLocale {
  if (uiLang !== 'system') return uiLang;
  const locale = systemLocales.find(({ languageCode }) => languageCode === 'zh' || languageCode === 'en');
  if (locale?.languageCode !== 'zh') return 'en';
  const isTraditional = locale.languageScriptCode
    ? locale.languageScriptCode === 'Hant'
    : TRADITIONAL_REGION_CODES.includes(locale.languageRegionCode ?? '');
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

export function resolveScript(script: Script | 'automatic', uiLocale: string): Script {
  if (script !== 'automatic') return script;
  return uiLocale === 'zh-Hans' ? 'simplified' : 'traditional';
}
