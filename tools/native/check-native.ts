import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { runCommand } from '../corpus/command-line';
import { PROJECT_ROOT } from '../corpus/locations';
import { checkAndroidProject } from './check-android-project';
import { checkBundles } from './check-bundles';
import { checkIosProject } from './check-ios-project';
import { checkSyntax } from './check-syntax';
import { runProgram } from './commands';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'lingui.config.ts',
  'package.json',
  'tsconfig.json',
  'modules',
  'plugins',
  'src',
  'assets/generated/icons',
];
const FORBIDDEN_PACKAGE =
  /expo-updates|expo-insights|expo-observe|code-?push|firebase|sentry|bugsnag|analytics|amplitude|posthog|mlkit/i;

/** Prebuild rewrites package.json and adds ios/ and android/, so it runs on a copy. */
function copyProject(projectCopy: string): void {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, input), path.join(projectCopy, input), { recursive: true });
  }
  fs.symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectCopy, 'node_modules'), 'junction');
}

function checkLinkedModules(): void {
  for (const platform of ['ios', 'android']) {
    const runAutolinking = (command: string) =>
      JSON.parse(
        runProgram('expo-modules-autolinking', [command, '--platform', platform, '--json'], PROJECT_ROOT),
      );
    const expoModules: { packageName: string }[] = runAutolinking('resolve').modules;
    const packageNames = [
      ...expoModules.map(({ packageName }) => packageName),
      ...Object.keys(runAutolinking('react-native-config').dependencies),
    ];
    assert.ok(packageNames.includes('system-surfaces'), `${platform}: modules/system-surfaces is not linked`);
    assert.deepEqual(
      packageNames.filter((name) => FORBIDDEN_PACKAGE.test(name)),
      [],
      `${platform}: an update or analytics library is linked`,
    );
  }
}

function checkSampleCorpusIsRefused(projectCopy: string): void {
  const manifestPath = path.join(projectCopy, 'assets/generated/corpus-manifest.json');
  fs.writeFileSync(manifestPath, JSON.stringify({ hash: 'sample', isSample: true }));
  assert.throws(() => runProgram('expo', ['export'], projectCopy), /needs the full corpus/);
}

runCommand(async () => {
  runProgram('npm', ['run', 'build'], PROJECT_ROOT);
  const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'weibian-native-'));
  const projectCopy = path.join(temporaryDirectory, 'project');
  try {
    checkBundles(path.join(temporaryDirectory, 'export'));
    checkLinkedModules();

    copyProject(projectCopy);
    runProgram('expo', ['prebuild', '--no-install'], projectCopy);
    const fileCount = checkSyntax(['modules', 'ios', 'android'].map((name) => path.join(projectCopy, name)));
    checkSampleCorpusIsRefused(projectCopy);
    checkIosProject(projectCopy);
    await checkAndroidProject(projectCopy);
    console.log(
      `Both native projects pass, and ${fileCount} Swift and Kotlin files parse. Nothing was compiled.`,
    );
  } finally {
    fs.rmSync(temporaryDirectory, { recursive: true, force: true });
  }
});
