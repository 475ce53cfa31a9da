import { useLingui } from '@lingui/react/macro';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { CardList } from '@/components/CardList';
import { Icon } from '@/components/Icon';
import { SectionLabel } from '@/components/Screen';
import { useLocalDate } from '@/components/use-local-date';
import { countDaysBetween, formatLocalDate, parseLocalDate, type LocalDate } from '@/text/local-date';
import { createStylesHook } from '@/theme/theme-context';
import { RADIUS } from '@/theme/tokens';

const SWIPE_WIDTH = 110;
const SWIPE_THRESHOLD = 80;

function SwipeToDelete({ onDelete, children }: { onDelete(): void; children: ReactNode }) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={styles.swipeable}
      rightThreshold={SWIPE_THRESHOLD}
      onSwipeableOpen={() => {
        onDelete();
        // The list recycles this row for another item.
        swipeableRef.current?.reset();
      }}
      renderRightActions={() => (
        <View style={styles.deleteAction}>
          <Icon name="delete-outline" color="error" />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

interface DatedListProps<Item> {
  /** Newest first. */
  items: readonly Item[];
  getKey(item: Item): string;
  getTime(item: Item): number;
  renderCard(item: Item): ReactNode;
  onDelete(item: NoInfer<Item>): void;
  onEndReached?(): void;
}

/** Cards under a label for each day. Swiping a card to the left deletes it. */
export function DatedList<Item>({
  items,
  getKey,
  getTime,
  renderCard,
  onDelete,
  onEndReached,
}: DatedListProps<Item>) {
  const styles = useStyles();
  const { t, i18n } = useLingui();
  const today = useLocalDate();

  function formatDay(date: LocalDate): string {
    const dayCount = countDaysBetween(date, today);
    if (dayCount === 0) return t`Today`;
    return dayCount === 1 ? t`Yesterday` : i18n.date(parseLocalDate(date), { dateStyle: 'long' });
  }

  function renderItem(item: Item, index: number) {
    const date = formatLocalDate(getTime(item));
    const previousItem = items[index - 1];
    const startsDay = previousItem === undefined || formatLocalDate(getTime(previousItem)) !== date;
    return (
      <>
        {startsDay && (
          <View style={styles.dayLabel}>
            <SectionLabel>{formatDay(date)}</SectionLabel>
          </View>
        )}
        <SwipeToDelete onDelete={() => onDelete(item)}>{renderCard(item)}</SwipeToDelete>
      </>
    );
  }

  return <CardList data={items} keyExtractor={getKey} renderCard={renderItem} onEndReached={onEndReached} />;
}

const useStyles = createStylesHook((colors) => ({
  dayLabel: { marginTop: -10 },
  swipeable: { overflow: 'visible' },
  deleteAction: {
    width: SWIPE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.errorContainer,
  },
}));
