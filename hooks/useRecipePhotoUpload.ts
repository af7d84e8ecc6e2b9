import { useMutation } from '@tanstack/react-query';
import type { LocalFile } from '../adapters/files';
import { useAdapters } from '../contexts/AdaptersContext';
import { useHouseholdServices } from '../contexts/HouseholdContext';
import { useServices } from '../contexts/ServicesContext';
import { readData } from '../services/api/client';
import { createUploadOptions } from '../services/api/uploads';
import { waitUntilSynced } from '../services/sync/waitUntilSynced';

const UPLOAD_TIMEOUT_MS = 60_000;

/** Sets the household's photo of a recipe. It needs a connection, and the caller removes `file`. */
export function useRecipePhotoUpload() {
  const { api } = useServices();
  const { files } = useAdapters();
  const { kitchenStore } = useHouseholdServices();

  return useMutation({
    async mutationFn({ recipeId, file }: { recipeId: string; file: LocalFile }) {
      // A recipe that was created a moment ago must reach the server before its photo.
      await waitUntilSynced(kitchenStore);
      const uploadOptions = await createUploadOptions(files, 'image', file, UPLOAD_TIMEOUT_MS);
      return readData(
        api.PUT('/recipes/{recipeId}/photo', { params: { path: { recipeId } }, ...uploadOptions }),
      );
    },
  });
}
