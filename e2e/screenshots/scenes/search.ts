import { drawRen } from '../../support/handwriting';
import { findText } from '../../support/preview';
import type { Scene, SceneContext } from '../scene';

async function writeCharacter({ page, press, translate }: SceneContext) {
  await press('Handwriting');
  await drawRen(page, translate('Handwriting area'));
}

async function submitQueries({ page, press }: SceneContext) {
  for (const query of ['Yellow River', '天行健', 'jian jia cang cang']) {
    await page.getByRole('searchbox').fill(query);
    await page.keyboard.press('Enter');
  }
  await press('Clear text');
}

async function scrollToShowMore({ page, translate }: SceneContext) {
  await findText(page, '君子偕老').hover();
  while (!(await findText(page, translate('Show more')).isVisible())) await page.mouse.wheel(0, 20_000);
  await page.mouse.wheel(0, 20_000);
}

export const scenes: Scene[] = [
  { name: 'search-start', url: '/search' },
  { name: 'search-recent', url: '/search', prepare: submitQueries },
  { name: 'search-chinese', url: '/search?q=蒹葭' },
  { name: 'search-character', url: '/search?q=逑' },
  { name: 'search-english', url: '/search?q=Yellow-River' },
  { name: 'search-pinyin', url: '/search?q=yao tiao shu nv' },
  { name: 'search-close', url: '/search?q=青青子衿悠悠' },
  { name: 'search-more', url: '/search?q=君子', prepare: scrollToShowMore },
  { name: 'search-no-matches', url: '/search?q=電腦', prepare: ({ press }) => press('Title', 'checkbox') },
  { name: 'search-loading', url: '/search?q=君子', corpus: 'pending' },
  { name: 'search-error', url: '/search?q=君子', corpus: 'failing' },
  { name: 'handwriting-empty', url: '/hunt', prepare: ({ press }) => press('Handwriting') },
  { name: 'handwriting-candidates', url: '/search?q=逃之夭夭', prepare: writeCharacter },
  {
    name: 'handwriting-error',
    url: '/hunt',
    corpus: 'failing',
    prepare: ({ press }) => press('Handwriting'),
  },
  { name: 'hunt-start', url: '/hunt' },
  { name: 'hunt-results', url: '/hunt?c=仁' },
  { name: 'hunt-several-characters', url: '/hunt?c=君子' },
  { name: 'hunt-no-lines', url: '/hunt?c=她' },
];
