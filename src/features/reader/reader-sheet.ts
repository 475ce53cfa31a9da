import type { Variant } from '@/corpus/annotations';
import type { GlossTarget } from '@/features/gloss/look-up-gloss';
import type { PassageCard } from '@/features/passage-cards/PassageCardSheet';
import type { NoteTarget } from '@/user-data/notes';

import type { AnnotatedLine } from './reader-page';

/** The one sheet that is open over the reader. */
export type ReaderSheet =
  | { kind: 'gloss'; target: GlossTarget }
  | { kind: 'variants'; variants: readonly Variant[] }
  | { kind: 'line'; line: AnnotatedLine }
  | { kind: 'note'; target: NoteTarget }
  | { kind: 'card'; card: PassageCard }
  | { kind: 'text' | 'menu' | 'immersiveMenu' | 'addToList' | 'assistant' | 'pages' };

export type OpenSheet = (sheet: ReaderSheet) => void;
