export type Point = readonly [x: number, y: number];

/** The points of one touch in drawing order, in any unit, with y pointing down. */
export type Stroke = readonly Point[];

export const CANDIDATE_COUNT = 8;

export interface HandwritingRecognizer {
  /**
   * Returns up to CANDIDATE_COUNT characters, best first. `preferredCharacters` win a near tie.
   * The first call loads the recognizer's data, even with no strokes; after a failure, so does the next.
   */
  recognize(strokes: readonly Stroke[], preferredCharacters: ReadonlySet<string>): Promise<string[]>;
}
