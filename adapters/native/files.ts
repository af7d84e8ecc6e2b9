import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { Dirs, FileSystem } from 'react-native-file-access';
import type { FilesAdapter, LocalFile } from '../files';
import { toFilePath, toFileUri } from './localFiles';

const DEFAULT_MIME_TYPE = 'application/octet-stream';

/** Returns a copy in the cache directory, so that `remove` never deletes the user's original. */
async function copyPickedDocument(): Promise<LocalFile> {
  const [document] = await pick();
  const name = document.name ?? 'document';
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: name }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`Copying ${name} failed: ${copy.copyError}`);
  return { uri: copy.localUri, name, mimeType: document.type ?? DEFAULT_MIME_TYPE, byteCount: document.size };
}

async function removePath(path: string) {
  if (await FileSystem.exists(path)) await FileSystem.unlink(path);
}

export const nativeFiles: FilesAdapter = {
  async pickDocument() {
    try {
      return await copyPickedDocument();
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },

  async createUploadBody(fieldName, file) {
    const body = new FormData();
    // React Native streams a part that has a `uri` from disk.
    body.append(fieldName, { uri: file.uri, name: file.name, type: file.mimeType });
    return body;
  },

  async download({ url, headers, fileName, onProgress }) {
    const path = `${Dirs.CacheDir}/${fileName}`;
    const response = await FileSystem.fetch(url, { headers, path }, onProgress).catch(
      async (error: unknown) => {
        await removePath(path);
        throw error;
      },
    );
    if (response.status !== 200) {
      await removePath(path);
      throw new Error(`GET ${url} returned status ${response.status}.`);
    }
    const { size } = await FileSystem.stat(path);
    const mimeType = response.getHeader('content-type')?.split(';')[0] ?? DEFAULT_MIME_TYPE;
    return { uri: toFileUri(path), name: fileName, mimeType, byteCount: size };
  },

  remove: (file) => removePath(toFilePath(file.uri)).catch(() => {}),
};
