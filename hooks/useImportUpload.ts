import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import type { LocalFile } from '../adapters/files';
import { useAdapters } from '../contexts/AdaptersContext';
import { useServices } from '../contexts/ServicesContext';
import { LIMITS } from '../domain';
import { readData } from '../services/api/client';
import { ApiError } from '../services/api/errors';
import { createUploadOptions } from '../services/api/uploads';
import { queryKeys } from '../services/queryKeys';

const UPLOAD_TIMEOUT_MS = 360_000;

/** Uploads a picked file, which starts its import, and then removes the picker's copy of it. */
export function useImportUpload() {
  const { api } = useServices();
  const { files } = useAdapters();
  const queryClient = useQueryClient();
  const controllerRef = useRef<AbortController>(null);

  const upload = useMutation({
    async mutationFn(file: LocalFile) {
      if ((file.byteCount ?? 0) > LIMITS.importUnpackedBytes) {
        throw new ApiError(413, 'import_too_large', `byteCount exceeds ${LIMITS.importUnpackedBytes}`);
      }
      const controller = new AbortController();
      controllerRef.current = controller;
      const uploadOptions = await createUploadOptions(files, 'file', file, UPLOAD_TIMEOUT_MS);
      return readData(api.POST('/recipe-imports', { ...uploadOptions, signal: controller.signal }));
    },
    async onSuccess(recipeImport) {
      // A slow response about the previous import must not replace this one.
      await queryClient.cancelQueries({ queryKey: queryKeys.latestImport });
      queryClient.setQueryData(queryKeys.latestImport, recipeImport);
    },
    // An import may be running although this request failed: its response was lost, or another member started one.
    onError: () => void queryClient.invalidateQueries({ queryKey: queryKeys.latestImport }),
    onSettled: (_recipeImport, _error, file) => void files.remove(file),
  });

  function cancel() {
    upload.reset();
    controllerRef.current?.abort();
  }

  return { ...upload, cancel };
}
