import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { getPassage } from '@/corpus/catalog';
import { useCorpusQuery } from '@/corpus/corpus-context';
import { createStylesHook } from '@/theme/theme-context';
import { RADIUS } from '@/theme/tokens';

import { useDuePassageIds } from './use-mastery';

const MAX_TITLE_COUNT = 4;

/** Opens a review of what is due today. It renders nothing when nothing is. */
export function DueReviewCard() {
  const styles = useStyles();
  const { t } = useLingui();
  const passageIds = useDuePassageIds();
  const titledIds = passageIds.slice(0, MAX_TITLE_COUNT);
  // Home is the launch screen, so it reads these few passages instead of the whole catalog.
  const titles = useCorpusQuery(['titles', titledIds], async (corpus) => {
    const passages = await Promise.all(titledIds.map((passageId) => getPassage(corpus, passageId)));
    return passages.flatMap((passage) => passage?.title.zh ?? []);
  }).data;
  const count = passageIds.length;
  if (count === 0) return null;

  const title = t`Due for review`;
  const countLabel = t`${plural(count, { one: '# passage', other: '# passages' })}`;
  return (
    <Card
      aria-label={`${title}, ${countLabel}`}
      onPress={() => router.push({ pathname: '/study', params: { scope: 'due' } })}
      style={styles.card}
    >
      <View style={styles.iconDisc}>
        <Icon name="event-repeat" color="accent" />
      </View>
      <View style={styles.text}>
        <AppText variant="cardTitle">{title}</AppText>
        <AppText variant="supporting" color="textSecondary" numberOfLines={1}>
          {[countLabel, ...(titles ?? [])].join(' · ')}
        </AppText>
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  iconDisc: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.row,
    backgroundColor: colors.accentContainer,
  },
  text: { flex: 1 },
}));
