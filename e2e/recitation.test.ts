import assert from 'node:assert/strict';

import { createAppTest, findControl, findText } from './support/preview';

const appTest = createAppTest();

appTest('recites a queue to its end', { url: '/recite?passageIds=shijing-111,shijing-268' }, async (page) => {
  await findText(page, 'Reciting · 2 of 2').waitFor();
  await findControl(page, 'Play again').waitFor();
});

appTest(
  'keeps a line deep in a long passage in view',
  { url: '/recite?passageIds=zuo-100&line=120' },
  async (page) => {
    await page.waitForFunction(() => {
      const box = document.querySelector('[role=button][aria-selected=true]')?.getBoundingClientRect();
      return box && box.top > 100 && box.bottom < 650;
    });
  },
);

appTest(
  'resumes the saved queue after a reload',
  { url: '/recite?passageIds=shijing-001,shijing-129' },
  async (page) => {
    await findControl(page, 'Next passage').click();
    await findControl(page, '所謂伊人，在水一方。').waitFor();
    await page.goto('/recite');
    assert.match(await findText(page, /· \d of \d/).innerText(), /2 of 2/i);
  },
);
