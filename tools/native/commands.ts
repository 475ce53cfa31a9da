import { spawnSync } from 'node:child_process';

const ENVIRONMENT = { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

/** Runs an installed command in `directory` and returns its standard output. A failure throws with all output. */
export function runProgram(program: string, args: string[], directory: string): string {
  const { status, stdout, stderr, error } = spawnSync(program, args, {
    cwd: directory,
    env: ENVIRONMENT,
    encoding: 'utf8',
    shell: process.platform === 'win32',
  });
  if (status === 0) return stdout;
  throw new Error(`${program} ${args.join(' ')} failed with status=${status}\n${error ?? stdout + stderr}`);
}
