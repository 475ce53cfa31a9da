export type HandwritingRecognizer = Record<string, never>;
