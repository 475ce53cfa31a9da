import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { PracticeGrid } from '@/components/PracticeGrid';
import { StrokeCanvas } from '@/components/StrokeCanvas';
import { useHaptics } from '@/components/use-haptics';
import type { Stroke } from '@/services/handwriting-recognizer';

import { CandidateStrip } from './CandidateStrip';

const MAX_CANVAS_HEIGHT = 260;
const CANVAS_HEIGHT_FRACTION = 0.29;
/** In a lower window, such as a phone on its side, the buttons stand beside the canvas. */
const MIN_STACKED_WINDOW_HEIGHT = 500;
const SIDE_COLUMN_WIDTH = 170;
const SIDE_COLUMN_HEIGHT = 160;
const GAP = 8;

export interface HandwritingPadProps {
  onPick(character: string): void;
  /** Adds a key that deletes the last character of the field. */
  onBackspace?(): void;
}

export function HandwritingPad({ width, onPick, onBackspace }: HandwritingPadProps & { width: number }) {
  const { t } = useLingui();
  const playHaptic = useHaptics();
  const windowHeight = useWindowDimensions().height;
  const [strokes, setStrokes] = useState<readonly Stroke[]>([]);
  const isStacked = windowHeight >= MIN_STACKED_WINDOW_HEIGHT;
  const buttonProps = { variant: 'tonal', disabled: strokes.length === 0, style: styles.button } as const;

  function pickCharacter(character: string) {
    playHaptic('selection');
    setStrokes([]);
    onPick(character);
  }

  return (
    <View style={styles.column}>
      <CandidateStrip strokes={strokes} onPick={pickCharacter} />
      <View style={isStacked ? styles.column : styles.row}>
        <PracticeGrid
          width={isStacked ? width : width - SIDE_COLUMN_WIDTH - GAP}
          size={
            isStacked
              ? Math.min(MAX_CANVAS_HEIGHT, windowHeight * CANVAS_HEIGHT_FRACTION)
              : SIDE_COLUMN_HEIGHT
          }
        >
          <StrokeCanvas
            label={t`Handwriting area`}
            strokes={strokes}
            onStrokeEnd={(stroke) => setStrokes((previousStrokes) => [...previousStrokes, stroke])}
          />
        </PracticeGrid>
        <View style={isStacked ? styles.row : styles.sideColumn}>
          <Button
            {...buttonProps}
            icon="undo"
            label={t`Undo`}
            onPress={() => setStrokes(strokes.slice(0, -1))}
          />
          <Button {...buttonProps} icon="delete" label={t`Clear`} onPress={() => setStrokes([])} />
          {onBackspace && (
            <View style={styles.backspace}>
              <IconButton
                icon="backspace"
                label={t`Delete last character`}
                background="surfaceVariant"
                size={48}
                onPress={onBackspace}
              />
            </View>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: GAP },
  row: { flexDirection: 'row', gap: GAP },
  sideColumn: { width: SIDE_COLUMN_WIDTH, gap: GAP },
  button: { flex: 1, paddingHorizontal: 8 },
  backspace: { alignSelf: 'center' },
});
