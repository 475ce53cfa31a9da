import { useLingui } from '@lingui/react/macro';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { createStylesHook } from '@/theme/theme-context';
import { PAGE_COLUMN, RADIUS } from '@/theme/tokens';

import { useRecitationEngine, useRecitationState } from './recitation-context';
import type { RecitationScript, Segment } from './recitation-script';

/** After the learner scrolls, the list stays where it is for this long. */
const MANUAL_SCROLL_HOLD_MS = 4000;
/** The current row starts this far down the list, so that the start of a tall one is in view too. */
const CURRENT_ROW_TOP_FRACTION = 0.22;

const TEXT_STYLES = {
  original: { variant: 'prose', fontSize: 23 },
  vernacular: { variant: 'vernacular', fontSize: 19 },
  english: { variant: 'english', fontSize: 19 },
} as const;

interface SegmentRowProps {
  segment: Segment;
  index: number;
  content: RecitationScript['content'];
  startsParagraph: boolean;
}

const SegmentRow = memo(function SegmentRow({ segment, index, content, startsParagraph }: SegmentRowProps) {
  const styles = useStyles();
  const { t } = useLingui();
  const engine = useRecitationEngine();
  const isCurrent = useRecitationState((state) => state.segmentIndex === index);
  return (
    <View style={[styles.column, startsParagraph && styles.paragraphStart]}>
      <Touchable
        aria-label={segment.text}
        aria-selected={isCurrent}
        accessibilityHint={t`Recites from this line`}
        accessibilityLanguage={content === 'english' ? 'en' : 'zh'}
        onPress={() => engine.playSegment(index)}
        style={[styles.row, isCurrent && styles.currentRow]}
      >
        {segment.kind !== 'body' && (
          <AppText variant="overline" color={isCurrent ? 'accent' : 'textSecondary'}>
            {segment.kind === 'title' ? t`Title` : t`Author`}
          </AppText>
        )}
        <AppText {...TEXT_STYLES[content]} color={isCurrent ? 'text' : 'textSecondary'}>
          {segment.text}
        </AppText>
        {isCurrent && segment.caption && (
          <AppText variant="quote" fontSize={15}>
            {segment.caption}
          </AppText>
        )}
      </Touchable>
    </View>
  );
});

/** The passage's lines. The current one is highlighted and kept in view. */
export function SegmentList({ script }: { script: RecitationScript }) {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Segment>>(null);
  const manualScrollTimeRef = useRef(-Infinity);
  const hasScrolledRef = useRef(false);
  const isMotionReduced = useReducedMotion();
  const [isLoaded, setIsLoaded] = useState(false);
  const [height, setHeight] = useState(0);
  const segmentIndex = useRecitationState((state) => state.segmentIndex);
  const { segments, content } = script;

  const scrollToSegment = useEffectEvent((index: number) => {
    if (performance.now() - manualScrollTimeRef.current < MANUAL_SCROLL_HOLD_MS) return;
    void listRef.current?.scrollToIndex({
      index,
      viewOffset: -height * CURRENT_ROW_TOP_FRACTION,
      animated: hasScrolledRef.current && !isMotionReduced,
    });
    hasScrolledRef.current = true;
  });

  useEffect(() => {
    if (isLoaded && height > 0 && segmentIndex !== null) scrollToSegment(segmentIndex);
  }, [isLoaded, segmentIndex, height]);

  return (
    <View style={styles.container} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <FlashList
        ref={listRef}
        data={segments}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        onLoad={() => setIsLoaded(true)}
        onScrollBeginDrag={() => (manualScrollTimeRef.current = performance.now())}
        renderItem={({ item, index }) => (
          <SegmentRow
            segment={item}
            index={index}
            content={content}
            startsParagraph={index > 0 && item.paragraphIndex !== segments[index - 1]?.paragraphIndex}
          />
        )}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1 },
  content: { paddingVertical: 8 },
  column: { ...PAGE_COLUMN, paddingHorizontal: 16 },
  paragraphStart: { paddingTop: 14 },
  // overflow keeps the radius when Android gives a view its first background color.
  row: { paddingHorizontal: 16, paddingVertical: 8, borderRadius: RADIUS.card, overflow: 'hidden' },
  currentRow: { paddingVertical: 12, backgroundColor: colors.accentContainer },
}));
