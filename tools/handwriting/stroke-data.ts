import fs from 'node:fs';
import path from 'node:path';

import type { Point, Stroke } from '../../src/services/handwriting-recognizer';
import { isHanCharacter } from '../../src/text/han';

export const STROKE_DATA_DIRECTORY = path.dirname(require.resolve('hanzi-writer-data/package.json'));

export function listStrokeDataCharacters(): string[] {
  return fs
    .readdirSync(STROKE_DATA_DIRECTORY)
    .map((fileName) => path.basename(fileName, '.json'))
    .filter(isHanCharacter)
    .sort();
}

/** Returns the center line of each stroke, with y turned to point down. */
export function readMedians(character: string): Stroke[] {
  const filePath = path.join(STROKE_DATA_DIRECTORY, `${character}.json`);
  const { medians } = JSON.parse(fs.readFileSync(filePath, 'utf8')) as { medians: Point[][] };
  return medians.map((median) => median.map(([x, y]): Point => [x, -y]));
}
