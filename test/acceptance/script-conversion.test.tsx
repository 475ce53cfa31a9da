import { queryLine } from '../support/reader';
import { renderApp } from '../support/render-app';

test.each([
  ['zhouyi-001', '九三：君子终日乾乾'],
  ['zhouyi-021', '六五：噬干肉'],
  ['liji-006', '其虫羽，其音徵'],
  ['shijing-236', '牧野洋洋，檀车煌煌，驷騵彭彭'],
])('%s keeps its distinctions in Simplified: %s', async (passageId, expectedText) => {
  await renderApp({ url: `/passage/${passageId}`, settings: { script: 'simplified' } });

  expect(queryLine(expectedText)).toBeOnTheScreen();
});

test('Traditional text is not derived from Simplified', async () => {
  await renderApp({ url: '/passage/shijing-090', settings: { script: 'traditional' } });

  expect(queryLine('既見君子，云胡不喜')).toBeOnTheScreen();
});
