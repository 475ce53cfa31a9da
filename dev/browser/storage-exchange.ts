import { getDocumentAsync } from 'expo-document-picker';
import { captureRef } from 'react-native-view-shot';

import type { FileExchange, ImageExport, OutgoingFile } from '@/services/storage';

// Downloads stand in for the directory picker, the photo library and the share sheet.
function downloadUrl(url: string, fileName: string) {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

function downloadFile({ name, bytes }: OutgoingFile) {
  downloadUrl(URL.createObjectURL(new Blob([new Uint8Array(bytes)])), name);
}

export const browserFiles: FileExchange = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file
      ? { byteCount: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) }
      : null;
  },
  takeSharedFile: () => null,
  async saveFiles(files) {
    files.forEach(downloadFile);
    return 'saved';
  },
  shareFile: async (file) => downloadFile(file),
};

export function createBrowserImages(isPermissionDenied: boolean): ImageExport {
  return {
    captureView: (view) => captureRef(view, { format: 'png', result: 'data-uri' }),
    async saveToPhotos(uri) {
      if (isPermissionDenied) return 'denied';
      downloadUrl(uri, 'weibian-card.png');
      return 'saved';
    },
    shareImage: async (uri) => downloadUrl(uri, 'weibian-card.png'),
  };
}
