import { useMutation } from '@tanstack/react-query';
import type { LocalFile } from '../adapters/files';
import { useAdapters } from '../contexts/AdaptersContext';
import { useServices } from '../contexts/ServicesContext';
import { createTimedFetch, readData } from '../services/api/client';

const READ_TIMEOUT_MS = 90_000;

/** Resolves to the text of a photographed page, empty if none was recognized. The caller removes `file`. */
export function useCookbookPageReader() {
  const { api } = useServices();
  const { files } = useAdapters();

  return useMutation({
    async mutationFn(file: LocalFile) {
      const body = await files.createUploadBody('image', file);
      const { text } = await readData(
        api.POST('/cookbook-pages/read', {
          body: { image: file.name },
          bodySerializer: () => body,
          fetch: createTimedFetch(READ_TIMEOUT_MS),
        }),
      );
      return text;
    },
  });
}
