import { spawnSync } from 'node:child_process';

import { runCommand } from '../tools/corpus/command-line';
import { EXPO_ENVIRONMENT, preparePreview } from './prepare-preview';

runCommand(async () => {
  await preparePreview();
  console.log('Open http://localhost:8081 for the browser preview, or open the project in Expo Go.');
  const { status } = spawnSync('expo', ['start', 'dev', '--port', '8081', ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: EXPO_ENVIRONMENT,
    shell: process.platform === 'win32',
  });
  process.exitCode = status ?? 1;
});
