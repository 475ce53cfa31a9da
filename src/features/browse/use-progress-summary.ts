import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import type { PassageSummary } from '@/corpus/types';
import { useMasteryLevels } from '@/features/passage-list/use-library-state';
import { MAX_MASTERY_LEVEL } from '@/user-data/mastery';

/** Returns "305 poems · 14 mastered" and the mean mastery, from 0 to 1, of passages of one classic. */
export function useProgressSummary(passages: readonly PassageSummary[]) {
  const { t } = useLingui();
  const levelsById = useMasteryLevels().data;
  const levels = passages.map((passage) => levelsById?.get(passage.id) ?? 0);
  const count = passages.length;
  const masteredCount = levels.filter((level) => level === MAX_MASTERY_LEVEL).length;
  const countLabel =
    passages[0]?.classicId === 'shijing'
      ? t`${plural(count, { one: '# poem', other: '# poems' })}`
      : t`${plural(count, { one: '# passage', other: '# passages' })}`;
  return {
    countLabel,
    label: masteredCount > 0 ? t`${countLabel} · ${masteredCount} mastered` : countLabel,
    progress: levels.reduce((sum, level) => sum + level, 0) / Math.max(1, count * MAX_MASTERY_LEVEL),
  };
}
