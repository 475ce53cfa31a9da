/** Receives one finding. Each scope prefixes it: `content/zuo/zuo-001.yaml: paragraphIndex=3: …`. */
export type Report = (message: string) => void;

/** A fault in the content or in a pinned source, as opposed to a fault in this program. */
export class ContentError extends Error {
  override name = 'ContentError';
}

export function scopeReport(report: Report, scope: string): Report {
  return (message) => report(`${scope}: ${message}`);
}

/** Returns the result of `action`, or reports its ContentError and returns undefined. */
export function catchContentError<Result>(report: Report, action: () => Result): Result | undefined {
  try {
    return action();
  } catch (error) {
    if (!(error instanceof ContentError)) throw error;
    report(error.message);
    return undefined;
  }
}

export function createFindingList(): { findings: string[]; report: Report } {
  const findings: string[] = [];
  return { findings, report: (message) => void findings.push(message) };
}

export function throwOnFindings(findings: string[]): void {
  if (findings.length > 0) throw new ContentError(findings.join('\n'));
}
