import type { HandwritingRecognizer } from '@/services/handwriting-recognizer';

const CANDIDATES_BY_STROKE_COUNT = [
  '',
  '一乙丨丿乚亅丶二',
  '人八入二十丁七九',
  '三大土子山川女之',
  '仁什仃化仍介今天',
];

/** Answers by the number of strokes alone. The first `failureCount` calls reject. */
export function createFakeHandwritingRecognizer({ failureCount = 0 } = {}): HandwritingRecognizer {
  let callCount = 0;
  return {
    async recognize(strokes) {
      callCount += 1;
      if (callCount <= failureCount) throw new Error(`simulated failure: callCount=${callCount}`);
      return Array.from(CANDIDATES_BY_STROKE_COUNT.slice(0, strokes.length + 1).at(-1) ?? '');
    },
  };
}
