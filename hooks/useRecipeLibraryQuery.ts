import { useQuery } from '@tanstack/react-query';
import { useAdapters } from '../contexts/AdaptersContext';
import { useServices } from '../contexts/ServicesContext';
import { queryKeys } from '../services/queryKeys';
import { loadRecipeLibrary, refreshRecipeLibrary } from '../services/recipeLibrary';

const STALE_TIME_MS = 3_600_000;

/** The library opens from storage, offline too, and is revalidated in the background. */
export function useRecipeLibraryQuery() {
  const { storage } = useAdapters();
  const { api } = useServices();

  return useQuery({
    queryKey: queryKeys.recipeLibrary,
    queryFn: ({ client, queryKey }) => refreshRecipeLibrary(api, storage, client.getQueryData(queryKey)),
    initialData: () => loadRecipeLibrary(storage),
    initialDataUpdatedAt: 0,
    staleTime: STALE_TIME_MS,
    gcTime: Infinity,
    structuralSharing: false,
  });
}
