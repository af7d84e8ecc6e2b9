import type { FilesAdapter, LocalFile } from '../../adapters/files';
import type { ImagePickerAdapter } from '../../adapters/imagePicker';
import type { FakeDeviceRecord } from './fakeDevice';

export function createLocalFile(blob: Blob, name: string): LocalFile {
  return { uri: URL.createObjectURL(blob), name, mimeType: blob.type, byteCount: blob.size };
}

/** Opens the browser's file chooser. Resolves to null if the user cancels. */
export function pickBrowserFile(accept: string): Promise<LocalFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? createLocalFile(file, file.name) : null);
    });
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export const fakeImagePicker: ImagePickerAdapter = {
  pickFromLibrary: () => pickBrowserFile('image/*'),
  takePhoto: () => pickBrowserFile('image/*'),
};

export function createFakeFiles(record: FakeDeviceRecord): FilesAdapter {
  return {
    pickDocument: () => pickBrowserFile(''),

    async createUploadBody(fieldName, file) {
      const response = await fetch(file.uri);
      const body = new FormData();
      body.append(fieldName, await response.blob(), file.name);
      return body;
    },

    async download({ url, headers, fileName }) {
      const response = await fetch(url, { headers });
      if (response.status !== 200) throw new Error(`GET ${url} returned status ${response.status}.`);
      return createLocalFile(await response.blob(), fileName);
    },

    async remove(file) {
      URL.revokeObjectURL(file.uri);
      record.removedFiles.push(file);
    },
  };
}
