import { findControl } from '../../support/preview';
import type { Scene, SceneContext } from '../scene';

const CARD_URL = '/card?passageIds=zhouyi-001';
const LIST_URL = '/card?passageIds=shijing-001,shijing-006,zuo-001';

function pressRow({ page, translate }: SceneContext, label: string) {
  return findControl(page, new RegExp(`^${translate(label)},`)).click();
}

export const scenes: Scene[] = [
  ...['Paper', 'Ink', 'Bamboo', 'Copybook'].map((style): Scene => ({
    name: `card-${style.toLowerCase()}`,
    url: CARD_URL,
    prepare: ({ press }) => press(style, 'radio'),
  })),
  { name: 'card-from-list', url: LIST_URL, prepare: ({ press }) => press('Vernacular', 'checkbox') },
  { name: 'card-line-picker', url: CARD_URL, prepare: (context) => pressRow(context, 'Choose lines') },
  { name: 'card-passage-picker', url: LIST_URL, prepare: (context) => pressRow(context, 'Choose a passage') },
  {
    name: 'card-photos-denied',
    url: CARD_URL,
    faults: ['photos-denied'],
    async prepare({ page, press, translate }) {
      await press('Save image');
      await findControl(page, translate('Share the card')).waitFor();
    },
  },
];
