import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { chromium, type Page } from 'playwright-core';
import sirv from 'sirv';
import which from 'which';

import { PREVIEW_OPTIONS_KEY, type PreviewOptions } from '../../dev/browser/preview-options';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

const EXPORT_DIRECTORY = path.join(__dirname, '../../dev/dist');
const TIMEOUT_MS = 30_000;
const LONG_PRESS_MS = 600;

export interface AppOptions extends PreviewOptions {
  url?: string;
  viewport?: { width: number; height: number };
  /** Shows the tour and the first-use hint. */
  isFirstLaunch?: boolean;
}

/** Serves the exported preview, unless PREVIEW_URL names a running `npm run dev`. */
async function servePreview() {
  if (process.env.PREVIEW_URL) return { origin: process.env.PREVIEW_URL, stop() {} };
  const server = http.createServer(sirv(EXPORT_DIRECTORY, { single: true, dotfiles: true, dev: true }));
  await once(server.listen(0, 'localhost'), 'listening');
  return {
    origin: `http://localhost:${(server.address() as AddressInfo).port}`,
    stop: () => void server.close(),
  };
}

export async function launchPreview() {
  const server = await servePreview();
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  });

  /** Opens the app as a new installation. `problems` collects console errors and requests off localhost. */
  async function openApp({ url = '/', viewport = PHONE, isFirstLaunch, ...options }: AppOptions = {}) {
    const storedValues = {
      [PREVIEW_OPTIONS_KEY]: JSON.stringify(options),
      ...(isFirstLaunch ? {} : { tourDone: 'true', glossHintSeen: 'true' }),
    };
    const localStorage = Object.entries(storedValues).map(([name, value]) => ({ name, value }));
    const context = await browser.newContext({
      viewport,
      deviceScaleFactor: 2,
      baseURL: server.origin,
      locale: 'en-US',
      permissions: ['clipboard-read', 'clipboard-write'],
      storageState: { cookies: [], origins: [{ origin: server.origin, localStorage }] },
    });
    context.setDefaultTimeout(TIMEOUT_MS);
    // Keeps a development server from hot-reloading the app during a test.
    await context.routeWebSocket(/\/(hot|message)/, () => undefined);

    const problems: string[] = [];
    const page = await context.newPage();
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    context.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== 'localhost')
        problems.push(`request to ${request.url()}`);
    });
    await page.goto(url);
    return { page, problems, close: () => context.close() };
  }

  async function close() {
    await browser.close();
    server.stop();
  }

  return { openApp, close };
}

export type Preview = Awaited<ReturnType<typeof launchPreview>>;

/** Runs `task` with a preview that is closed afterwards, so that a failure does not leave Chromium running. */
export async function runWithPreview(task: (preview: Preview) => Promise<void>): Promise<void> {
  const preview = await launchPreview();
  await task(preview).finally(preview.close);
}

/** Returns a `test` whose body gets a freshly installed app. Any console error or outside request fails it. */
export function createAppTest() {
  let preview: Preview;
  before(async () => void (preview = await launchPreview()));
  after(() => preview.close());

  return (name: string, options: AppOptions, runTest: (page: Page) => Promise<void>) =>
    test(name, async () => {
      const app = await preview.openApp(options);
      try {
        await runTest(app.page);
        assert.deepEqual(app.problems, []);
      } finally {
        await app.close();
      }
    });
}

/** Returns the visible control with exactly this accessible name. */
export function findControl(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  return page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
}

export function findText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function longPress(locator: ReturnType<Page['locator']>): Promise<void> {
  return locator.click({ delay: LONG_PRESS_MS });
}
