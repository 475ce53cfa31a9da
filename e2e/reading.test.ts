import assert from 'node:assert/strict';

import type { Page } from 'playwright-core';

import { createAppTest, findControl, findText, longPress, TABLET } from './support/preview';

const testApp = createAppTest();
const LAYOUT_SETTLE_MS = 900;

/** Returns the distance from the top of the reader's scroll area to a line. */
async function measureLineOffset(page: Page, lineIndex: number): Promise<number> {
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
  const [line, area] = await Promise.all([
    page.getByTestId(`line-${lineIndex}`).boundingBox(),
    page.getByTestId('reader-page').boundingBox(),
  ]);
  return line.y - area.y;
}

async function assertLineAtTop(page: Page, lineIndex: number) {
  const offset = await measureLineOffset(page, lineIndex);
  assert.ok(Math.abs(offset) < 30, `line ${lineIndex} is ${offset} px from the top`);
}

async function scrollToLine57(page: Page) {
  await findControl(page, 'Next page').click();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, await measureLineOffset(page, 57));
  await assertLineAtTop(page, 57);
}

for (const [classic, section, title] of [
  [/Book of Songs/, /^周南/, /^關雎/],
  [/Book of Documents/, /^虞書/, /^堯典/],
  [/Book of Rites/, /^The whole book/, /^曲禮上/],
  [/Zhouyi/, /^上經/, /^乾/],
  [/Zuo Tradition/, /^隱公/, /^鄭伯克段于鄢/],
]) {
  testApp(`browses to ${title.source} and reads it`, {}, async (page) => {
    await findControl(page, 'Browse', 'tab').click();
    for (const name of [classic, section, title]) await findControl(page, name).click();
    await findText(page, /^(Verse-aligned|Study English)$/).waitFor();
  });
}

testApp(
  'keeps line 57 through rotation and a change of pinyin',
  { url: '/passage/liji-001' },
  async (page) => {
    await scrollToLine57(page);
    await page.setViewportSize({ width: 844, height: 390 });
    await assertLineAtTop(page, 57);
    await findControl(page, 'Pinyin', 'checkbox').click();
    await assertLineAtTop(page, 57);
  },
);

testApp('keeps line 57 through a change of type size', { url: '/passage/liji-001' }, async (page) => {
  await scrollToLine57(page);
  await findControl(page, 'Text options').click();
  await findControl(page, 'Type size', 'slider').click();
  await findText(page, '140%').waitFor();
  await assertLineAtTop(page, 57);
});

testApp('resumes line 57 from Home after a restart', { url: '/passage/liji-001' }, async (page) => {
  await scrollToLine57(page);
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
  await page.goto('/');
  await findControl(page, /^Continue reading · line 58 /).click();
  await assertLineAtTop(page, 57);
});

testApp(
  'shows the layers side by side on a tablet',
  { url: '/passage/shijing-001', viewport: TABLET },
  async (page) => {
    const classical = await page.getByTestId('line-0').boundingBox();
    const english = await findText(page, /ospreys,/).boundingBox();
    assert.ok(english.x > classical.x + classical.width && english.y < classical.y + classical.height);
  },
);

testApp(
  'cuts no character or syllable at width 320 with type size 2.0',
  { url: '/passage/zhouyi-010', viewport: { width: 320, height: 640 }, settings: { fontScale: 2 } },
  async (page) => {
    await findText(page, 'lǚ').waitFor();
    const clippedTexts = await page.locator('[data-testid^=line-] div[dir]').evaluateAll((elements) =>
      elements
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          return left < 0 || right > 320 || element.scrollWidth > element.clientWidth;
        })
        .map((element) => element.textContent),
    );
    assert.deepEqual(clippedTexts, []);
  },
);

testApp('reopens a sheet after it was dragged away', { url: '/passage/shijing-001' }, async (page) => {
  await longPress(findText(page, /^逑$/));
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
  const { y } = await findControl(page, '窈', 'radio').boundingBox();
  await page.mouse.move(195, y - 12);
  await page.mouse.down();
  await page.mouse.move(195, 840, { steps: 10 });
  await page.mouse.up();
  await findControl(page, 'Every line with 逑').waitFor({ state: 'detached' });

  await longPress(findText(page, /^洲$/));

  await findControl(page, 'Every line with 洲').waitFor();
});

testApp('keeps a note across a restart', { url: '/passage/shijing-001' }, async (page) => {
  await findText(page, /^鳩$/).click();
  await findControl(page, 'Add a note').click();
  await page.getByLabel('Your note').fill('An osprey, not a dove');
  await findControl(page, 'Save').click();
  await findControl(page, 'Note: An osprey, not a dove').waitFor();

  await page.reload();

  await findControl(page, 'Note: An osprey, not a dove').waitFor();
});

testApp('tells a second tab that the app is already open', {}, async (page) => {
  await findControl(page, 'Random').waitFor();
  const secondPage = await page.context().newPage();
  await secondPage.goto('/');
  await findText(secondPage, /open in another tab/).waitFor();
});
