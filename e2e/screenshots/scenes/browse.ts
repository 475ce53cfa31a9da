import { findText, longPress } from '../../support/preview';
import type { Scene, SceneContext } from '../scene';

const ZHOU_NAN_URL = '/browse/shijing/shijing-zhou-nan';

function openRowMenu({ page }: SceneContext) {
  return longPress(findText(page, '卷耳'));
}

export const scenes: Scene[] = [
  { name: 'browse-classics', url: '/browse', seed: 'typical' },
  { name: 'browse-sections', url: '/browse/shijing', seed: 'typical' },
  { name: 'browse-passages', url: `${ZHOU_NAN_URL}?filters=verse`, seed: 'typical' },
  { name: 'browse-hexagrams', url: '/browse/zhouyi/all' },
  { name: 'browse-zuo', url: '/browse/zuo/all' },
  { name: 'browse-no-matches', url: '/browse/zuo?filters=verse' },
  { name: 'browse-menu', url: ZHOU_NAN_URL, prepare: openRowMenu },
  {
    name: 'browse-add-to-list',
    url: ZHOU_NAN_URL,
    seed: 'typical',
    async prepare(context) {
      await openRowMenu(context);
      await context.press('Add to list');
    },
  },
  { name: 'state-loading', url: '/browse', corpus: 'pending' },
  { name: 'state-error', url: '/browse', corpus: 'failing' },
  { name: 'state-not-found', url: '/nowhere' },
];
