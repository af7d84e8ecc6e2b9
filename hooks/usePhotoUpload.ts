import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { LocalFile } from '../adapters/files';
import { useAdapters } from '../contexts/AdaptersContext';
import { getErrorCode, isTransientError } from '../services/api/errors';

/** Resolves to a temporary file, or to null if the user cancels. */
type PhotoSource = () => Promise<LocalFile | null>;

/** `signal` aborts when the upload is reset or its screen unmounts. */
type PhotoUploader<Result> = (photo: LocalFile, signal: AbortSignal) => Promise<Result>;

interface Attempt {
  getPhoto: PhotoSource;
  signal: AbortSignal;
}

/** True if the same photo may succeed later. One that exceeded the reader's time limit would exceed it again. */
export function isRetryableUploadError(error: unknown): boolean {
  return isTransientError(error) && getErrorCode(error) !== 'reader_timeout';
}

/**
 * Uploads a photo and then deletes it. After a retryable failure the photo is kept for `retryUpload`, until the
 * next reset or upload, or until the screen unmounts.
 */
export function usePhotoUpload<Result>(upload: PhotoUploader<Result>, onUploaded?: (result: Result) => void) {
  const { files } = useAdapters();
  const [photo, setPhoto] = useState<LocalFile | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  const keptPhotoRef = useRef<LocalFile | null>(null);
  const isMountedRef = useRef(true);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      controllerRef.current?.abort();
    };
  }, []);

  const mutation = useMutation({
    async mutationFn({ getPhoto, signal }: Attempt) {
      const file = await getPhoto();
      if (!file) return null;
      if (!signal.aborted) setPhoto(file);
      try {
        const result = await upload(file, signal);
        await files.remove(file);
        return result;
      } catch (error) {
        if (isRetryableUploadError(error) && !signal.aborted) keptPhotoRef.current = file;
        else await files.remove(file);
        throw error;
      }
    },
  });

  function takeKeptPhoto(): LocalFile | null {
    const keptPhoto = keptPhotoRef.current;
    keptPhotoRef.current = null;
    return keptPhoto;
  }

  function removeKeptPhoto() {
    const keptPhoto = takeKeptPhoto();
    if (keptPhoto) void files.remove(keptPhoto);
  }

  function startAttempt(getPhoto: PhotoSource) {
    const controller = new AbortController();
    controller.signal.addEventListener('abort', removeKeptPhoto);
    controllerRef.current = controller;
    // A system picker can return its photo after the screen has unmounted.
    if (!isMountedRef.current) controller.abort();
    mutation.mutate(
      { getPhoto, signal: controller.signal },
      {
        onSuccess(result) {
          if (result !== null) onUploaded?.(result);
        },
      },
    );
  }

  function resetUpload() {
    controllerRef.current?.abort();
    setPhoto(null);
    mutation.reset();
  }

  function startUpload(getPhoto: PhotoSource) {
    resetUpload();
    startAttempt(getPhoto);
  }

  function retryUpload() {
    const keptPhoto = takeKeptPhoto();
    if (keptPhoto) startAttempt(async () => keptPhoto);
  }

  return {
    startUpload,
    retryUpload,
    resetUpload,
    /** null until the photo has been taken or picked. */
    photo,
    result: mutation.data ?? null,
    error: mutation.error,
    isPending: mutation.isPending,
    canRetry: photo !== null && mutation.isError && isRetryableUploadError(mutation.error),
  };
}
