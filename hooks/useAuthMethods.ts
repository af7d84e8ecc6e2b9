import { useQuery } from '@tanstack/react-query';
import { useAdapters } from '../contexts/AdaptersContext';
import { useServices } from '../contexts/ServicesContext';
import { readData } from '../services/api/client';
import type { ResponseBody } from '../services/api/types';
import { queryKeys } from '../services/queryKeys';
import { readStoredValue, writeStoredValue } from '../services/storage';

type AuthMethods = ResponseBody<'/auth/methods', 'get'>;

const STORAGE_KEY = 'auth-methods';
const NO_METHODS: AuthMethods = { phone: false, passwordReset: false };
const RETRY_INTERVAL_MS = 5000;

/** Returns the optional sign-in methods that the server offers, or its last answer while it is unreachable. */
export function useAuthMethods(): AuthMethods {
  const { storage } = useAdapters();
  const { api } = useServices();
  const { data } = useQuery({
    queryKey: queryKeys.authMethods,
    async queryFn() {
      const methods = await readData(api.GET('/auth/methods'));
      writeStoredValue(storage, STORAGE_KEY, methods);
      return methods;
    },
    initialData: () => readStoredValue<AuthMethods>(storage, STORAGE_KEY) ?? NO_METHODS,
    initialDataUpdatedAt: 0,
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : false),
  });
  return data;
}
