import { useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { readData } from '../services/api/client';
import type { ResponseBody } from '../services/api/types';
import { queryKeys } from '../services/queryKeys';

export type RecipeImport = ResponseBody<'/recipe-imports', 'post'>;
export type ImportResult = RecipeImport['results'][number];

const POLL_INTERVAL_MS = 700;

/** The household's latest import, or null. It is polled while it runs. */
export function useLatestImportQuery() {
  const { api } = useServices();

  return useQuery({
    queryKey: queryKeys.latestImport,
    queryFn: async (): Promise<RecipeImport | null> =>
      (await readData(api.GET('/recipe-imports/latest'))).recipeImport,
    refetchInterval: ({ state }) => state.data?.status === 'running' && POLL_INTERVAL_MS,
  });
}
