import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { RadioRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { Sheet } from '@/components/Sheet';
import { createStylesHook } from '@/theme/theme-context';
import { PAGE_COLUMN, RADIUS } from '@/theme/tokens';
import { useSetting } from '@/user-data/settings-store';

import { PlaybackOptionsSheet } from './PlaybackOptionsSheet';
import { PlayButton } from './PlayButton';
import { useRecitationEngine, useRecitationState } from './recitation-context';
import { getPassageProgress } from './recitation-state';
import { formatRate, useContentLabels, useVoiceOptions } from './use-playback-labels';
import { VoiceSheet } from './VoiceSheet';

const REPEAT_MODES = ['off', 'section', 'passage'] as const;
/** Until this segment, Previous goes to the previous passage instead of restarting the current one. */
const MAX_SKIP_BACK_SEGMENT_INDEX = 1;

/** `isCompact` leaves room for the text on a short screen. */
export function PlayerControls({ isCompact }: { isCompact: boolean }) {
  const styles = useStyles();
  const { t } = useLingui();
  const engine = useRecitationEngine();
  const state = useRecitationState((currentState) => currentState);
  const [openSheet, setOpenSheet] = useState<'options' | 'voice' | 'repeat' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const openOptions = () => setOpenSheet('options');

  const { queue, repeatMode, segmentIndex } = state;
  const skipsBack = queue.position > 0 && (segmentIndex ?? 0) <= MAX_SKIP_BACK_SEGMENT_INDEX;
  const isRepeating = repeatMode !== 'off';
  const repeatLabels = {
    off: t`Do not repeat`,
    section: t`Repeat this section`,
    passage: t`Repeat this passage`,
  };
  const voiceId = useSetting('voiceId');
  const voiceLabel = useVoiceOptions()?.find(({ id }) => id === voiceId)?.label ?? t`Default voice`;
  const contentLabel = useContentLabels()[useSetting('speechContent')];
  const pauseSeconds = useSetting('pauseSec');

  return (
    <View style={styles.controls}>
      <View style={styles.column}>
        <ProgressBar progress={getPassageProgress(state)} label={t`Progress through the passage`} />
        <View style={[styles.transport, isCompact && styles.compactTransport]}>
          <IconButton
            icon={repeatMode === 'section' ? 'repeat-one' : 'repeat'}
            label={isRepeating ? repeatLabels[repeatMode] : t`Repeat`}
            color={isRepeating ? 'accent' : 'textSecondary'}
            background={isRepeating ? 'accentContainer' : 'background'}
            isSelected={isRepeating}
            onPress={() => setOpenSheet('repeat')}
          />
          <IconButton
            icon="skip-previous"
            label={skipsBack ? t`Previous passage` : t`Restart the passage`}
            size={60}
            onPress={() => engine.playPassage(skipsBack ? queue.position - 1 : queue.position)}
          />
          <View style={styles.playButton}>
            <PlayButton size={isCompact ? 60 : 76} color="onAccent" />
          </View>
          <IconButton
            icon="skip-next"
            label={t`Next passage`}
            size={60}
            disabled={queue.position === queue.passageIds.length - 1}
            onPress={() => engine.playPassage(queue.position + 1)}
          />
          <IconButton icon="tune" label={t`Recitation options`} color="textSecondary" onPress={openOptions} />
        </View>
      </View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        <Chip label={formatRate(useSetting('speechRate'))} onPress={openOptions} />
        <Chip label={contentLabel} onPress={openOptions} />
        <Chip label={voiceLabel} onPress={() => setOpenSheet('voice')} />
        <Chip label={t`${pauseSeconds} s pause`} onPress={openOptions} />
      </ScrollView>

      <PlaybackOptionsSheet isOpen={openSheet === 'options'} onClose={closeSheet} />
      <VoiceSheet isOpen={openSheet === 'voice'} onClose={closeSheet} />
      <Sheet isOpen={openSheet === 'repeat'} onClose={closeSheet} title={t`Repeat`}>
        {REPEAT_MODES.map((mode) => (
          <RadioRow
            key={mode}
            label={repeatLabels[mode]}
            isSelected={mode === repeatMode}
            onPress={() => {
              engine.setRepeatMode(mode);
              closeSheet();
            }}
          />
        ))}
      </Sheet>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  controls: { paddingTop: 8, paddingBottom: 12 },
  column: { ...PAGE_COLUMN, maxWidth: 480 },
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 20,
  },
  compactTransport: { paddingVertical: 8 },
  playButton: { borderRadius: RADIUS.sheet, backgroundColor: colors.accent },
  chips: { flexGrow: 1, justifyContent: 'center', gap: 8, paddingHorizontal: 12 },
}));
