import { useRef } from 'react';
import { ScrollView } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { LineCell } from '@/text/line-cells';
import { createStylesHook } from '@/theme/theme-context';
import { GUTTER, MIN_TOUCH_SIZE, RADIUS } from '@/theme/tokens';

const LEADING_CELL_COUNT = 3;

interface CharacterStripProps {
  cells: LineCell[];
  selectedIndex: number;
  onSelect(characterIndex: number): void;
}

/** The characters of the line, so that the learner can move along it without closing the sheet. */
export function CharacterStrip({ cells, selectedIndex, onSelect }: CharacterStripProps) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() =>
        scrollRef.current?.scrollTo({
          x: Math.max(0, selectedIndex - LEADING_CELL_COUNT) * MIN_TOUCH_SIZE,
          animated: false,
        })
      }
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {cells.map(({ character, characterIndex }) => {
        const isSelected = characterIndex === selectedIndex;
        return (
          <Touchable
            key={characterIndex}
            role="radio"
            aria-checked={isSelected}
            accessibilityLanguage="zh"
            onPress={() => onSelect(characterIndex)}
            style={[styles.cell, isSelected && styles.selectedCell]}
          >
            <AppText variant="prose" color={isSelected ? 'accent' : 'textSecondary'} isFixedSize>
              {character}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: { marginHorizontal: -GUTTER },
  content: { paddingHorizontal: GUTTER },
  cell: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.row,
  },
  selectedCell: { backgroundColor: colors.accentContainer },
}));
