/** A file on the device: a capture, a picked photo or document, or a download. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  /** null if the platform does not report it. */
  byteCount: number | null;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  onProgress?(downloadedBytes: number): void;
}

export interface FilesAdapter {
  /** Opens the system's document picker. Resolves to null if the user cancels. */
  pickDocument(): Promise<LocalFile | null>;
  /** Returns a multipart body that holds `file` under `fieldName`. */
  createUploadBody(fieldName: string, file: LocalFile): Promise<FormData>;
  /** Downloads `url` into the cache directory. Rejects on a status other than 200. */
  download(request: DownloadRequest): Promise<LocalFile>;
  /** Deletes a file that the app created. Never rejects: the system purges what is left in the cache directory. */
  remove(file: LocalFile): Promise<void>;
}
