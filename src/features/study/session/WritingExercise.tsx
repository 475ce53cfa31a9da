import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { PracticeGrid } from '@/components/PracticeGrid';
import type { Stroke } from '@/components/stroke-path';
import { StrokeCanvas } from '@/components/StrokeCanvas';
import { splitLineCells } from '@/text/line-cells';
import { GUTTER, RADIUS } from '@/theme/tokens';

import type { WritingQuestion } from '../exercises/exercise';
import { FOOTER_BUTTON_STYLE } from '../FooterLayout';
import { BlankCard } from './BlankCard';
import { ExerciseLayout, type ExerciseProps } from './ExerciseLayout';
import { SelfCheckButtons } from './SelfCheckButtons';

const MAX_ROW_WIDTH = 460;
const GAP = 12;
const CANVAS_FRACTION = 0.62;

export function WritingExercise({ exercise, material, modeLabel, onFinish }: ExerciseProps<WritingQuestion>) {
  const { t } = useLingui();
  const { width, height } = useWindowDimensions();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [isRevealed, setIsRevealed] = useState(false);
  const { line, characterIndex } = exercise;
  const cell = splitLineCells(line.text, line.pinyin)[characterIndex];
  // The shorter side does not change on rotation, so the strokes keep their position in the grid.
  const rowWidth = Math.min(Math.min(width, height) - 2 * GUTTER, MAX_ROW_WIDTH) - 3 * GAP;
  const canvasSize = Math.floor(rowWidth * CANVAS_FRACTION);

  return (
    <ExerciseLayout
      overlineParts={[modeLabel, material.passage.title.zh]}
      instruction={isRevealed ? t`Does yours match?` : t`Write the missing character`}
      footer={
        isRevealed ? (
          <SelfCheckButtons onMark={(isCorrect) => onFinish(isCorrect ? [] : [line])} />
        ) : (
          <Button
            icon="visibility"
            label={t`Reveal`}
            onPress={() => setIsRevealed(true)}
            style={FOOTER_BUTTON_STYLE}
          />
        )
      }
    >
      <BlankCard blank={exercise} material={material} revealColor={isRevealed ? 'accent' : undefined} />
      <Card style={styles.row}>
        <PracticeGrid size={canvasSize}>
          <StrokeCanvas
            label={t`Writing area`}
            strokes={strokes}
            strokeWidth={7}
            onStrokeEnd={(stroke) => setStrokes((current) => [...current, stroke])}
          />
        </PracticeGrid>
        <View style={styles.side}>
          <PracticeGrid
            size={rowWidth - canvasSize}
            character={isRevealed ? cell?.character : '?'}
            color={isRevealed ? 'accent' : 'outlineStrong'}
          />
          <AppText variant="cardTitle" isFixedSize>
            {cell?.pinyin}
          </AppText>
          <View style={styles.tools}>
            <IconButton
              icon="undo"
              label={t`Undo`}
              background="surfaceVariant"
              disabled={strokes.length === 0}
              onPress={() => setStrokes(strokes.slice(0, -1))}
            />
            <IconButton
              icon="delete"
              label={t`Clear`}
              background="surfaceVariant"
              disabled={strokes.length === 0}
              onPress={() => setStrokes([])}
            />
          </View>
        </View>
      </Card>
    </ExerciseLayout>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: GAP,
    padding: GAP,
    marginTop: 'auto',
    borderRadius: RADIUS.sheet,
  },
  side: { alignItems: 'center', justifyContent: 'space-between' },
  tools: { flexDirection: 'row', gap: 4 },
});
