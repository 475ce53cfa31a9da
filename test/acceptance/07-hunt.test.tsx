import { renderApp, typeText } from '../support/render-app';
import { openSampleCorpus } from '../support/sample-corpus';
import { getResultNames } from '../support/search';

test('Hunt with 仁 lists every line that contains 仁, and no other', async () => {
  const lines = await openSampleCorpus().database.getAllAsync(
    "SELECT text_traditional AS text FROM line WHERE text_traditional LIKE '%仁%'",
    [],
  );
  await renderApp({ url: '/hunt', settings: { script: 'traditional' } });

  await typeText('Character to hunt', '仁');

  const listedLines = getResultNames().map((name) => name.split(', ')[0]);
  expect(listedLines.sort()).toEqual(lines.map(({ text }) => text).sort());
});
