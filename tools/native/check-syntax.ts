import assert from 'node:assert/strict';
import fs from 'node:fs';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { listFiles } from '../corpus/files';

registerDynamicLanguage({ kotlin, swift });

/** The parser marks unexpected tokens as ERROR, and stands an empty leaf in for a missing one. */
function findErrorNodes(node: SgNode): SgNode[] {
  const isMissingToken = node.isLeaf() && node.text() === '' && node.parent() !== null;
  return node.kind() === 'ERROR' || isMissingToken ? [node] : node.children().flatMap(findErrorNodes);
}

/** Returns the line numbers, from 1, of the syntax errors in `source`. */
export function findSyntaxErrors(language: 'kotlin' | 'swift', source: string): number[] {
  return findErrorNodes(parse(language, source).root()).map((node) => node.range().start.line + 1);
}

/** Parses each Swift and Kotlin file under `directories`, and returns their count. It checks no types. */
export function checkSyntax(directories: string[]): number {
  const filePaths = directories.flatMap((directory) => listFiles(directory, /\.(swift|kt)$/));
  const errorLocations = filePaths.flatMap((filePath) =>
    findSyntaxErrors(filePath.endsWith('.kt') ? 'kotlin' : 'swift', fs.readFileSync(filePath, 'utf8')).map(
      (lineNumber) => `${filePath}:${lineNumber}`,
    ),
  );
  assert.deepEqual(errorLocations, [], 'syntax errors in native code');
  return filePaths.length;
}
