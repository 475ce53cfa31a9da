import type { Locator } from 'playwright-core';

/** Drags through `points`, given as offsets from the top left corner of `canvas`. */
export async function drawStroke(
  canvas: Locator,
  points: readonly (readonly [number, number])[],
): Promise<void> {
  await canvas.scrollIntoViewIfNeeded();
  const box = await canvas.boundingBox();
  if (!box) throw new Error('canvas is not visible');
  const { mouse } = canvas.page();
  for (const [index, [x, y]] of points.entries()) {
    await mouse.move(box.x + x, box.y + y, { steps: 3 });
    if (index === 0) await mouse.down();
  }
  await mouse.up();
}
