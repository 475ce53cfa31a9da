import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import templateAsset from '../../../assets/generated/handwriting-templates.bin';
import type { HandwritingRecognizer } from '../handwriting-recognizer';
import { createTemplateRecognizer } from '../handwriting/create-recognizer';

function readLocalFile(uri: string): Promise<ArrayBuffer> {
  return new File(uri).arrayBuffer();
}

/** The recognizer on the bundled templates. `readFile` receives the asset's local URI. */
export function createHandwritingRecognizer(readFile = readLocalFile): HandwritingRecognizer {
  return createTemplateRecognizer(async () => {
    const asset = await Asset.fromModule(templateAsset).downloadAsync();
    if (!asset.localUri) throw new Error(`handwriting template asset has no localUri: uri=${asset.uri}`);
    return readFile(asset.localUri);
  });
}
