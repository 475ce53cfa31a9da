import { useLingui } from '@lingui/react/macro';
import { Redirect, router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Screen, ScreenHeading, SectionLabel } from '@/components/Screen';
import { useLocalDate } from '@/components/use-local-date';
import { getPassage } from '@/corpus/catalog';
import { useCorpusQuery } from '@/corpus/corpus-context';
import { FamousLineCard } from '@/features/famous-lines/FamousLineCard';
import { openHunt } from '@/features/navigation/routes';
import { DueReviewCard } from '@/features/study/DueReviewCard';
import { getDailyFamousLine } from '@/features/today/daily-schedule';
import { parseLocalDate, type LocalDate } from '@/text/local-date';
import { PAGE_COLUMN } from '@/theme/tokens';
import { useFlag } from '@/user-data/flags';
import { useSetting } from '@/user-data/settings-store';

import { ContinueReading } from './ContinueReading';
import { StreakPill } from './StreakPill';
import { TodayCard } from './TodayCard';

function DailyFamousLine({ today }: { today: LocalDate }) {
  const { t } = useLingui();
  const famousLine = useCorpusQuery(['dailyFamousLine', today], async (corpus) => {
    const line = await getDailyFamousLine(corpus, today);
    const passage = line && (await getPassage(corpus, line.passageId));
    return line && passage && { line, passage };
  }).data;
  if (!famousLine) return null;
  return (
    <View style={styles.section}>
      <SectionLabel>{t`Famous line`}</SectionLabel>
      <FamousLineCard {...famousLine} />
    </View>
  );
}

function ExploreLinks() {
  const { t } = useLingui();
  const hideBrowse = useSetting('hideBrowse');
  const hideFavorites = useSetting('hideFavorites');
  return (
    <View style={styles.section}>
      <SectionLabel>{t`Explore`}</SectionLabel>
      <Card style={styles.links}>
        {hideBrowse && (
          <ListRow
            hasChevron
            icon="auto-stories"
            label={t`Browse`}
            onPress={() => router.navigate('/browse')}
          />
        )}
        {hideFavorites && (
          <ListRow
            hasChevron
            icon="favorite-border"
            label={t`Favorites`}
            onPress={() => router.navigate('/favorites')}
          />
        )}
        <ListRow
          hasChevron
          icon="format-quote"
          label={t`Famous lines`}
          onPress={() => router.push('/famous-lines')}
        />
        <ListRow hasChevron icon="article" label={t`Excerpts`} onPress={() => router.push('/excerpts')} />
        <ListRow hasChevron icon="insights" label={t`Progress`} onPress={() => router.push('/progress')} />
        <ListRow hasChevron icon="history" label={t`History`} onPress={() => router.push('/history')} />
        <ListRow hasChevron icon="edit-note" label={t`Notes`} onPress={() => router.push('/notes')} />
      </Card>
    </View>
  );
}

export function HomeScreen() {
  const { t, i18n } = useLingui();
  const today = useLocalDate();
  const [isTourDone] = useFlag('tourDone');
  // Redirect waits for focus, so a link opened on first launch reaches its target before the tour.
  if (!isTourDone) return <Redirect href="/tour" />;

  return (
    <Screen isInTabs>
      <ScrollView>
        <ScreenHeading
          isFirstElement
          overline={i18n.date(parseLocalDate(today), { weekday: 'long', month: 'long', day: 'numeric' })}
          title={t`Today’s Classic`}
          actions={
            <>
              <StreakPill today={today} />
              <IconButton
                icon="settings"
                label={t`Settings`}
                color="textSecondary"
                onPress={() => router.push('/settings')}
              />
            </>
          }
        />
        <View style={styles.content}>
          <TodayCard />
          <View style={styles.quickButtons}>
            <Button
              variant="tonal"
              icon="shuffle"
              label={t`Random`}
              onPress={() => router.push('/random')}
              style={styles.quickButton}
            />
            <Button
              variant="tonal"
              icon="school"
              label={t`Study`}
              onPress={() => router.push('/study')}
              style={styles.quickButton}
            />
            <Button
              variant="tonal"
              icon="manage-search"
              label={t`Hunt`}
              onPress={openHunt}
              style={styles.quickButton}
            />
          </View>
          <ContinueReading />
          <DueReviewCard />
          <DailyFamousLine today={today} />
          <ExploreLinks />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...PAGE_COLUMN, gap: 12, paddingTop: 2, paddingBottom: 24 },
  quickButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  quickButton: { flexGrow: 1, paddingHorizontal: 8, gap: 5 },
  section: { marginTop: -10 },
  links: { paddingVertical: 4 },
});
