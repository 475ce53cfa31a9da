import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ClassicBadge } from '@/components/ClassicBadge';
import { IconButton } from '@/components/IconButton';
import { ErrorState } from '@/components/QueryState';
import { AppBar } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Touchable } from '@/components/Touchable';
import type { Catalog } from '@/corpus/catalog';
import type { Passage } from '@/corpus/types';
import { openPassage } from '@/features/navigation/routes';
import { useCorpusLabels } from '@/i18n/corpus-labels';
import { PAGE_COLUMN } from '@/theme/tokens';

import { FailureNotice } from './FailureNotice';
import { PlayerControls } from './PlayerControls';
import { QueueEditor } from './QueueEditor';
import { useRecitationEngine, useRecitationState } from './recitation-context';
import { getCurrentSegment } from './recitation-state';
import { SegmentList } from './SegmentList';

const COMPACT_MAX_HEIGHT = 700;
/** Below this height the controls move beside the text. */
const STACKED_MIN_HEIGHT = 500;

function PassageHeader({ passage }: { passage: Passage }) {
  const { t } = useLingui();
  const { formatTitle, formatSource } = useCorpusLabels();
  const engine = useRecitationEngine();
  const title = formatTitle(passage);
  return (
    <Touchable
      aria-label={t`Read ${title}`}
      onPress={() => openPassage(passage.id, getCurrentSegment(engine.store.getState())?.lineIndex)}
      style={styles.header}
    >
      <ClassicBadge classicId={passage.classicId} size={50} />
      <View style={styles.fill}>
        <AppText variant="cardTitle" fontSize={20} numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="supporting" color="textSecondary" numberOfLines={1}>
          {formatSource(passage)}
        </AppText>
      </View>
    </Touchable>
  );
}

export function Player({ catalog }: { catalog: Catalog }) {
  const { t } = useLingui();
  const { height } = useWindowDimensions();
  const engine = useRecitationEngine();
  const status = useRecitationState((state) => state.status);
  const queue = useRecitationState((state) => state.queue);
  const script = useRecitationState((state) => state.script);
  const failure = useRecitationState((state) => state.failure);
  const [isQueueShown, setIsQueueShown] = useState(false);

  const isSideBySide = height < STACKED_MIN_HEIGHT;
  const statusLabel = { playing: t`Reciting`, paused: t`Paused`, stopped: t`Stopped`, finished: t`Finished` }[
    status
  ];
  const passageNumber = queue.position + 1;
  const passageCount = queue.passageIds.length;

  function renderBody() {
    if (failure === 'loadFailed') return <ErrorState onRetry={() => engine.play()} />;
    if (!script) return <Skeleton />;
    return (
      <View style={[styles.fill, isSideBySide && styles.sideBySide]}>
        <View style={styles.fill}>
          {!isSideBySide && <PassageHeader passage={script.passage} />}
          {failure && <FailureNotice failure={failure} />}
          {isQueueShown ? (
            <QueueEditor catalog={catalog} />
          ) : (
            <SegmentList key={`${script.passage.id}:${script.content}`} script={script} />
          )}
        </View>
        <View style={isSideBySide && styles.sidePanel}>
          {isSideBySide && <PassageHeader passage={script.passage} />}
          <PlayerControls isCompact={height < COMPACT_MAX_HEIGHT} />
        </View>
      </View>
    );
  }

  return (
    <>
      <AppBar
        backIcon="keyboard-arrow-down"
        backLabel={t`Close the player`}
        actions={
          <IconButton
            icon="queue-music"
            label={t`Queue`}
            color={isQueueShown ? 'accent' : 'text'}
            background={isQueueShown ? 'accentContainer' : 'background'}
            isSelected={isQueueShown}
            onPress={() => setIsQueueShown(!isQueueShown)}
          />
        }
      >
        <AppText variant="overline" color="accent" align="center" role="heading">
          {passageCount > 1 ? t`${statusLabel} · ${passageNumber} of ${passageCount}` : statusLabel}
        </AppText>
      </AppBar>
      {renderBody()}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    ...PAGE_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingTop: 4,
    paddingBottom: 10,
  },
  sideBySide: { flexDirection: 'row' },
  sidePanel: { width: '48%', maxWidth: 400, justifyContent: 'space-between' },
});
