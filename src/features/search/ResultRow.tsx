import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { ClassicBadge } from '@/components/ClassicBadge';
import { HighlightedText, type TextRange } from '@/components/HighlightedText';
import { Touchable } from '@/components/Touchable';
import type { ClassicId } from '@/corpus/types';
import { containsHanCharacter } from '@/text/han';
import { createStylesHook, useTheme } from '@/theme/theme-context';
import { PAGE_COLUMN } from '@/theme/tokens';

/** Below this width, in units of unscaled text, the badge moves beneath the text. */
const MIN_SIDE_BADGE_WIDTH = 350;

interface ResultRowProps {
  text: string;
  ranges: readonly TextRange[];
  /** A reading or a meaning, beneath the text. */
  note?: string;
  caption: string;
  classicId?: ClassicId;
  badge?: string;
  maxLineCount?: number;
  onPress(): void;
}

/** A line with its highlighted match, and where it is from. */
export function ResultRow({
  text,
  ranges,
  note,
  caption,
  classicId,
  badge,
  maxLineCount,
  onPress,
}: ResultRowProps) {
  const styles = useStyles();
  const { textScales } = useTheme();
  const hasSideBadge = useWindowDimensions().width / textScales.interface >= MIN_SIDE_BADGE_WIDTH;
  const badgeView = badge && (
    <View>
      <Badge label={badge} />
    </View>
  );
  return (
    <View style={styles.container}>
      <Touchable
        testID="result-row"
        aria-label={[text, note, caption, badge].filter(Boolean).join(', ')}
        onPress={() => onPress()}
        style={styles.row}
      >
        {classicId && <ClassicBadge classicId={classicId} size={32} />}
        <View style={styles.body}>
          <HighlightedText
            variant={containsHanCharacter(text) ? 'cardTitle' : 'serifBody'}
            text={text}
            ranges={ranges}
            numberOfLines={maxLineCount}
          />
          {note && (
            <AppText variant="supporting" fontSize={13} color="textSecondary" numberOfLines={2}>
              {note}
            </AppText>
          )}
          <AppText variant="supporting" fontSize={13} color="textSecondary" numberOfLines={2}>
            {caption}
          </AppText>
          {!hasSideBadge && badgeView}
        </View>
        {hasSideBadge && badgeView}
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: PAGE_COLUMN,
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
  },
  body: { flex: 1, gap: 2 },
}));
