import { Canvas, Group, Path } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '@/theme/theme-context';

import { createStrokePath, type Stroke } from './stroke-path';

/** Skia's SVG parser rejects an empty string. */
const EMPTY_PATH = 'M0 0';

interface StrokeCanvasProps {
  /** Spoken by screen readers. */
  label: string;
  /** The finished strokes, in points from the canvas's top left corner. */
  strokes: readonly Stroke[];
  /** Called when the finger lifts. The stroke stays visible until `strokes` changes. */
  onStrokeEnd(stroke: Stroke): void;
  strokeWidth?: number;
}

/** A transparent drawing surface that covers its parent. The stroke in progress is drawn on the UI thread. */
export function StrokeCanvas({ label, strokes, onStrokeEnd, strokeWidth = 8 }: StrokeCanvasProps) {
  const { colors } = useTheme();
  const isDrawing = useSharedValue(false);
  const activeStroke = useSharedValue<Stroke>([]);
  const activePath = useDerivedValue(() => createStrokePath(activeStroke.get()) || EMPTY_PATH);
  const finishedPath = useMemo(() => strokes.map(createStrokePath).join('') || EMPTY_PATH, [strokes]);

  // Clearing the active stroke when the finger lifts would hide it until the parent has rendered.
  useEffect(() => {
    if (!isDrawing.get()) activeStroke.set([]);
  }, [strokes, isDrawing, activeStroke]);

  const pan = Gesture.Pan()
    .withTestId('stroke-canvas')
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      isDrawing.set(true);
      activeStroke.set([[x, y]]);
    })
    .onUpdate(({ x, y }) => {
      activeStroke.set([...activeStroke.get(), [x, y]]);
    })
    .onFinalize(() => {
      if (!isDrawing.get()) return;
      isDrawing.set(false);
      scheduleOnRN(onStrokeEnd, activeStroke.get());
    });

  return (
    <GestureDetector gesture={pan}>
      <View accessible role="img" aria-label={label} collapsable={false} style={StyleSheet.absoluteFill}>
        <Canvas style={styles.canvas}>
          <Group
            color={colors.text}
            style="stroke"
            strokeWidth={strokeWidth}
            strokeCap="round"
            strokeJoin="round"
          >
            <Path path={finishedPath} />
            <Path path={activePath} />
          </Group>
        </Canvas>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1, pointerEvents: 'none' } });
