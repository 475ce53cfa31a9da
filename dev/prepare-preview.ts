import { execSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { buildCorpus, SourceUnavailableError } from '../tools/corpus/build-corpus';

const PUBLIC_DIRECTORY = path.join(__dirname, 'public');

export const EXPO_ENVIRONMENT = { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

async function buildAvailableCorpus(): Promise<void> {
  try {
    await buildCorpus({ useSample: false });
  } catch (error) {
    if (!(error instanceof SourceUnavailableError)) throw error;
    console.warn(`${error.message}\nStarting on the sample corpus.`);
    await buildCorpus({ useSample: true });
  }
}

/** Builds everything that the dev entry imports or serves. */
export async function preparePreview(): Promise<void> {
  await buildAvailableCorpus();
  execSync('npm run --silent build:assets', { stdio: 'inherit' });
  fs.mkdirSync(PUBLIC_DIRECTORY, { recursive: true });
  fs.copyFileSync(
    require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
    path.join(PUBLIC_DIRECTORY, 'canvaskit.wasm'),
  );
}
