import type { Page } from 'playwright-core';

import { drawStroke } from './drawing';

/** 仁 as a finger writes it, on a 100 by 100 square. */
const REN_STROKES = [
  [
    [36, 12],
    [30, 32],
    [12, 54],
  ],
  [
    [27, 38],
    [28, 64],
    [27, 90],
  ],
  [
    [48, 36],
    [62, 35],
    [78, 32],
  ],
  [
    [42, 76],
    [66, 73],
    [92, 75],
  ],
] as const;

/** Draws 仁 in the middle of the open pad, whose canvas has the accessible name `canvasName`. */
export async function drawRen(page: Page, canvasName = 'Handwriting area'): Promise<void> {
  const canvas = page.getByRole('img', { name: canvasName });
  // hover() waits until the sheet has stopped moving.
  await canvas.hover();
  const { width = 0, height = 0 } = (await canvas.boundingBox()) ?? {};
  for (const stroke of REN_STROKES) {
    await drawStroke(
      canvas,
      stroke.map(([x, y]) => [width / 2 + ((x - 50) * height) / 100, (y * height) / 100]),
    );
  }
}
