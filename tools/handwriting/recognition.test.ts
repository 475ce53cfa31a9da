import fc from 'fast-check';

import { CANDIDATE_COUNT } from '@/services/handwriting-recognizer';
import { createTemplateRecognizer } from '@/services/handwriting/create-recognizer';

import { readMedians } from './stroke-data';
import { encodeTemplates, trainTemplates } from './train-templates';

const CHARACTERS = Array.from(
  '一二三十人入八仁什化任土士王玉日曰己已巳未末天夫大太礼禮义義乐樂学學君子詩诗書书',
);
const NO_PREFERENCE = new Set();

let templateFile;
let recognizer;

beforeAll(() => {
  templateFile = encodeTemplates(trainTemplates(CHARACTERS), 'notice').buffer;
  recognizer = createTemplateRecognizer(async () => templateFile);
});

async function recognizeBest(strokes, preferredCharacters = NO_PREFERENCE) {
  return (await recognizer.recognize(strokes, preferredCharacters))[0];
}

test.each(['仁', '礼', '禮', '未', '末'])('%s is recognized at any position and size', async (character) => {
  const strokes = readMedians(character).map((stroke) => stroke.map(([x, y]) => [40 + x / 5, 300 + y / 4]));
  expect(await recognizeBest(strokes)).toBe(character);
});

test.each(['仁', '義', '学'])('%s is recognized with its strokes in reverse order', async (character) => {
  expect(await recognizeBest(readMedians(character).reverse())).toBe(character);
});

test.each(['仁', '君', '詩'])(
  '%s is recognized when written without lifting the finger',
  async (character) => {
    expect(await recognizeBest([readMedians(character).flat()])).toBe(character);
  },
);

test('a drawing gets a full list of distinct candidates', async () => {
  const candidates = await recognizer.recognize(readMedians('仁').slice(0, 1), NO_PREFERENCE);
  expect(new Set(candidates).size).toBe(CANDIDATE_COUNT);
});

test.each(['土', '士'])('a preferred %s wins when the drawing lies between 土 and 士', async (character) => {
  const strokes = [
    [
      [12, 42],
      [88, 42],
    ],
    [
      [50, 5],
      [50, 90],
    ],
    [
      [12, 90],
      [88, 90],
    ],
  ];
  expect(await recognizeBest(strokes, new Set(character))).toBe(character);
});

test('a preferred character does not beat a clearly better one', async () => {
  expect(await recognizeBest(readMedians('仁'), new Set('什化任'))).toBe('仁');
});

test.each([[[]], [[[]]], [[[[5, 5]]]]])(
  'the drawing %j, which has no extent, gets no candidates',
  async (strokes) => {
    expect(await recognizer.recognize(strokes, NO_PREFERENCE)).toEqual([]);
  },
);

test('any scribble gets either no candidates or a full list', async () => {
  const point = fc.tuple(fc.integer({ min: -50, max: 400 }), fc.integer({ min: -50, max: 400 }));
  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(point)), async (strokes) => {
      expect([0, CANDIDATE_COUNT]).toContain((await recognizer.recognize(strokes, NO_PREFERENCE)).length);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('the template file is read once, on first use', async () => {
  const readFile = jest.fn(async () => templateFile);
  const lazyRecognizer = createTemplateRecognizer(readFile);
  expect(readFile).not.toHaveBeenCalled();

  await Promise.all([
    lazyRecognizer.recognize([], NO_PREFERENCE),
    lazyRecognizer.recognize([], NO_PREFERENCE),
  ]);

  expect(readFile).toHaveBeenCalledTimes(1);
});

test('a truncated template file is rejected, and the next call reads it again', async () => {
  const readFile = jest
    .fn()
    .mockResolvedValueOnce(templateFile.slice(0, 1000))
    .mockResolvedValue(templateFile);
  const retryingRecognizer = createTemplateRecognizer(readFile);

  await expect(retryingRecognizer.recognize([], NO_PREFERENCE)).rejects.toThrow();

  expect(await retryingRecognizer.recognize(readMedians('仁'), NO_PREFERENCE)).toContain('仁');
});
