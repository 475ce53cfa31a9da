import { createAppTest, findControl } from './support/preview';

const appTest = createAppTest();

appTest('the Today widget previews the passage on Home', {}, async (page) => {
  const cardLabel = await findControl(page, /^Passage of the day,|^Frost’s Descent,/).getAttribute(
    'aria-label',
  );

  await findControl(page, 'Settings').click();
  await findControl(page, /^Widgets,/).click();

  await page.getByRole('img', { name: String(cardLabel) }).waitFor();
});

appTest('the chosen quick actions survive a restart', { url: '/settings' }, async (page) => {
  await findControl(page, /^Quick actions,/).click();
  await findControl(page, 'Study', 'checkbox').click();
  await findControl(page, 'Recite', 'checkbox').click();
  await findControl(page, 'Close').click();
  await page.getByRole('checkbox', { name: 'Recite' }).waitFor({ state: 'hidden' });

  await page.reload();

  await findControl(page, /^Quick actions,.*Search · Recite$/).waitFor();
});
