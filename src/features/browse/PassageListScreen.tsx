import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/NotFoundScreen';
import { PendingScreen } from '@/components/PendingScreen';
import { useCatalog } from '@/corpus/corpus-context';
import type { BilingualText, PassageSummary } from '@/corpus/types';
import { PassageList } from '@/features/passage-list/PassageList';
import { useCorpusLabels } from '@/i18n/corpus-labels';

import { BrowseFrame } from './BrowseFrame';
import { useFilters } from './FilterChips';
import { filterPassages } from './filters';
import { useProgressSummary } from './use-progress-summary';

/** The `sectionId` route parameter that lists a whole classic. */
export const ALL_SECTIONS = 'all';

interface SectionPassagesProps {
  name: BilingualText;
  classicName: BilingualText;
  sectionPassages: PassageSummary[];
}

function SectionPassages({ name, classicName, sectionPassages }: SectionPassagesProps) {
  const labels = useCorpusLabels();
  const filters = useFilters();
  const passages = filterPassages(sectionPassages, filters);
  const { countLabel } = useProgressSummary(passages);
  return (
    <BrowseFrame
      overline={`${labels.localize(classicName)} · ${countLabel}`}
      title={labels.formatName(name)}
      passages={passages}
    >
      <PassageList key={filters.join()} passages={passages} />
    </BrowseFrame>
  );
}

export function PassageListScreen() {
  const { classicId, sectionId } = useLocalSearchParams<{ classicId: string; sectionId: string }>();
  const isWholeClassic = sectionId === ALL_SECTIONS;
  const query = useCatalog();
  if (!query.data) return <PendingScreen isInTabs query={query} />;

  const passages = query.data.passages.filter(
    (passage) => passage.classicId === classicId && (isWholeClassic || passage.sectionId === sectionId),
  );
  if (!passages[0]) return <NotFoundScreen />;
  const { classicName, sectionName } = passages[0];
  return (
    <SectionPassages
      name={isWholeClassic ? classicName : sectionName}
      classicName={classicName}
      sectionPassages={passages}
    />
  );
}
