// Hermes has neither Intl.Locale nor Intl.PluralRules, and the second polyfill needs the first.
import '@formatjs/intl-locale/polyfill';
import '@formatjs/intl-pluralrules/polyfill';
import '@formatjs/intl-pluralrules/locale-data/en';
import '@formatjs/intl-pluralrules/locale-data/zh';

import { setupI18n, type I18n } from '@lingui/core';

import type { UiLocale } from './locale';
import { messages as englishMessages } from './locales/en';
import { messages as simplifiedMessages } from './locales/zh-Hans';
import { messages as traditionalMessages } from './locales/zh-Hant';

const MESSAGES = { en: englishMessages, 'zh-Hans': simplifiedMessages, 'zh-Hant': traditionalMessages };

export function createI18n(locale: UiLocale): I18n {
  // The polyfill has plural rules for zh only, and would match zh-Hant to English.
  const locales = locale === 'en' ? [locale] : [locale, 'zh'];
  return setupI18n({ locale, locales, messages: { [locale]: MESSAGES[locale] } });
}
