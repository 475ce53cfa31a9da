import { msg } from '@lingui/core/macro';

import { BambooCard } from './BambooCard';
import { CopybookCard } from './CopybookCard';
import { InkCard } from './InkCard';
import { PaperCard } from './PaperCard';

export const CARD_STYLES = {
  paper: { label: msg({ message: 'Paper', context: 'card style' }), Card: PaperCard },
  ink: { label: msg({ message: 'Ink', context: 'card style' }), Card: InkCard },
  bamboo: { label: msg({ message: 'Bamboo', context: 'card style' }), Card: BambooCard },
  copybook: { label: msg({ message: 'Copybook', context: 'card style' }), Card: CopybookCard },
};

export type CardStyleName = keyof typeof CARD_STYLES;

export const CARD_STYLE_NAMES = Object.keys(CARD_STYLES) as CardStyleName[];
