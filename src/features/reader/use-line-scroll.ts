import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView, View } from 'react-native';

const SCROLL_IDLE_MS = 150;
/** For this long after a change of layout, scroll events come from the layout and not from the learner. */
const RELAYOUT_DURATION_MS = 500;
const TOP_MARGIN = 12;

export type RegisterAnchor = (lineIndex: number, view: View | null) => void;

interface LineScrollOptions {
  pageFirstLineIndex: number;
  initialLineIndex: number;
  /** Changes whenever the page is laid out anew: width, type size, pinyin, layers. */
  layoutKey: string;
  /** Reports the line at the top of the screen once scrolling stops. Must be stable. */
  onLineChange(lineIndex: number): void;
}

/** Tracks the reading position as a line index, and returns to that line after each change of layout. */
export function useLineScroll({
  pageFirstLineIndex,
  initialLineIndex,
  layoutKey,
  onLineChange,
}: LineScrollOptions) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const anchors = useRef(new Map<number, View>());
  const currentLineIndex = useRef(initialLineIndex);
  const relayoutDeadline = useRef(0);
  const idleTimeout = useRef<ReturnType<typeof setTimeout>>(undefined);

  const registerAnchor = useCallback<RegisterAnchor>((lineIndex, view) => {
    if (view) anchors.current.set(lineIndex, view);
    else anchors.current.delete(lineIndex);
  }, []);

  const measureAnchor = useCallback(
    (view: View) =>
      new Promise<{ top: number; bottom: number }>((resolve) => {
        if (!contentRef.current) return;
        view.measureLayout(contentRef.current, (_x, y, _width, height) =>
          resolve({ top: y, bottom: y + height }),
        );
      }),
    [],
  );

  const scrollToLine = useCallback(
    async (lineIndex: number, { margin = TOP_MARGIN, animated = false } = {}) => {
      // With the classical text hidden, only the first line of each section has an anchor.
      const anchor = anchors.current.get(
        Math.max(...[...anchors.current.keys()].filter((index) => index <= lineIndex)),
      );
      if (!anchor) return;
      const { top } = await measureAnchor(anchor);
      scrollRef.current?.scrollTo({ y: Math.max(0, top - margin), animated });
    },
    [measureAnchor],
  );

  function restorePosition() {
    if (Date.now() < relayoutDeadline.current) void scrollToLine(currentLineIndex.current);
  }

  useLayoutEffect(() => {
    // At the top of the page there is no position to restore.
    if (currentLineIndex.current === pageFirstLineIndex) return;
    clearTimeout(idleTimeout.current);
    relayoutDeadline.current = Date.now() + RELAYOUT_DURATION_MS;
    void scrollToLine(currentLineIndex.current);
  }, [layoutKey, pageFirstLineIndex, scrollToLine]);

  useEffect(() => () => clearTimeout(idleTimeout.current), []);

  async function updateCurrentLine(scrollY: number) {
    const sortedAnchors = [...anchors.current].sort(([a], [b]) => a - b);
    const positions = await Promise.all(sortedAnchors.map(([, view]) => measureAnchor(view)));
    // Past the last line there is no match, and index -1 selects that line.
    const firstVisibleIndex = positions.findIndex(({ bottom }) => bottom > scrollY + 2 * TOP_MARGIN);
    const [lineIndex] = sortedAnchors.at(firstVisibleIndex) ?? [pageFirstLineIndex];
    currentLineIndex.current = lineIndex;
    onLineChange(lineIndex);
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    if (Date.now() < relayoutDeadline.current) return;
    const scrollY = nativeEvent.contentOffset.y;
    clearTimeout(idleTimeout.current);
    idleTimeout.current = setTimeout(() => void updateCurrentLine(scrollY), SCROLL_IDLE_MS);
  }

  return {
    contentRef,
    registerAnchor,
    scrollToLine,
    scrollViewProps: {
      ref: scrollRef,
      onScroll: handleScroll,
      onScrollBeginDrag: () => void (relayoutDeadline.current = 0),
      onContentSizeChange: restorePosition,
      scrollEventThrottle: 50,
    },
  };
}
