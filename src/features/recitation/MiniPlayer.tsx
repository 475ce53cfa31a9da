import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ClassicBadge } from '@/components/ClassicBadge';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { Touchable } from '@/components/Touchable';
import { useCorpusLabels } from '@/i18n/corpus-labels';
import { createStylesHook } from '@/theme/theme-context';
import { CONTENT_MAX_WIDTH, RADIUS, SHADOW } from '@/theme/tokens';

import { PlayButton } from './PlayButton';
import { useRecitationEngine, useRecitationState } from './recitation-context';
import { getCurrentSegment, getPassageProgress, isRecitationActive } from './recitation-state';

/** A bar with the current line. It renders nothing unless a recitation is playing or paused. */
export function MiniPlayer() {
  const styles = useStyles();
  const { t } = useLingui();
  const { formatTitle, formatSource } = useCorpusLabels();
  const engine = useRecitationEngine();
  const state = useRecitationState((currentState) => currentState);
  if (!isRecitationActive(state) || !state.script) return null;

  const { passage } = state.script;
  const title = formatTitle(passage);
  const segment = getCurrentSegment(state);
  const detail = segment?.kind === 'body' ? segment.text : formatSource(passage);
  return (
    <View style={styles.container}>
      <View style={styles.player}>
        <View style={styles.row}>
          <Touchable
            aria-label={t`Open the player: ${title}`}
            onPress={() => router.push({ pathname: '/recite', params: { autoplay: 'false' } })}
            style={styles.summary}
          >
            <ClassicBadge classicId={passage.classicId} size={36} />
            <View style={styles.text}>
              <AppText variant="rowTitle" fontSize={14} numberOfLines={1}>
                {title}
              </AppText>
              <AppText
                variant="serifBody"
                fontSize={13}
                color={state.failure ? 'error' : 'textSecondary'}
                numberOfLines={1}
              >
                {state.failure ? t`Speech is not responding.` : detail}
              </AppText>
            </View>
          </Touchable>
          <PlayButton color="accent" />
          <IconButton
            icon="close"
            label={t`Stop reciting`}
            color="textSecondary"
            onPress={() => engine.stop()}
          />
        </View>
        <View style={styles.progress}>
          <ProgressBar progress={getPassageProgress(state)} height={2} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  player: { borderRadius: RADIUS.card, backgroundColor: colors.surface, boxShadow: SHADOW.floating },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  summary: { flex: 1, minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: 10 },
  text: { flex: 1 },
  progress: { paddingHorizontal: 14 },
}));
