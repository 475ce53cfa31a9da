import { findControl } from '../../support/preview';
import type { Scene } from '../scene';

const URL = '/recite?passageIds=shijing-129,shijing-001,zuo-001&line=1';

export const scenes: Scene[] = [
  { name: 'recitation-player', url: URL },
  {
    name: 'recitation-english',
    url: '/recite?passageIds=liji-043&line=8',
    settings: { speechContent: 'english' },
  },
  { name: 'recitation-landscape', url: URL, viewport: { width: 844, height: 390 } },
  { name: 'recitation-queue', url: URL, seed: 'typical', prepare: ({ press }) => press('Queue') },
  { name: 'recitation-options', url: URL, prepare: ({ press }) => press('Recitation options') },
  { name: 'recitation-voices', url: URL, prepare: ({ press }) => press('Default voice') },
  { name: 'recitation-repeat', url: URL, prepare: ({ press }) => press('Repeat') },
  { name: 'recitation-mini-player', url: URL, prepare: ({ press }) => press('Close the player') },
  { name: 'recitation-no-voice', url: URL, faults: ['no-voices'] },
  {
    name: 'recitation-not-responding',
    url: URL,
    faults: ['speech-shut-down'],
    prepare: ({ page, translate }) => findControl(page, translate('Try again')).waitFor(),
  },
  {
    name: 'recitation-finished',
    url: '/recite?passageIds=shijing-111&line=1',
    prepare: ({ page, translate }) => findControl(page, translate('Play again')).waitFor(),
  },
  { name: 'recitation-empty', url: '/recite?passageIds=unknown' },
];
