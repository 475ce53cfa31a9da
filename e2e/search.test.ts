import assert from 'node:assert/strict';

import type { Page } from 'playwright-core';

import { drawRen } from './support/handwriting';
import { createAppTest, findControl, findText } from './support/preview';

const test = createAppTest();

const PAGE_SIZE = 200;
const SCROLL_STEP = 6000;
/** Far more rows than fit the screen, and far fewer than the lines with 之. */
const MAX_MOUNTED_ROW_COUNT = 100;

function findResultRows(page: Page) {
  return page.getByRole('button', { name: / · / });
}

test('仁 drawn with the pointer is picked from the candidates', { url: '/search' }, async (page) => {
  await findControl(page, 'Handwriting').click();
  await drawRen(page);

  await findControl(page, '仁').click();

  assert.equal(await page.getByRole('searchbox').inputValue(), '仁');
  await findControl(page, 'Hunt every line with 仁').waitFor();
});

test('a misremembered line opens its passage at that line', { url: '/search' }, async (page) => {
  await page.getByRole('searchbox').fill('多行不义必自闭');
  await findText(page, 'Close matches').waitFor();

  await findControl(page, /多行不[義义].*Text$/).click();

  await page.waitForURL(/passage\/zuo-001\?line=\d+/);
});

test(
  `results beyond the first ${PAGE_SIZE} are shown on request`,
  { url: '/search?q=君子' },
  async (page) => {
    const showMoreButton = findControl(page, 'Show more');
    await findResultRows(page).first().hover();
    while (!(await showMoreButton.isVisible())) await page.mouse.wheel(0, SCROLL_STEP);
    await showMoreButton.hover();

    await showMoreButton.click();

    await showMoreButton.waitFor({ state: 'hidden' });
  },
);

test('Hunt recycles its rows while 之 scrolls', { url: '/hunt?c=之' }, async (page) => {
  await findResultRows(page).first().hover();

  for (let step = 0; step < 20; step += 1) await page.mouse.wheel(0, SCROLL_STEP);

  await findText(page, 'The Ospreys Cry').waitFor({ state: 'hidden' });
  assert.ok((await findResultRows(page).count()) < MAX_MOUNTED_ROW_COUNT);
});
