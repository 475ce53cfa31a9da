import fs from 'node:fs';
import path from 'node:path';

import { registerTemporaryDirectory } from '../../test/support/corpus-fixtures';
import { runIfStale } from './build-stamp';

const getDirectory = registerTemporaryDirectory();
const getPath = (name: string) => path.join(getDirectory(), name);

async function countBuildsAround(change: () => void): Promise<number> {
  const step = {
    stampPath: getPath('stamp'),
    inputPaths: [getPath('input')],
    inputValues: [],
    outputPaths: [getPath('output')],
  };
  const build = jest.fn(async () => fs.writeFileSync(getPath('output'), 'built'));
  fs.writeFileSync(getPath('input'), 'first');
  await runIfStale(step, build);
  change();
  await runIfStale(step, build);
  return build.mock.calls.length;
}

test('skips the build when nothing changed', async () => {
  expect(await countBuildsAround(() => {})).toBe(1);
});

test('builds again when an input changed', async () => {
  expect(await countBuildsAround(() => fs.writeFileSync(getPath('input'), 'second'))).toBe(2);
});

test('builds again when an output was removed', async () => {
  expect(await countBuildsAround(() => fs.rmSync(getPath('output')))).toBe(2);
});
