import { ContentError } from './findings';
import { SourceUnavailableError } from './sources';

export function printDownloadProgress(downloadedCount: number, totalCount: number): void {
  console.error(`Downloaded ${downloadedCount} of ${totalCount} source files`);
}

/** Runs `main`, printing content and source errors without a stack trace. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    const isExpected = error instanceof ContentError || error instanceof SourceUnavailableError;
    console.error(isExpected ? error.message : error);
    process.exitCode = 1;
  });
}
