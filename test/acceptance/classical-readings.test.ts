import { getCatalog } from '@/corpus/catalog';
import { getLines } from '@/corpus/passage-text';
import { getHanCharacters } from '@/text/han';

import { openSampleCorpus } from '../support/sample-corpus';

test.each([
  ['淇水湯湯', 'qí shuǐ shāng shāng'],
  ['將仲子兮', 'qiāng zhòng zǐ xī'],
  ['見龍在田', 'xiàn lóng zài tián'],
  ['皋陶', 'gāo yáo'],
])('%s is read %s', async (phrase, expectedPinyin) => {
  const corpus = openSampleCorpus();
  const { passages } = await getCatalog(corpus);
  const lines = (await Promise.all(passages.map(({ id }) => getLines(corpus, id)))).flat();

  const line = lines.find(({ text }) => getHanCharacters(text).join('').includes(phrase));

  expect(line.pinyin).toContain(expectedPinyin);
});
