import { execSync } from 'node:child_process';

import { runCommand } from '../tools/corpus/command-line';
import { EXPO_ENVIRONMENT, preparePreview } from './prepare-preview';

// Writes a production build of the browser preview, which the end-to-end tests and benchmarks serve.
runCommand(async () => {
  await preparePreview();
  execSync('expo export --platform web', { cwd: __dirname, stdio: 'inherit', env: EXPO_ENVIRONMENT });
});
