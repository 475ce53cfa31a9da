import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { formatter } from '@lingui/format-po';

import { runCommand } from '../../tools/corpus/command-line';
import {
  findControl,
  runWithPreview,
  PHONE,
  TABLET,
  type AppOptions,
  type Preview,
} from '../support/preview';
import type { Scene } from './scene';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const ANIMATION_DURATION_MS = 900;
const CAPTURE_TIME = '2027-10-23T09:30:00';

const VARIANTS: Record<string, Pick<AppOptions, 'viewport' | 'settings'>> = {
  light: { viewport: PHONE },
  dark: { viewport: PHONE, settings: { theme: 'dark' } },
  'zh-Hans': { viewport: PHONE, settings: { uiLang: 'zh-Hans' } },
  'zh-Hant': { viewport: PHONE, settings: { uiLang: 'zh-Hant' } },
  narrow: { viewport: { width: 320, height: 640 }, settings: { fontScale: 2 } },
  tablet: { viewport: TABLET },
};

async function loadScenes(): Promise<Scene[]> {
  const modules = await Promise.all(
    fs.readdirSync(SCENE_DIRECTORY).map((fileName) => import(path.join(SCENE_DIRECTORY, fileName))),
  );
  return modules.flatMap((module: { scenes: Scene[] }) => module.scenes);
}

async function createTranslator(locale: string | undefined) {
  if (!locale?.startsWith('zh')) return (englishMessage: string) => englishMessage;
  const filename = path.join(__dirname, `../../src/i18n/locales/${locale}.po`);
  const catalog = await formatter().parse(fs.readFileSync(filename, 'utf8'), {
    locale,
    sourceLocale: 'en',
    filename,
  });
  return (englishMessage: string) =>
    Object.values(catalog).find(({ message }) => message === englishMessage)?.translation || englishMessage;
}

async function captureScene(preview: Preview, { name, prepare, ...options }: Scene, variantName: string) {
  const variant = VARIANTS[variantName];
  if (!variant)
    throw new Error(`unknown variant=${variantName}; expected one of ${Object.keys(VARIANTS).join(', ')}`);
  const settings = { ...options.settings, ...variant.settings };
  const translate = await createTranslator(settings.uiLang);
  const { page, problems, close } = await preview.openApp({
    now: CAPTURE_TIME,
    ...variant,
    ...options,
    settings,
  });
  const filePath = path.join(OUTPUT_DIRECTORY, variantName, `${name}.png`);
  try {
    await page.locator('[role=button], [role=tab]').first().waitFor({ state: 'attached' });
    await prepare?.({
      page,
      translate,
      press: (label, role) => findControl(page, translate(label), role).click(),
    });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
  } catch (error) {
    problems.push(String(error));
  }
  await page.screenshot({ path: filePath });
  await close();
  problems.forEach((problem) => console.error(`${variantName}/${name}: ${problem}`));
  if (problems.length > 0) process.exitCode = 1;
  return filePath;
}

/** Writes the captures side by side into one picture. */
async function writeContactSheet(preview: Preview, filePaths: string[], sheetPath: string) {
  const { page, close } = await preview.openApp({
    url: 'about:blank',
    viewport: { width: 1540, height: 100 },
  });
  const images = filePaths.map(
    (filePath) => `<img height=640 src="data:image/png;base64,${fs.readFileSync(filePath, 'base64')}">`,
  );
  await page.setContent(
    `<body style="display:flex;flex-wrap:wrap;gap:8px;background:#999">${images.join('')}`,
  );
  await page.screenshot({ path: sheetPath, fullPage: true });
  await close();
}

runCommand(async () => {
  const { values } = parseArgs({
    options: { scene: { type: 'string' }, variant: { type: 'string' }, sheet: { type: 'boolean' } },
  });
  const scenePrefixes = values.scene?.split(',') ?? [''];
  const scenes = (await loadScenes()).filter(({ name }) =>
    scenePrefixes.some((prefix) => name.startsWith(prefix)),
  );
  await runWithPreview(async (preview) => {
    const filePaths: string[] = [];
    for (const variantName of values.variant?.split(',') ?? Object.keys(VARIANTS)) {
      for (const scene of scenes) filePaths.push(await captureScene(preview, scene, variantName));
    }
    console.log(`Wrote ${filePaths.length} screenshots to ${OUTPUT_DIRECTORY}`);
    if (values.sheet) {
      const sheetPath = path.join(OUTPUT_DIRECTORY, `sheet-${scenes[0]?.name}.png`);
      await writeContactSheet(preview, filePaths, sheetPath);
      console.log(sheetPath);
    }
  });
});
