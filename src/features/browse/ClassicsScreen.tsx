import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ClassicBadge } from '@/components/ClassicBadge';
import { ProgressBar } from '@/components/ProgressBar';
import { QueryState } from '@/components/QueryState';
import { Screen, ScreenHeading } from '@/components/Screen';
import { useCatalog } from '@/corpus/corpus-context';
import type { Classic, PassageSummary } from '@/corpus/types';
import { useCorpusLabels } from '@/i18n/corpus-labels';
import { PAGE_COLUMN } from '@/theme/tokens';

import { useProgressSummary } from './use-progress-summary';

function ClassicCard({ classic, passages }: { classic: Classic; passages: PassageSummary[] }) {
  const name = useCorpusLabels().formatName(classic.name);
  const { label, progress } = useProgressSummary(passages);
  return (
    <Card
      aria-label={`${name}, ${label}`}
      onPress={() => router.push(`/browse/${classic.id}`)}
      style={styles.card}
    >
      <ClassicBadge classicId={classic.id} size={62} />
      <View style={styles.text}>
        <AppText variant="cardTitle">{name}</AppText>
        <AppText variant="supporting" color="textSecondary" fontSize={13} style={styles.count}>
          {label}
        </AppText>
        <ProgressBar progress={progress} />
      </View>
    </Card>
  );
}

export function ClassicsScreen() {
  const { t } = useLingui();
  const query = useCatalog();
  const count = query.data?.passages.length;
  return (
    <Screen isInTabs>
      <ScreenHeading
        isFirstElement
        overline={count ? t`${plural(count, { one: '# passage', other: '# passages' })}` : t`Browse`}
        title={t`The Five Classics`}
      />
      <QueryState query={query}>
        {({ classics, passages }) => (
          <ScrollView contentContainerStyle={styles.list}>
            {classics.map((classic) => (
              <ClassicCard
                key={classic.id}
                classic={classic}
                passages={passages.filter((passage) => passage.classicId === classic.id)}
              />
            ))}
          </ScrollView>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { ...PAGE_COLUMN, gap: 12, paddingTop: 4, paddingBottom: 24 },
  card: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingVertical: 18 },
  text: { flex: 1 },
  count: { marginBottom: 8 },
});
