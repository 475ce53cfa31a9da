import type { HandwritingRecognizer } from '@/services/handwriting-recognizer';

export function createFakeHandwritingRecognizer(): HandwritingRecognizer {
  return {};
}
