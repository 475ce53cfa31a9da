import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { createStylesHook } from '@/theme/theme-context';
import { RADIUS } from '@/theme/tokens';

import { useDuePassages } from './use-mastery';

const MAX_TITLE_COUNT = 8;

/** Opens a review of what is due today. It renders nothing when nothing is. */
export function DueReviewCard() {
  const styles = useStyles();
  const { t } = useLingui();
  const passages = useDuePassages();
  const count = passages.length;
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
          {[countLabel, ...passages.slice(0, MAX_TITLE_COUNT).map((passage) => passage.title.zh)].join(' · ')}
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
