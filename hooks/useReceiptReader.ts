import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { LocalFile } from '../adapters/files';
import { useAdapters } from '../contexts/AdaptersContext';
import { useServices } from '../contexts/ServicesContext';
import { LIMITS } from '../domain';
import { readData } from '../services/api/client';
import { ApiError } from '../services/api/errors';
import type { ReceiptLine } from '../services/api/types';
import { createUploadOptions } from '../services/api/uploads';

/** The upload, plus the API's own 60 s limit for recognition. */
const READ_TIMEOUT_MS = 90_000;

/** Resolves to null if the user cancels. */
type PhotoSource = () => Promise<LocalFile | null>;

/** Takes a photo, sends it to the API and deletes it, whatever the outcome. Unmounting cancels the request. */
export function useReceiptReader(onRead: (lines: ReceiptLine[]) => void) {
  const { api } = useServices();
  const { files } = useAdapters();
  const [photo, setPhoto] = useState<LocalFile | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function uploadPhoto(file: LocalFile, signal: AbortSignal): Promise<ReceiptLine[] | null> {
    if ((file.byteCount ?? 0) > LIMITS.imageBytes) {
      throw new ApiError(413, 'image_too_large', `The image exceeds ${LIMITS.imageBytes} bytes.`);
    }
    const uploadOptions = await createUploadOptions(files, 'image', file, READ_TIMEOUT_MS);
    if (signal.aborted) return null;
    const { lines } = await readData(api.POST('/receipts/parse', { ...uploadOptions, signal }));
    return lines;
  }

  const mutation = useMutation({
    async mutationFn({ getPhoto, signal }: { getPhoto: PhotoSource; signal: AbortSignal }) {
      const file = await getPhoto();
      if (!file) return null;
      setPhoto(file);
      try {
        return await uploadPhoto(file, signal);
      } finally {
        await files.remove(file);
      }
    },
  });

  function resetReader() {
    controllerRef.current?.abort();
    setPhoto(null);
    mutation.reset();
  }

  function readReceipt(getPhoto: PhotoSource) {
    resetReader();
    controllerRef.current = new AbortController();
    mutation.mutate(
      { getPhoto, signal: controllerRef.current.signal },
      {
        onSuccess(lines) {
          if (lines?.length) onRead(lines);
        },
      },
    );
  }

  return {
    readReceipt,
    resetReader,
    /** null until the photo has been taken or picked. */
    photo,
    isPending: mutation.isPending,
    hasFailed: mutation.isError || mutation.data?.length === 0,
    error: mutation.error,
  };
}
