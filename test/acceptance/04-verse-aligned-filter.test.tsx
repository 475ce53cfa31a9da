import { screen } from '@testing-library/react-native';

import { getCatalog } from '@/corpus/catalog';

import { press, renderApp } from '../support/render-app';
import { openSampleCorpus } from '../support/sample-corpus';

test.each(['shijing', 'shujing', 'liji', 'zhouyi', 'zuo'])(
  'the Verse-aligned filter lists exactly the verse passages of %s',
  async (classicId) => {
    const passages = (await getCatalog(openSampleCorpus())).passages.filter(
      (passage) => passage.classicId === classicId,
    );
    await renderApp({ url: `/browse/${classicId}/all` });

    await press('Verse-aligned English', 'checkbox');

    const listedPassages = passages.filter((passage) => screen.queryByText(passage.firstLine));
    expect(listedPassages).toEqual(passages.filter((passage) => passage.englishKind === 'verse'));
  },
);
