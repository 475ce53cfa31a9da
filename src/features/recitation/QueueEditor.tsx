import { useLingui } from '@lingui/react/macro';
import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip, ChipGroup } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { useSnackbar } from '@/components/Snackbar';
import { Touchable } from '@/components/Touchable';
import { findPassages, type Catalog } from '@/corpus/catalog';
import type { PassageSummary } from '@/corpus/types';
import { useFavoriteIds } from '@/features/passage-list/use-library-state';
import { useCorpusLabels } from '@/i18n/corpus-labels';
import { createStylesHook } from '@/theme/theme-context';
import { PAGE_COLUMN, RADIUS } from '@/theme/tokens';

import { moveQueueItem } from './queue-edits';
import { useRecitationEngine, useRecitationState } from './recitation-context';

function QueueRow({ passage, index }: { passage: PassageSummary; index: number }) {
  const styles = useStyles();
  const { t } = useLingui();
  const { formatTitle, formatSource } = useCorpusLabels();
  const showSnackbar = useSnackbar();
  const engine = useRecitationEngine();
  const { passageIds, position } = useRecitationState((state) => state.queue);
  const title = formatTitle(passage);

  function removePassage() {
    engine.setQueueItems(passageIds.filter((passageId) => passageId !== passage.id));
    showSnackbar({
      text: t`Removed from the queue`,
      action: { label: t`Undo`, onPress: () => engine.setQueueItems(passageIds) },
    });
  }

  return (
    <View style={styles.column}>
      <View style={[styles.row, index === position && styles.currentRow]}>
        <Touchable
          aria-label={title}
          aria-selected={index === position}
          onPress={() => engine.playPassage(index)}
          style={styles.summary}
        >
          <AppText variant="rowTitle" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {formatSource(passage)}
          </AppText>
        </Touchable>
        <IconButton
          icon="keyboard-arrow-up"
          label={t`Move ${title} up`}
          color="textSecondary"
          disabled={index === 0}
          onPress={() => engine.setQueueItems(moveQueueItem(passageIds, index, index - 1))}
        />
        <IconButton
          icon="keyboard-arrow-down"
          label={t`Move ${title} down`}
          color="textSecondary"
          disabled={index === passageIds.length - 1}
          onPress={() => engine.setQueueItems(moveQueueItem(passageIds, index, index + 1))}
        />
        <IconButton
          icon="close"
          label={t`Remove ${title}`}
          color="textSecondary"
          disabled={passageIds.length === 1}
          onPress={removePassage}
        />
      </View>
    </View>
  );
}

export function QueueEditor({ catalog }: { catalog: Catalog }) {
  const styles = useStyles();
  const { t } = useLingui();
  const engine = useRecitationEngine();
  const { passageIds, position } = useRecitationState((state) => state.queue);
  const queuedIds = new Set(passageIds);
  const getUnqueuedIds = (passages: PassageSummary[]) =>
    passages.map(({ id }) => id).filter((id) => !queuedIds.has(id));

  const lastIndex = catalog.passages.findIndex(({ id }) => id === passageIds.at(-1));
  const followingIds = getUnqueuedIds(catalog.passages.slice(lastIndex + 1)).slice(0, 1);
  const favoriteIds = getUnqueuedIds(findPassages(catalog, [...(useFavoriteIds().data ?? [])]));
  const additions = [
    { label: t`Add the next passage`, addedIds: followingIds },
    { label: t`Add favorites`, addedIds: favoriteIds },
  ];

  return (
    <>
      <View style={styles.additions}>
        <ChipGroup>
          {additions.map(({ label, addedIds }) => (
            <Chip
              key={label}
              icon="add"
              label={label}
              disabled={addedIds.length === 0}
              onPress={() => engine.setQueueItems([...passageIds, ...addedIds])}
            />
          ))}
        </ChipGroup>
      </View>
      <FlashList
        data={findPassages(catalog, passageIds)}
        keyExtractor={(passage) => passage.id}
        initialScrollIndex={position > 2 ? position - 1 : undefined}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => <QueueRow passage={item} index={index} />}
      />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  additions: { ...PAGE_COLUMN, paddingVertical: 8 },
  column: { ...PAGE_COLUMN, paddingHorizontal: 8 },
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.card, overflow: 'hidden' },
  currentRow: { backgroundColor: colors.accentContainer },
  summary: { flex: 1, minHeight: 64, justifyContent: 'center', paddingLeft: 12, paddingVertical: 8 },
}));
