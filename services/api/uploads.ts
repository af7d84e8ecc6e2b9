import type { FilesAdapter, LocalFile } from '../../adapters/files';
import { createTimedFetch } from './client';

/** Returns the request options that send `file` as the multipart field `fieldName`. */
export async function createUploadOptions<FieldName extends string>(
  files: FilesAdapter,
  fieldName: FieldName,
  file: LocalFile,
  timeoutMs: number,
) {
  const formData = await files.createUploadBody(fieldName, file);
  return {
    // The generated types describe a file as a string. Only the serializer's result is sent.
    body: { [fieldName]: file.name } as Record<FieldName, string>,
    bodySerializer: () => formData,
    fetch: createTimedFetch(timeoutMs),
  };
}
