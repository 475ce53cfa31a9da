import path from 'node:path';

import { createGlyphTest } from '../fonts/source-fonts';
import { listOccasionDates } from './calendar';
import { readOptionalContentFile, scopeReportToFile } from './content-files';
import {
  bilingualMapSchema,
  type BilingualText,
  calendarFileSchema,
  type Occasion,
  scriptOverridesSchema,
} from './content-schema';
import type { Passage } from './corpus-model';
import { catchContentError, type Report, scopeReport } from './findings';
import { createSimplifier, type Simplifier } from './simplify';

export type Witnesses = Record<string, BilingualText>;

export interface DatedOccasion extends Occasion {
  dates: string[];
}

export function loadSimplifier(contentDirectory: string, report: Report): Simplifier {
  const filePath = path.join(contentDirectory, 'simplified.yaml');
  const overrides = readOptionalContentFile(filePath, scriptOverridesSchema, report);
  return createSimplifier(overrides ?? scriptOverridesSchema.parse({}), createGlyphTest());
}

export function loadWitnesses(contentDirectory: string, report: Report): Witnesses {
  return (
    readOptionalContentFile(path.join(contentDirectory, 'witnesses.yaml'), bilingualMapSchema, report) ?? {}
  );
}

export function loadOccasions(
  contentDirectory: string,
  passages: Passage[],
  report: Report,
): DatedOccasion[] {
  const filePath = path.join(contentDirectory, 'calendar.yaml');
  const occasions = readOptionalContentFile(filePath, calendarFileSchema, report) ?? [];
  const passageIds = new Set(passages.map(({ id }) => id));
  return occasions.map((occasion, index) => {
    const reportInOccasion = scopeReport(scopeReportToFile(report, filePath), `occasion "${occasion.id}"`);
    if (occasions.findIndex(({ id }) => id === occasion.id) !== index) reportInOccasion('the id is repeated');
    occasion.passages.forEach((id, passageIndex) => {
      if (!passageIds.has(id)) reportInOccasion(`unknown passage "${id}"`);
      if (occasion.passages.indexOf(id) !== passageIndex) reportInOccasion(`passage "${id}" is repeated`);
    });
    return {
      ...occasion,
      dates: catchContentError(reportInOccasion, () => listOccasionDates(occasion)) ?? [],
    };
  });
}
