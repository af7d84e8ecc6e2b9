import type { LocalFile } from '../adapters/files';
import { useAdapters } from '../contexts/AdaptersContext';
import { useServices } from '../contexts/ServicesContext';
import { LIMITS } from '../domain';
import { readData } from '../services/api/client';
import { ApiError } from '../services/api/errors';
import type { ReceiptLine } from '../services/api/types';
import { createUploadOptions } from '../services/api/uploads';
import { usePhotoUpload } from './usePhotoUpload';

/** The upload, plus the API's own 60 s limit for recognition. */
const READ_TIMEOUT_MS = 90_000;

/** Reads the photo of a receipt, and calls `onRead` if it has lines. Unmounting cancels the request. */
export function useReceiptReader(onRead: (lines: ReceiptLine[]) => void) {
  const { api } = useServices();
  const { files } = useAdapters();

  async function readLines(file: LocalFile, signal: AbortSignal): Promise<ReceiptLine[]> {
    if ((file.byteCount ?? 0) > LIMITS.imageBytes) {
      throw new ApiError(413, 'image_too_large', `The image exceeds ${LIMITS.imageBytes} bytes.`);
    }
    const uploadOptions = await createUploadOptions(files, 'image', file, READ_TIMEOUT_MS);
    if (signal.aborted) return [];
    const { lines } = await readData(api.POST('/receipts/parse', { ...uploadOptions, signal }));
    return lines;
  }

  const upload = usePhotoUpload(readLines, (lines) => {
    if (lines.length > 0) onRead(lines);
  });
  return { ...upload, hasFailed: upload.error !== null || upload.result?.length === 0 };
}
