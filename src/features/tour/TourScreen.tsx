import { useLingui } from '@lingui/react/macro';
import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { navigateBack, Screen } from '@/components/Screen';
import { createStylesHook } from '@/theme/theme-context';
import { RADIUS } from '@/theme/tokens';
import { useFlag } from '@/user-data/flags';

import { BambooArt, GlossArt, SearchArt, StudyArt } from './TourArt';

const SHORT_SCREEN_HEIGHT = 700;

function useTourPages() {
  const { t } = useLingui();
  return [
    {
      art: <BambooArt />,
      overline: t`Weibian · 韋編`,
      title: t`Five classics,\nread until you`,
      emphasis: t`know them by heart.`,
      body: t`819 passages with modern Chinese and English. All on this phone.`,
    },
    {
      art: <GlossArt />,
      overline: t`Read closely`,
      title: t`Every hard word is`,
      emphasis: t`one press away.`,
      body: t`Hold a character for its reading and meaning. See where old editions differ, and who quotes whom.`,
    },
    {
      art: <StudyArt />,
      overline: t`Memorize`,
      title: t`Hear it and write it,`,
      emphasis: t`a little each day.`,
      body: t`Four ways to practice, recitation for your pocket, and a nudge when a passage is due for review.`,
    },
    {
      art: <SearchArt />,
      overline: t`Find`,
      title: t`Half a line is`,
      emphasis: t`enough to find it.`,
      body: t`Search in Chinese, pinyin or English, or draw a character. No account, no network, no tracking.`,
    },
  ];
}

export function TourScreen() {
  const styles = useStyles();
  const { t } = useLingui();
  const pages = useTourPages();
  const isMotionReduced = useReducedMotion();
  const [, markTourDone] = useFlag('tourDone');
  const scrollRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const [pageWidth, setPageWidth] = useState<number>();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const pageNumber = pageIndex + 1;
  const pageCount = pages.length;

  function finishTour() {
    markTourDone();
    navigateBack();
  }

  function showPage(index: number, animated: boolean) {
    setPageIndex(index);
    scrollRef.current?.scrollTo({ x: index * (pageWidth ?? 0), animated });
  }

  return (
    <Screen>
      <Button variant="text" label={t`Skip`} onPress={finishTour} style={styles.skip} />
      <ScrollView
        ref={scrollRef}
        testID="tour-pages"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width)}
        onContentSizeChange={() => showPage(pageIndex, false)}
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
          setPageIndex(Math.round(contentOffset.x / layoutMeasurement.width))
        }
      >
        {pages.map(({ art, overline, title, emphasis, body }, index) => (
          <ScrollView
            key={index}
            aria-hidden={index !== pageIndex}
            style={{ width: pageWidth }}
            contentContainerStyle={styles.page}
          >
            <View aria-hidden style={[styles.art, isShortScreen && styles.smallArt]}>
              {art}
            </View>
            <AppText variant="overline" color="accent">
              {overline}
            </AppText>
            <View accessible role="heading">
              <AppText variant="screenTitle">{title}</AppText>
              <AppText variant="screenTitle" color="accent">
                {emphasis}
              </AppText>
            </View>
            <AppText color="textSecondary">{body}</AppText>
          </ScrollView>
        ))}
      </ScrollView>
      <View style={styles.footer}>
        <View accessible aria-label={t`Page ${pageNumber} of ${pageCount}`} style={styles.dots}>
          {pages.map((_, index) => (
            <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
          ))}
        </View>
        {pageNumber === pageCount ? (
          <Button label={t`Done`} trailingIcon="check" onPress={finishTour} />
        ) : (
          <Button
            label={t`Next`}
            trailingIcon="arrow-forward"
            onPress={() => showPage(pageIndex + 1, !isMotionReduced)}
          />
        )}
      </View>
    </Screen>
  );
}

const TOUR_COLUMN = { width: '100%', maxWidth: 520, alignSelf: 'center', paddingHorizontal: 32 } as const;

const useStyles = createStylesHook((colors) => ({
  skip: { alignSelf: 'flex-end', marginTop: 8 },
  page: { ...TOUR_COLUMN, flexGrow: 1, justifyContent: 'center', gap: 10, paddingBottom: 24 },
  art: { minHeight: 260, flexGrow: 1, maxHeight: 380, alignItems: 'center', justifyContent: 'center' },
  smallArt: { marginVertical: -40, transform: [{ scale: 0.68 }] },
  footer: {
    ...TOUR_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: 24,
    paddingTop: 8,
  },
  dots: { flexDirection: 'row', gap: 8 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  currentDot: { width: 22, backgroundColor: colors.accent },
}));
