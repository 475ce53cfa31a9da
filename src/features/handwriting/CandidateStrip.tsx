import { useLingui } from '@lingui/react/macro';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Touchable } from '@/components/Touchable';
import type { Stroke } from '@/services/handwriting-recognizer';
import { createStylesHook } from '@/theme/theme-context';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/tokens';

import { useCandidates } from './use-candidates';

const STRIP_HEIGHT = 48;

interface CandidateStripProps {
  strokes: readonly Stroke[];
  onPick(character: string): void;
}

export function CandidateStrip({ strokes, onPick }: CandidateStripProps) {
  const styles = useStyles();
  const { t } = useLingui();
  const { data: candidates = [], isError, refetch } = useCandidates(strokes);

  if (isError) {
    return (
      <View style={styles.message}>
        <AppText variant="supporting" color="error" role="alert" style={styles.messageText}>
          {t`Handwriting could not be started.`}
        </AppText>
        <Button variant="text" label={t`Try again`} onPress={refetch} />
      </View>
    );
  }
  if (strokes.length === 0 || candidates.length === 0) {
    return (
      <View style={styles.message}>
        <AppText variant="supporting" color="textSecondary" align="center" style={styles.messageText}>
          {t`Write one character, in any stroke order.`}
        </AppText>
      </View>
    );
  }
  return (
    // The key scrolls the strip back to the best candidate after each stroke.
    <ScrollView
      key={strokes.length}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {candidates.map((character, index) => (
        <Touchable
          key={character}
          aria-label={character}
          accessibilityLanguage="zh"
          onPress={() => onPick(character)}
          style={[styles.candidate, index === 0 && styles.bestCandidate]}
        >
          {/* The system font, because the bundled one has only the characters of the corpus. */}
          <AppText fontSize={26} color={index === 0 ? 'accent' : 'text'} isFixedSize>
            {character}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  message: { minHeight: STRIP_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  messageText: { flex: 1 },
  strip: { flexGrow: 1, justifyContent: 'space-between' },
  candidate: {
    width: MIN_TOUCH_SIZE,
    height: STRIP_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.row,
    overflow: 'hidden',
  },
  bestCandidate: { backgroundColor: colors.accentContainer },
}));
