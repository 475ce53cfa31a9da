export type Point = readonly [x: number, y: number];

/** The points of one touch, in drawing order. */
export type Stroke = readonly Point[];

/** Returns an SVG path that curves through the midpoints of the samples. One point gives a dot. */
export function createStrokePath(stroke: Stroke): string {
  'worklet';
  const segments = stroke.map(([x, y], index) => {
    const nextPoint = stroke[index + 1];
    const start = index === 0 ? `M${x} ${y}` : '';
    return nextPoint
      ? `${start}Q${x} ${y} ${(x + nextPoint[0]) / 2} ${(y + nextPoint[1]) / 2}`
      : `${start}L${x} ${y}`;
  });
  return segments.join('');
}
