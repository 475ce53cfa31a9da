import fs from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

import { transformFileSync } from '@babel/core';
import { getConfig } from '@lingui/conf';
import type { MessageDescriptor } from '@lingui/core';
import { formatter } from '@lingui/format-po';

import type * as NativeTables from '../src/features/system-surfaces/native-tables';
import type { UiLocale } from '../src/i18n/locale';

const PROJECT_ROOT = path.join(__dirname, '..');
const SOURCE_DIRECTORY = path.join(PROJECT_ROOT, 'src');

export const CHINESE_LOCALES = ['zh-Hans', 'zh-Hant'] as const;
export const LOCALES = ['en', ...CHINESE_LOCALES] as const;

/** The tables use Lingui's `msg` macro, which only Babel expands, so a plain import would throw. */
function loadNativeTables(): typeof NativeTables {
  // Xcode and Gradle evaluate the app config from other working directories.
  const linguiConfig = getConfig({ cwd: PROJECT_ROOT });
  const result = transformFileSync(path.join(SOURCE_DIRECTORY, 'features/system-surfaces/native-tables.ts'), {
    cwd: PROJECT_ROOT,
    configFile: false,
    presets: ['babel-preset-expo'],
    plugins: [['@lingui/babel-plugin-lingui-macro', { linguiConfig, stripMessageField: false }]],
  });
  const exports = {};
  vm.compileFunction(result?.code ?? '', ['exports'])(exports);
  return exports as typeof NativeTables;
}

export const nativeTables = loadNativeTables();

type Catalog = Record<string, { translation?: string }>;
const catalogsByLocale = new Map<UiLocale, Catalog>();

function getCatalog(locale: UiLocale): Catalog {
  const filename = path.join(SOURCE_DIRECTORY, `i18n/locales/${locale}.po`);
  const catalog =
    catalogsByLocale.get(locale) ??
    (formatter().parse(fs.readFileSync(filename, 'utf8'), {
      locale,
      sourceLocale: 'en',
      filename,
    }) as Catalog);
  catalogsByLocale.set(locale, catalog);
  return catalog;
}

/** Returns the message with its placeholders unfilled. As in the app, an untranslated one is English. */
export function translateMessage({ id, message }: MessageDescriptor, locale: UiLocale): string {
  return getCatalog(locale)[id]?.translation || (message ?? id);
}

/** Returns "FamousLines" for the action `famousLines`. */
export function getActionTypeName({ id }: NativeTables.SystemAction): string {
  return id.charAt(0).toUpperCase() + id.slice(1);
}
