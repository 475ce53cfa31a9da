import type { Stroke } from '../handwriting-recognizer';
import { fitTemplate } from './fit-template';
import { prepareStrokes } from './geometry';
import { findSimilarTemplates } from './similar-templates';
import { analyzeDrawing } from './stroke-fragments';
import { matchStrokes } from './stroke-matching';
import { STROKE_BYTE_COUNT, type Templates } from './template-file';

const FINALIST_COUNT = 10;
/** A finalist whose cost is within this ratio of the lowest is fitted to the drawing and matched again. */
const MAX_REFIT_COST_RATIO = 1.25;
/** Bounds stroke matching, in comparisons of a fragment with a template stroke, for a complex drawing. */
const COMPARISON_BUDGET = 20_000;

const VECTOR_DISTANCE_WEIGHT = 0.41;
const PREFERENCE_BONUS = 3;

function compareCosts(left: { cost: number }, right: { cost: number }): number {
  return left.cost - right.cost;
}

/** Returns the characters that resemble the drawing, best first; none if it has no extent. */
export function rankCharacters(
  templates: Templates,
  drawnStrokes: readonly Stroke[],
  preferredCharacters: ReadonlySet<string>,
): string[] {
  const { codePoints, strokeOffsets, strokePoints } = templates;
  const strokes = prepareStrokes(drawnStrokes);
  if (strokes.length === 0) return [];

  const drawing = analyzeDrawing(strokes);
  const candidates = [];
  let comparisonCount = 0;
  for (const { index: templateIndex, squaredDistance } of findSimilarTemplates(templates, strokes)) {
    if (comparisonCount > COMPARISON_BUDGET && candidates.length >= FINALIST_COUNT) break;
    const character = String.fromCodePoint(codePoints[templateIndex]!);
    const start = strokeOffsets[templateIndex]!;
    const end = strokeOffsets[templateIndex + 1]!;
    const templatePoints = strokePoints.subarray(start * STROKE_BYTE_COUNT, end * STROKE_BYTE_COUNT);
    const bonus = preferredCharacters.has(character) ? PREFERENCE_BONUS : 0;
    const baseCost = VECTOR_DISTANCE_WEIGHT * Math.sqrt(squaredDistance) - bonus;
    const { cost, pairs } = matchStrokes(drawing, templatePoints);
    candidates.push({ character, templatePoints, pairs, baseCost, cost: baseCost + cost });
    comparisonCount += drawing.fragments.length * (end - start);
  }

  const finalists = candidates.sort(compareCosts).slice(0, FINALIST_COUNT);
  const maxRefitCost = MAX_REFIT_COST_RATIO * finalists[0]!.cost;
  const refitted = finalists
    .filter(({ cost }) => cost <= maxRefitCost)
    .map(({ character, templatePoints, pairs, baseCost }) => ({
      character,
      cost: baseCost + matchStrokes(drawing, fitTemplate(templatePoints, pairs)).cost,
    }))
    .sort(compareCosts);
  return [...refitted, ...finalists.slice(refitted.length)].map(({ character }) => character);
}
