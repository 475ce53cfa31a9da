import fs from 'node:fs';
import path from 'node:path';

import { runIfStale } from '../corpus/build-stamp';
import { runCommand } from '../corpus/command-line';
import { listFiles, writeFileAtomically } from '../corpus/files';
import { CACHE_DIRECTORY, OUTPUT_DIRECTORY, PROJECT_ROOT } from '../corpus/locations';
import { listStrokeDataCharacters, STROKE_DATA_DIRECTORY } from './stroke-data';
import { encodeTemplates, trainTemplates } from './train-templates';

export const TEMPLATE_PATH = path.join(OUTPUT_DIRECTORY, 'handwriting-templates.bin');
const LICENSE_PATH = path.join(OUTPUT_DIRECTORY, 'ARPHICPL.TXT');
/** The notice and the license text as a module, which the About screen imports. */
const LICENSE_MODULE_PATH = path.join(OUTPUT_DIRECTORY, 'handwriting-license.json');

/** Section 2a of the Arphic Public License requires a statement of how and when the data was changed. */
const CHANGE_NOTICE =
  'The handwriting templates are derived from hanzi-writer-data (Make Me a Hanzi), which is derived from ' +
  'fonts Copyright (C) 1999 Arphic Technology Co., Ltd. Changed by the Weibian project in January 2027: ' +
  'the outlines were removed; the stroke medians were rescaled and reduced to five points each; and ' +
  'direction statistics were computed from distorted copies of them. The templates remain under the ' +
  'Arphic Public License (ARPHICPL.TXT).';

function listInputPaths(): string[] {
  const sharedPaths = ['geometry', 'direction-features', 'template-file'].map((name) =>
    path.join(PROJECT_ROOT, `src/services/handwriting/${name}.ts`),
  );
  const packagePaths = ['hanzi-writer-data', 'ml-kmeans', 'ml-matrix', 'pure-rand'].map((name) =>
    path.join(PROJECT_ROOT, 'node_modules', name, 'package.json'),
  );
  return [...listFiles(__dirname, /(?<!\.test)\.ts$/), ...sharedPaths, ...packagePaths];
}

/** Brings the templates and their license in assets/generated up to date. */
export function buildTemplates(): Promise<void> {
  const step = {
    stampPath: path.join(CACHE_DIRECTORY, 'handwriting-templates.stamp'),
    inputPaths: listInputPaths(),
    inputValues: [],
    outputPaths: [TEMPLATE_PATH, LICENSE_PATH, LICENSE_MODULE_PATH],
  };
  return runIfStale(step, async () => {
    const license = fs.readFileSync(path.join(STROKE_DATA_DIRECTORY, 'ARPHICPL.TXT'));
    const templates = trainTemplates(listStrokeDataCharacters());
    writeFileAtomically(TEMPLATE_PATH, encodeTemplates(templates, CHANGE_NOTICE));
    writeFileAtomically(LICENSE_PATH, license);
    writeFileAtomically(
      LICENSE_MODULE_PATH,
      JSON.stringify({ notice: CHANGE_NOTICE, text: String(license) }),
    );
  });
}

if (require.main === module) {
  runCommand(async () => {
    await buildTemplates();
    console.log('Handwriting templates are up to date in assets/generated');
  });
}
