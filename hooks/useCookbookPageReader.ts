import { useMutation } from '@tanstack/react-query';
import type { LocalFile } from '../adapters/files';
import { useAdapters } from '../contexts/AdaptersContext';
import { useServices } from '../contexts/ServicesContext';
import { readData } from '../services/api/client';
import { createUploadOptions } from '../services/api/uploads';

const READ_TIMEOUT_MS = 90_000;

/** Resolves to the text of a photographed page, empty if none was recognized. The caller removes `file`. */
export function useCookbookPageReader() {
  const { api } = useServices();
  const { files } = useAdapters();

  return useMutation({
    async mutationFn(file: LocalFile) {
      const uploadOptions = await createUploadOptions(files, 'image', file, READ_TIMEOUT_MS);
      const { text } = await readData(api.POST('/cookbook-pages/read', uploadOptions));
      return text;
    },
  });
}
