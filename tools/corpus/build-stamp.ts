import fs from 'node:fs';

import { computeSha256, writeFileAtomically } from './files';

export interface BuildStep {
  /** Records the inputs and outputs of the last successful run. */
  stampPath: string;
  inputPaths: string[];
  /** Inputs that are not files. */
  inputValues: string[];
  outputPaths: string[];
}

function computeFingerprint(filePaths: string[], values: string[] = []): string {
  const fileHashes = filePaths.map((filePath) =>
    fs.existsSync(filePath) ? computeSha256(fs.readFileSync(filePath)) : 'absent',
  );
  return computeSha256(JSON.stringify([filePaths, fileHashes, values]));
}

/** Runs `build` unless the step's inputs and outputs are those of its last run. */
export async function runIfStale(step: BuildStep, build: () => Promise<void>): Promise<void> {
  // Taken before the build, so that an input edited during it makes the next run stale.
  const inputFingerprint = computeFingerprint(step.inputPaths, step.inputValues);
  const createStamp = () => `${inputFingerprint} ${computeFingerprint(step.outputPaths)}`;
  if (fs.existsSync(step.stampPath) && fs.readFileSync(step.stampPath, 'utf8') === createStamp()) return;
  await build();
  writeFileAtomically(step.stampPath, createStamp());
}
