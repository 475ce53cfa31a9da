import { scopeReportToFile } from '../content-files';
import type { Classic } from '../corpus-model';
import type { Report } from '../findings';

/** Reports source text that appears twice or, in a complete classic, not at all. */
function checkSegmentCoverage(classic: Classic, report: Report): void {
  const ownerBySegmentId = new Map<string, string>();
  for (const passage of classic.passages) {
    for (const { paragraphIndex, segmentIds } of passage.paragraphs) {
      const repeatedId = segmentIds.find((id) => ownerBySegmentId.has(id));
      if (repeatedId) {
        scopeReportToFile(
          report,
          passage.filePath,
        )(
          `paragraphIndex=${paragraphIndex}: segment "${repeatedId}" is also in ${ownerBySegmentId.get(repeatedId)}`,
        );
      }
      for (const id of segmentIds) ownerBySegmentId.set(id, `${passage.id} paragraphIndex=${paragraphIndex}`);
    }
  }
  if (!classic.isComplete) return;
  for (const { id, text } of classic.text.segments) {
    if (!ownerBySegmentId.has(id) && !classic.text.excludedIds.has(id)) {
      scopeReportToFile(
        report,
        classic.filePath,
      )(`segment "${id}" (${text}) is in no paragraph and is not excluded`);
    }
  }
}

function checkSections({ file, filePath, passages, isComplete }: Classic, report: Report): void {
  const sectionIds = file.sections.map(({ id }) => id);
  for (const passage of passages) {
    if (!sectionIds.includes(passage.file.section)) {
      scopeReportToFile(report, passage.filePath)(`section "${passage.file.section}" is not in classic.yaml`);
    }
  }
  sectionIds.forEach((id, index) => {
    if (sectionIds.indexOf(id) !== index) scopeReportToFile(report, filePath)(`section "${id}" is repeated`);
    if (isComplete && !passages.some((passage) => passage.file.section === id)) {
      scopeReportToFile(report, filePath)(`section "${id}" has no passage`);
    }
  });
}

export function checkStructure(classic: Classic, report: Report): void {
  checkSegmentCoverage(classic, report);
  checkSections(classic, report);
}
