import { findText, longPress } from '../../support/preview';
import type { Scene, SceneContext } from '../scene';

const showLists = ({ press }: SceneContext) => press('Lists', 'radio');

export const scenes: Scene[] = [
  { name: 'library-hearts', url: '/favorites', seed: 'typical' },
  { name: 'library-lists', url: '/favorites', seed: 'typical', prepare: showLists },
  {
    name: 'library-list-menu',
    url: '/favorites',
    seed: 'typical',
    async prepare(context) {
      await showLists(context);
      await longPress(findText(context.page, 'Spring term'));
    },
  },
  {
    name: 'library-list-reorder',
    url: '/favorites/seed-list-0',
    seed: 'typical',
    prepare: ({ press }) => press('Reorder'),
  },
  { name: 'library-history', url: '/history', seed: 'typical' },
  {
    name: 'library-history-clear',
    url: '/history',
    seed: 'typical',
    prepare: ({ press }) => press('Clear history'),
  },
  { name: 'library-notes', url: '/notes', seed: 'typical' },
  { name: 'library-empty-hearts', url: '/favorites' },
  { name: 'library-empty-lists', url: '/favorites', prepare: showLists },
  {
    name: 'library-new-list',
    url: '/favorites',
    async prepare(context) {
      await showLists(context);
      await context.press('New list');
      await context.press('Create list');
    },
  },
  { name: 'library-empty-history', url: '/history' },
  { name: 'library-empty-notes', url: '/notes' },
];
