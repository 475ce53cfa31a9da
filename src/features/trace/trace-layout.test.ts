import fc from 'fast-check';

import { anchorStroke, getCellOrigin, layOutPage, projectStroke } from './trace-layout';

const CHARACTER_COUNT = 500;
const PORTRAIT = { width: 350, height: 620 };

const anyPage = (characterIndex) =>
  fc
    .tuple(
      fc.integer({ min: 120, max: 1300 }),
      fc.integer({ min: 120, max: 1300 }),
      fc.constantFrom(0.8, 1, 2, 3),
    )
    .map(([width, height, scale]) => ({
      width,
      height,
      page: layOutPage({ width, height }, scale, CHARACTER_COUNT, characterIndex),
    }));

function getCellPoint(page, characterIndex, fraction) {
  return getCellOrigin(page, characterIndex).map((coordinate) => coordinate + fraction * page.cellSize);
}

test('a page fits its area', () => {
  fc.assert(
    fc.property(
      anyPage(0),
      ({ width, height, page }) =>
        page.capacity > 0 && page.size.width <= width && page.size.height <= height,
    ),
    { seed: 7 },
  );
});

test('a stroke stays on its character in any other layout', () => {
  const anyCase = fc
    .nat(CHARACTER_COUNT - 1)
    .chain((index) => fc.tuple(fc.constant(index), anyPage(index), anyPage(index)));
  fc.assert(
    fc.property(anyCase, ([index, { page: drawnPage }, { page: shownPage }]) => {
      const stroke = anchorStroke(drawnPage, [
        getCellPoint(drawnPage, index, 0.25),
        getCellPoint(drawnPage, index, 0.75),
      ]);
      expect(projectStroke(shownPage, stroke)).toEqual([
        getCellPoint(shownPage, index, 0.25),
        getCellPoint(shownPage, index, 0.75),
      ]);
    }),
    { seed: 7 },
  );
});

test('a long passage is paged', () => {
  expect(layOutPage(PORTRAIT, 1, 80, 30)).toMatchObject({
    capacity: 12,
    pageCount: 7,
    startIndex: 24,
    endIndex: 36,
  });
});

test('a stroke beyond the last character belongs to that character', () => {
  expect(anchorStroke(layOutPage(PORTRAIT, 1, 2, 0), [[300, 500]]).characterIndex).toBe(1);
});
