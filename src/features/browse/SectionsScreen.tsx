import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { PendingScreen } from '@/components/PendingScreen';
import { ProgressBar } from '@/components/ProgressBar';
import type { Catalog } from '@/corpus/catalog';
import { useCatalog } from '@/corpus/corpus-context';
import type { Classic, PassageSummary } from '@/corpus/types';
import { useCorpusLabels } from '@/i18n/corpus-labels';
import { PAGE_COLUMN } from '@/theme/tokens';

import { BrowseFrame } from './BrowseFrame';
import { useFilters } from './FilterChips';
import { filterPassages } from './filters';
import { ALL_SECTIONS } from './PassageListScreen';
import { useProgressSummary } from './use-progress-summary';

function SectionCard({
  name,
  passages,
  onPress,
}: {
  name: string;
  passages: PassageSummary[];
  onPress(): void;
}) {
  const { label, progress } = useProgressSummary(passages);
  if (passages.length === 0) return null;
  return (
    <Card aria-label={`${name}, ${label}`} onPress={onPress} style={styles.card}>
      <View style={styles.text}>
        <AppText variant="cardTitle" fontSize={17}>
          {name}
        </AppText>
        <AppText variant="supporting" color="textSecondary" fontSize={13}>
          {label}
        </AppText>
        {progress > 0 && <ProgressBar progress={progress} />}
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Card>
  );
}

function ClassicSections({ catalog, classic }: { catalog: Catalog; classic: Classic }) {
  const { t } = useLingui();
  const labels = useCorpusLabels();
  const filters = useFilters();
  const passages = filterPassages(
    catalog.passages.filter((passage) => passage.classicId === classic.id),
    filters,
  );

  function openSection(sectionId: string) {
    router.push({ pathname: `/browse/${classic.id}/${sectionId}`, params: { filters: filters.join(',') } });
  }

  return (
    <BrowseFrame overline={t`The Five Classics`} title={labels.formatName(classic.name)} passages={passages}>
      <ScrollView contentContainerStyle={styles.list}>
        <SectionCard name={t`The whole book`} passages={passages} onPress={() => openSection(ALL_SECTIONS)} />
        {catalog.sections
          .filter((section) => section.classicId === classic.id)
          .map((section) => (
            <SectionCard
              key={section.id}
              name={labels.formatName(section.name)}
              passages={passages.filter((passage) => passage.sectionId === section.id)}
              onPress={() => openSection(section.id)}
            />
          ))}
      </ScrollView>
    </BrowseFrame>
  );
}

export function SectionsScreen() {
  const { classicId } = useLocalSearchParams<{ classicId: string }>();
  const query = useCatalog();
  if (!query.data) return <PendingScreen isInTabs query={query} />;
  const classic = query.data.classics.find(({ id }) => id === classicId);
  return classic ? <ClassicSections catalog={query.data} classic={classic} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
  list: { ...PAGE_COLUMN, gap: 10, paddingTop: 8, paddingBottom: 24 },
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  text: { flex: 1, gap: 2 },
});
