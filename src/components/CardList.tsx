import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAGE_COLUMN } from '@/theme/tokens';

interface CardListProps<Item> extends Pick<FlashListProps<Item>, 'data' | 'keyExtractor' | 'onEndReached'> {
  renderCard(item: Item, index: number): ReactNode;
}

/** A virtualized column of cards in the page gutter. */
export function CardList<Item>({ renderCard, ...listProps }: CardListProps<Item>) {
  return (
    <FlashList
      {...listProps}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => <View style={styles.item}>{renderCard(item, index)}</View>}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 4, paddingBottom: 24 },
  item: { ...PAGE_COLUMN, paddingVertical: 5 },
});
