import fs from 'node:fs';
import path from 'node:path';

import { CORE_SCHEMA, load, YAMLException } from 'js-yaml';
import { z } from 'zod';

import { type ClassicId } from './content-schema';
import { listFiles } from './files';
import { type Report, scopeReport } from './findings';
import { formatPath } from './locations';

export function scopeReportToFile(report: Report, filePath: string): Report {
  return scopeReport(report, formatPath(filePath));
}

/** Returns the validated YAML or JSON file, or reports each of its faults and returns undefined. */
export function readContentFile<Schema extends z.ZodType>(
  filePath: string,
  schema: Schema,
  report: Report,
): z.output<Schema> | undefined {
  const reportInFile = scopeReportToFile(report, filePath);
  if (!fs.existsSync(filePath)) {
    reportInFile('file not found');
    return undefined;
  }
  let document: unknown;
  try {
    document = load(fs.readFileSync(filePath, 'utf8'), { schema: CORE_SCHEMA });
  } catch (error) {
    if (!(error instanceof YAMLException)) throw error;
    reportInFile(`invalid YAML: ${error.message.split('\n')[0]}`);
    return undefined;
  }
  const result = schema.safeParse(document);
  for (const issue of result.error?.issues ?? []) {
    reportInFile(`${z.core.toDotPath(issue.path) || 'document'}: ${issue.message}`);
  }
  return result.data;
}

/** Like readContentFile, but an absent file is not a finding. */
export function readOptionalContentFile<Schema extends z.ZodType>(
  filePath: string,
  schema: Schema,
  report: Report,
): z.output<Schema> | undefined {
  return fs.existsSync(filePath) ? readContentFile(filePath, schema, report) : undefined;
}

/** Returns the ids of a classic's passage files, in reading order. */
export function listPassageIds(contentDirectory: string, classicId: ClassicId): string[] {
  const pattern = new RegExp(`^${classicId}-\\d{3}\\.yaml$`);
  return listFiles(path.join(contentDirectory, classicId), pattern).map((filePath) =>
    path.basename(filePath, '.yaml'),
  );
}
