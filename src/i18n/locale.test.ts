import { resolveUiLocale } from './locale';

const createLocale = (languageCode, languageScriptCode = null, languageRegionCode = null) => ({
  languageCode,
  languageScriptCode,
  languageRegionCode,
});

test.each([
  [[createLocale('zh', 'Hans', 'HK')], 'zh-Hans'],
  [[createLocale('zh', 'Hant', 'CN')], 'zh-Hant'],
  [[createLocale('zh', null, 'TW')], 'zh-Hant'],
  [[createLocale('zh', null, 'CN')], 'zh-Hans'],
  [[createLocale('fr'), createLocale('zh', 'Hant')], 'zh-Hant'],
  [[createLocale('en'), createLocale('zh', 'Hant')], 'en'],
  [[createLocale('fr')], 'en'],
])('system locales %j resolve to %s', (systemLocales, expectedLocale) => {
  expect(resolveUiLocale('system', systemLocales)).toBe(expectedLocale);
});
