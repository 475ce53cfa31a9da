import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import type { Page } from 'playwright-core';

import { readDownload } from './support/files';
import { createAppTest, findControl } from './support/preview';

const IMAGE_DIRECTORY = path.join(__dirname, '../screenshots/cards');
const STYLES = ['Paper', 'Ink', 'Bamboo', 'Copybook'];
/** A blank card of this size compresses to less than half of this. */
const MIN_IMAGE_BYTES = 50_000;

const SAMPLES = [
  { name: 'short', url: '/card?passageIds=zhouyi-001', toggledLayers: ['English'] },
  { name: 'english', url: '/card?passageIds=shijing-001', toggledLayers: [] },
  { name: 'long', url: '/card?passageIds=zuo-282&line=56', toggledLayers: [] },
  {
    name: 'all-layers',
    url: '/card?passageIds=liji-008&line=140',
    toggledLayers: ['Pinyin', 'Vernacular', 'English'],
  },
];

const appTest = createAppTest();

/** Returns the text of the elements that reach outside the card. */
function findOverflowingText(page: Page): Promise<string[]> {
  return page.getByTestId('card-image').evaluate((card) => {
    const bounds = card.getBoundingClientRect();
    return [...card.querySelectorAll('[dir]')]
      .filter((text) => {
        const { left, right, top, bottom } = text.getBoundingClientRect();
        return left < bounds.left || right > bounds.right || top < bounds.top || bottom > bounds.bottom;
      })
      .map((text) => text.textContent);
  });
}

for (const { name, url, toggledLayers } of SAMPLES) {
  appTest(`every style saves the ${name} sample as a PNG that holds all its text`, { url }, async (page) => {
    for (const layer of toggledLayers) await findControl(page, layer, 'checkbox').click();
    fs.mkdirSync(IMAGE_DIRECTORY, { recursive: true });

    for (const style of STYLES) {
      await findControl(page, style, 'radio').click();
      const image = await readDownload(page, () => findControl(page, 'Save image').click());
      fs.writeFileSync(path.join(IMAGE_DIRECTORY, `${name}-${style.toLowerCase()}.png`), image);

      assert.equal(image.toString('ascii', 1, 4), 'PNG');
      assert.equal(image.readUInt32BE(16), 1080, `${style} width`);
      assert.ok(image.readUInt32BE(20) >= 1440, `${style} height`);
      assert.ok(image.length > MIN_IMAGE_BYTES, `${style} has byteCount=${image.length}`);
      assert.deepEqual(await findOverflowingText(page), []);
    }
  });
}
