import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { MasteryDot } from '@/components/MasteryDot';
import type { PassageSummary } from '@/corpus/types';

import { useStudyLabels } from './use-study-labels';

interface LevelRowProps {
  passage: PassageSummary;
  /** Omitted in a list of whole passages, whose rows give the English title instead. */
  paragraphIndex?: number;
  level: number;
  /** The level before the session that has just ended. */
  previousLevel?: number;
}

/** The mastery of a passage or of one section. */
export function LevelRow({ passage, paragraphIndex, level, previousLevel = level }: LevelRowProps) {
  const { t } = useLingui();
  const { formatLevel, formatPart } = useStudyLabels();
  const title = passage.title.zh;
  const part = paragraphIndex === undefined ? passage.title.en : formatPart(paragraphIndex);
  const levelLabel = formatLevel(level);
  const hasRisen = level > previousLevel;
  const change =
    level !== previousLevel &&
    (hasRisen ? t`Up from level ${previousLevel}` : t`Down from level ${previousLevel}`);
  const color = hasRisen ? 'success' : 'error';

  return (
    <View
      accessible
      aria-label={[title, part, levelLabel, change].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <MasteryDot level={level} />
      <View style={styles.title}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {part}
        </AppText>
      </View>
      <View style={styles.level}>
        <AppText variant="button" color={change ? color : 'textSecondary'}>
          {levelLabel}
        </AppText>
        {change && (
          <AppText variant="caption" color="textSecondary">
            {change}
          </AppText>
        )}
      </View>
      {change && <Icon name={hasRisen ? 'trending-up' : 'trending-down'} color={color} size={20} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 4 },
  title: { flex: 1 },
  level: { alignItems: 'flex-end', flexShrink: 1 },
});
