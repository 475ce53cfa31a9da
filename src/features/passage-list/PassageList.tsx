import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { MenuItem } from '@/components/MenuSheet';
import type { PassageSummary } from '@/corpus/types';

import { PassageMenu } from './PassageMenu';
import { PassageRow } from './PassageRow';

interface PassageListProps {
  passages: readonly PassageSummary[];
  showsSource?: boolean;
  getExtraMenuItems?(passage: PassageSummary): MenuItem[];
  renderTrailing?(passage: PassageSummary, index: number): ReactNode;
}

export function PassageList({ passages, showsSource, getExtraMenuItems, renderTrailing }: PassageListProps) {
  const [menuPassage, setMenuPassage] = useState<PassageSummary | null>(null);
  return (
    <>
      <FlashList
        data={passages}
        keyExtractor={(passage) => passage.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => (
          <PassageRow
            passage={item}
            showsSource={showsSource}
            onOpenMenu={setMenuPassage}
            trailing={renderTrailing?.(item, index)}
          />
        )}
      />
      <PassageMenu
        passage={menuPassage}
        onClose={() => setMenuPassage(null)}
        getExtraItems={getExtraMenuItems}
      />
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: 24 } });
