import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase } from '../sql-database';

/**
 * Opens the bundled corpus, copying it first unless this `hash` is installed. The copy lives in the
 * cache directory, which system backups skip and the system may clear, so each launch checks for it.
 */
export async function openCorpusFile(assetModule: number, hash: string): Promise<SqlDatabase> {
  const directory = new Directory(Paths.cache, 'corpus');
  const fileName = `corpus-${hash}.db`;
  if (!new File(directory, fileName).exists) await installCorpusFile(assetModule, directory, fileName);
  return openDatabaseAsync(fileName, {}, directory.uri);
}

async function installCorpusFile(assetModule: number, directory: Directory, fileName: string) {
  // Removes the previous corpus and any partial copy.
  if (directory.exists) directory.delete();
  directory.create();

  const asset = await Asset.fromModule(assetModule).downloadAsync();
  if (!asset.localUri) throw new Error(`corpus asset has no localUri: uri=${asset.uri}`);
  // The copy is not atomic on Android; the rename is.
  const temporaryFile = new File(directory, `${fileName}.partial`);
  await new File(asset.localUri).copy(temporaryFile);
  await temporaryFile.move(new File(directory, fileName));
}
