import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads, shareAsync } from 'expo-sharing';

import type { FileExchange, IncomingFile } from '../storage';

const JSON_MIME_TYPE = 'application/json';
/** The codes with which the directory picker rejects on iOS and on Android when it is dismissed. */
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

function createIncomingFile(uri: string): IncomingFile {
  const file = new File(uri);
  return { byteCount: file.size, readBytes: () => file.bytes() };
}

/** On iOS `clearSharedPayloads` deletes the share extension's copy, so this first moves it to the cache. */
function retainSharedFile(uri: string): IncomingFile {
  if (uri.startsWith('content://')) return createIncomingFile(uri);
  const destination = new File(Paths.cache, 'shared-backup.json');
  new File(uri).moveSync(destination, { overwrite: true });
  return createIncomingFile(destination.uri);
}

function createTextFile(text: string): IncomingFile {
  const bytes = new TextEncoder().encode(text);
  return { byteCount: bytes.length, readBytes: async () => bytes };
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLATION_CODES.includes((error as { code: string }).code)) return null;
    throw error;
  }
}

export const deviceFiles: FileExchange = {
  async pickFile() {
    // Mail and cloud apps give JSON files various types, so the picker must accept all of them.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    return assets?.[0] ? createIncomingFile(assets[0].uri) : null;
  },

  takeSharedFile() {
    // The resolving variants of this call would download a shared URL.
    const [payload] = getSharedPayloads();
    if (!payload) return null;
    // iOS can deliver a JSON file as text.
    const file =
      payload.shareType === 'file' ? retainSharedFile(payload.value) : createTextFile(payload.value);
    clearSharedPayloads();
    return file;
  },

  async saveFiles(files) {
    const directory = await pickDirectory();
    if (!directory) return 'canceled';
    for (const { name, bytes } of files) directory.createFile(name, JSON_MIME_TYPE).write(bytes);
    return 'saved';
  },

  async shareFile({ name, bytes }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: JSON_MIME_TYPE, UTI: 'public.json' });
  },
};
