import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Hexagram } from '@/components/Hexagram';
import { MasteryDot } from '@/components/MasteryDot';
import { Touchable } from '@/components/Touchable';
import type { PassageSummary } from '@/corpus/types';
import { openPassage } from '@/features/navigation/routes';
import { useCorpusLabels } from '@/i18n/corpus-labels';
import { createStylesHook } from '@/theme/theme-context';
import { PAGE_COLUMN } from '@/theme/tokens';
import { MAX_MASTERY_LEVEL } from '@/user-data/mastery';

import { HeartButton } from './HeartButton';
import { useMasteryLevels } from './use-library-state';

interface PassageRowProps {
  passage: PassageSummary;
  onOpenMenu(passage: PassageSummary): void;
  /** Adds the classic and section, for a list that mixes them. */
  showsSource?: boolean;
  /** Replaces the heart. */
  trailing?: ReactNode;
}

export function PassageRow({ passage, onOpenMenu, showsSource, trailing }: PassageRowProps) {
  const styles = useStyles();
  const { t } = useLingui();
  const labels = useCorpusLabels();
  const level = useMasteryLevels().data?.get(passage.id) ?? 0;
  const caption = showsSource
    ? labels.formatSource(passage)
    : passage.subtitle && labels.localize(passage.subtitle);
  const levelLabel = level === MAX_MASTERY_LEVEL ? t`Mastered` : level > 0 && t`Level ${level}`;

  return (
    <View style={styles.column}>
      <View style={styles.row}>
        <Touchable
          aria-label={[labels.formatTitle(passage), caption, passage.firstLine, levelLabel]
            .filter(Boolean)
            .join(', ')}
          accessibilityActions={[{ name: 'longpress', label: t`More actions` }]}
          onAccessibilityAction={() => onOpenMenu(passage)}
          onPress={() => openPassage(passage.id)}
          onLongPress={() => onOpenMenu(passage)}
          style={styles.target}
        >
          <MasteryDot level={level} />
          <View style={styles.text}>
            {caption && (
              <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                {caption}
              </AppText>
            )}
            <AppText variant="rowTitle">{`${passage.title.zh}  ${passage.title.en}`}</AppText>
            <AppText variant="serifBody" color="textSecondary" fontSize={14} numberOfLines={1}>
              {passage.firstLine}
            </AppText>
          </View>
          {passage.hexagram && <Hexagram digits={passage.hexagram} size={26} color="textSecondary" />}
        </Touchable>
        <View style={styles.trailing}>
          {trailing ?? <HeartButton passageId={passage.id} idleColor="textSecondary" />}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  column: PAGE_COLUMN,
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  target: {
    flex: 1,
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 11,
  },
  text: { flex: 1 },
  trailing: { flexDirection: 'row', marginRight: -10 },
}));
