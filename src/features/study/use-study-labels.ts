import { useLingui } from '@lingui/react/macro';

import { MAX_MASTERY_LEVEL, WHOLE_PASSAGE } from '@/user-data/mastery';

import type { StudyMode } from './exercises/exercise';

export function useStudyLabels() {
  const { t } = useLingui();
  const modeLabels: Record<StudyMode, string> = {
    fade: t({ message: 'Fade', context: 'study mode' }),
    fillIn: t({ message: 'Fill in', context: 'study mode' }),
    write: t({ message: 'Write', context: 'study mode' }),
    quiz: t({ message: 'Quiz', context: 'study mode' }),
  };
  return {
    modeLabels,
    formatLevel: (level: number) => (level === MAX_MASTERY_LEVEL ? t`Mastered` : t`Level ${level}`),
    formatPart(paragraphIndex: number) {
      const sectionNumber = paragraphIndex + 1;
      return paragraphIndex === WHOLE_PASSAGE ? t`Whole passage` : t`Section ${sectionNumber}`;
    },
  };
}
