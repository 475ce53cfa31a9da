import type { HandwritingRecognizer } from '@/services/handwriting-recognizer';

export function createHandwritingRecognizer(): HandwritingRecognizer {
  return {};
}
