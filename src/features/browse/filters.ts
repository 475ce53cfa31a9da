import type { PassageSummary } from '@/corpus/types';

const FILTER_PREDICATES = {
  verse: (passage: PassageSummary) => passage.englishKind === 'verse',
  variants: (passage: PassageSummary) => passage.hasTextualVariants,
  famous: (passage: PassageSummary) => passage.hasFamousLines,
};

export type FilterName = keyof typeof FILTER_PREDICATES;

/** Reads the comma-separated `filters` route parameter, ignoring unknown names. */
export function parseFilters(parameter: string | undefined): FilterName[] {
  return (parameter ?? '')
    .split(',')
    .filter((name): name is FilterName => Object.hasOwn(FILTER_PREDICATES, name));
}

/** Returns the passages that satisfy every filter. */
export function filterPassages(passages: readonly PassageSummary[], filters: readonly FilterName[]) {
  return passages.filter((passage) => filters.every((name) => FILTER_PREDICATES[name](passage)));
}
