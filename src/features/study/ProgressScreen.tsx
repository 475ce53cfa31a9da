import { useLingui } from '@lingui/react/macro';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ClassicBadge } from '@/components/ClassicBadge';
import { combineQueries } from '@/components/combine-queries';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { QueryState } from '@/components/QueryState';
import { Touchable } from '@/components/Touchable';
import type { Catalog } from '@/corpus/catalog';
import { useCatalog } from '@/corpus/corpus-context';
import type { Classic, ClassicId, PassageSummary } from '@/corpus/types';
import { createPassageGroup, openStudy } from '@/features/navigation/routes';
import { useMasteryLevels } from '@/features/passage-list/use-library-state';
import { StackScreen } from '@/features/screen-frame/StackScreen';
import { useCorpusLabels } from '@/i18n/corpus-labels';
import { PAGE_COLUMN } from '@/theme/tokens';
import { MAX_MASTERY_LEVEL } from '@/user-data/mastery';

import { DueReviewCard } from './DueReviewCard';
import { HeroCard } from './HeroCard';
import { LevelRow } from './LevelRow';

type Levels = ReadonlyMap<string, number>;

function summarizeProgress(passages: readonly PassageSummary[], levels: Levels) {
  const studiedLevels = passages.flatMap(({ id }) => levels.get(id) ?? []);
  return {
    passageCount: passages.length,
    studiedCount: studiedLevels.length,
    masteredCount: studiedLevels.filter((level) => level === MAX_MASTERY_LEVEL).length,
    progress: studiedLevels.reduce((sum, level) => sum + level, 0) / (passages.length * MAX_MASTERY_LEVEL),
  };
}

interface ClassicCardProps {
  classic: Classic;
  summary: ReturnType<typeof summarizeProgress>;
  isExpanded: boolean;
  onToggle(): void;
}

function ClassicCard({ classic, summary, isExpanded, onToggle }: ClassicCardProps) {
  const { t } = useLingui();
  const name = useCorpusLabels().formatName(classic.name);
  const { passageCount, studiedCount, masteredCount, progress } = summary;
  const detail = t`${studiedCount} of ${passageCount} studied · ${masteredCount} mastered`;
  return (
    <Card
      aria-label={`${name}, ${detail}`}
      aria-expanded={isExpanded}
      onPress={studiedCount > 0 ? onToggle : undefined}
      style={styles.classic}
    >
      <ClassicBadge classicId={classic.id} />
      <View style={styles.classicText}>
        <AppText variant="cardTitle">{name}</AppText>
        <ProgressBar progress={progress} />
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </View>
      <View style={styles.chevron}>
        {studiedCount > 0 && <Icon name={isExpanded ? 'expand-less' : 'expand-more'} color="textSecondary" />}
      </View>
    </Card>
  );
}

function ProgressList({ catalog, levels }: { catalog: Catalog; levels: Levels }) {
  const { t } = useLingui();
  const [expandedId, setExpandedId] = useState<ClassicId | null>(null);
  const { passageCount, studiedCount, masteredCount } = summarizeProgress(catalog.passages, levels);
  if (studiedCount === 0) {
    return (
      <EmptyState
        character="始"
        message={t`Finish a study session and your progress appears here.`}
        action={{ label: t`Choose what to study`, icon: 'school', onPress: () => router.dismissTo('/study') }}
      />
    );
  }

  const listPassages = (classicId: ClassicId) =>
    catalog.passages.filter((passage) => passage.classicId === classicId);
  const items = catalog.classics.flatMap((classic): (Classic | PassageSummary)[] => [
    classic,
    ...(classic.id === expandedId ? listPassages(classic.id).filter(({ id }) => levels.has(id)) : []),
  ]);

  function renderItem(item: Classic | PassageSummary) {
    if ('name' in item) {
      return (
        <ClassicCard
          classic={item}
          summary={summarizeProgress(listPassages(item.id), levels)}
          isExpanded={item.id === expandedId}
          onToggle={() => setExpandedId(item.id === expandedId ? null : item.id)}
        />
      );
    }
    return (
      <Touchable
        accessibilityHint={t`Studies this passage`}
        onPress={() => openStudy(createPassageGroup(item))}
        style={styles.passage}
      >
        <LevelRow passage={item} level={levels.get(item.id) ?? 0} />
      </Touchable>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={(item) => ('name' in item ? 'classic' : 'passage')}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => <View style={PAGE_COLUMN}>{renderItem(item)}</View>}
      ListHeaderComponent={
        <View style={styles.header}>
          <HeroCard classicId="shujing" overline={t`All five classics`}>
            <AppText variant="screenTitle" color="onHero">{t`${masteredCount} mastered`}</AppText>
            <AppText
              variant="serifBody"
              color="onHeroSecondary"
            >{t`${studiedCount} of ${passageCount} passages studied`}</AppText>
          </HeroCard>
          <DueReviewCard />
        </View>
      }
    />
  );
}

export function ProgressScreen() {
  const { t } = useLingui();
  const query = combineQueries(useCatalog(), useMasteryLevels());
  return (
    <StackScreen overline={t`Learn it by heart`} title={t`Progress`}>
      <QueryState query={query}>
        {([catalog, levels]) => <ProgressList catalog={catalog} levels={levels} />}
      </QueryState>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 24 },
  header: { ...PAGE_COLUMN, gap: 12, paddingBottom: 12 },
  classic: { flexDirection: 'row', alignItems: 'center', gap: 14, marginVertical: 5 },
  classicText: { flex: 1, gap: 5 },
  chevron: { width: 24 },
  passage: { paddingHorizontal: 16 },
});
