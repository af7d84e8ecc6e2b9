import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { StorageAdapter } from '../adapters/storage';
import { useAdapters } from '../contexts/AdaptersContext';
import { useServices } from '../contexts/ServicesContext';
import type { AppServices } from '../services/appServices';
import { queryKeys } from '../services/queryKeys';
import { loadRecipeLibrary, refreshRecipeLibrary } from '../services/recipeLibrary';
import { useKitchenStore } from './useKitchenStore';

const STALE_TIME_MS = 3_600_000;

function createLibraryQueryOptions(api: AppServices['api'], storage: StorageAdapter) {
  return queryOptions({
    queryKey: queryKeys.recipeLibrary,
    queryFn: ({ client, queryKey }) => refreshRecipeLibrary(api, storage, client.getQueryData(queryKey)),
    initialData: () => loadRecipeLibrary(storage),
    initialDataUpdatedAt: 0,
    staleTime: STALE_TIME_MS,
    gcTime: Infinity,
    structuralSharing: false,
  });
}

/** The library opens from storage, offline too, and is revalidated in the background. */
export function useRecipeLibraryQuery() {
  const { storage } = useAdapters();
  const { api } = useServices();
  return useQuery(createLibraryQueryOptions(api, storage));
}

/** Downloads the library before any screen needs it, so that it is there when the device goes offline. */
export function useRecipeLibraryPrefetch(): void {
  const { storage } = useAdapters();
  const { api, queryClient } = useServices();
  const isOnline = useKitchenStore((state) => state.isOnline);

  useEffect(() => {
    if (isOnline) void queryClient.prefetchQuery(createLibraryQueryOptions(api, storage));
  }, [api, storage, queryClient, isOnline]);
}
