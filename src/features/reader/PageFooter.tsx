import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { usePassage } from '@/corpus/corpus-context';
import type { Passage } from '@/corpus/types';

import { getPageCount } from './reader-page';

interface PagerProps {
  passage: Passage;
  pageIndex: number;
  onSelectPage(pageIndex: number): void;
  onOpenPageList(): void;
}

export function Pager({ passage, pageIndex, onSelectPage, onOpenPageList }: PagerProps) {
  const { t } = useLingui();
  const pageCount = getPageCount(passage.lineCount);
  const pageNumber = pageIndex + 1;
  if (pageCount === 1) return null;
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label={t`Previous page`}
        background="surfaceVariant"
        disabled={pageIndex === 0}
        onPress={() => onSelectPage(pageIndex - 1)}
      />
      <Button
        variant="text"
        label={t`Page ${pageNumber} of ${pageCount}`}
        onPress={onOpenPageList}
        style={styles.pageButton}
      />
      <IconButton
        icon="chevron-right"
        label={t`Next page`}
        background="surfaceVariant"
        disabled={pageNumber === pageCount}
        onPress={() => onSelectPage(pageIndex + 1)}
      />
    </View>
  );
}

function NeighborCard({
  passageId,
  label,
  align,
}: {
  passageId: string;
  label: string;
  align: 'left' | 'right';
}) {
  const title = usePassage(passageId).data?.title.zh ?? '';
  return (
    <Card
      aria-label={`${label}, ${title}`}
      onPress={() => router.setParams({ id: passageId, line: undefined })}
      style={styles.neighbor}
    >
      <AppText variant="caption" color="textSecondary" align={align}>
        {label}
      </AppText>
      <AppText variant="rowTitle" align={align}>
        {title}
      </AppText>
    </Card>
  );
}

/** The previous and next passages in reading order. */
export function NeighborPassages({ passage: { previousPassageId, nextPassageId } }: { passage: Passage }) {
  const { t } = useLingui();
  return (
    <View style={styles.neighbors}>
      {previousPassageId && (
        <NeighborCard passageId={previousPassageId} label={t`Previous passage`} align="left" />
      )}
      {nextPassageId && <NeighborCard passageId={nextPassageId} label={t`Next passage`} align="right" />}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4, marginVertical: 8 },
  pageButton: { flexShrink: 1 },
  neighbors: {
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 10,
    marginTop: 16,
  },
  neighbor: { flex: 1, paddingVertical: 12 },
});
