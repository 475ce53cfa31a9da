import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

/** A recycling list of headings and rows, under a query field. */
export function ResultList<Item extends { kind: string }>(props: FlashListProps<Item>) {
  return (
    <FlashList
      getItemType={(item) => item.kind}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: 24 } });
