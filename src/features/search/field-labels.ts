import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { SearchField } from '@/corpus/search-index';

export const FIELD_LABELS: Record<SearchField, MessageDescriptor> = {
  title: msg`Title`,
  text: msg({ message: 'Text', context: 'search field: the classical text' }),
  vernacular: msg`Vernacular`,
  english: msg`English`,
  author: msg`Author`,
  alias: msg({ message: 'Alias', comment: 'Another name of a passage' }),
  gloss: msg`Gloss`,
};
