import { execSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { formatter } from '@lingui/format-po';

function readMessages(locale) {
  const filename = path.join(__dirname, `locales/${locale}.po`);
  return Object.values(
    formatter().parse(fs.readFileSync(filename, 'utf8'), { locale, sourceLocale: 'en', filename }),
  );
}

const listPlaceholders = (message) => [...new Set(message.match(/(?<=\{)\w+(?=[,}])/g))].sort();

describe.each(['zh-Hans', 'zh-Hant'])('%s', (locale) => {
  test('translates every message', () => {
    const translatedMessages = readMessages(locale).filter(({ translation }) => translation !== '');
    expect(translatedMessages.map(({ message }) => message)).toEqual(
      readMessages('en').map(({ message }) => message),
    );
  });

  test('keeps every placeholder', () => {
    const mismatches = readMessages(locale).filter(
      ({ message, translation }) => listPlaceholders(message).join() !== listPlaceholders(translation).join(),
    );
    expect(mismatches).toEqual([]);
  });
});

test('plurals work without Intl.Locale and Intl.PluralRules, as on Hermes', () => {
  const script = `delete Intl.Locale; delete Intl.PluralRules;
    const { createI18n } = require('./src/i18n/create-i18n');
    const message = [['n', 'plural', { one: 'one', other: 'other' }]];
    console.log(['en', 'zh-Hans', 'zh-Hant'].map((locale) => createI18n(locale)._('id', { n: 1 }, { message })).join())`;
  expect(execSync('node --require tsx/cjs', { input: script, encoding: 'utf8' }).trim()).toBe(
    'one,other,other',
  );
});
