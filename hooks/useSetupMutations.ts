import { useMutation } from '@tanstack/react-query';
import { useAdapters } from '../contexts/AdaptersContext';
import { useServices } from '../contexts/ServicesContext';
import { readData, type ApiClient } from '../services/api/client';
import { getErrorCode } from '../services/api/errors';
import type { Household } from '../services/api/types';

function useMembershipMutation(sendRequest: (api: ApiClient, text: string) => Promise<{ data?: Household }>) {
  const { api, sessionStore, fetchUser } = useServices();
  return useMutation({
    async mutationFn(text: string) {
      try {
        return (await readData(sendRequest(api, text))).id;
      } catch (error) {
        // The response to an earlier attempt was lost, or the user joined on another device.
        if (getErrorCode(error) === 'already_in_household') return (await fetchUser()).householdId;
        throw error;
      }
    },
    onSuccess: (householdId) => sessionStore.getState().updateUser({ householdId }),
  });
}

export function useCreateHouseholdMutation() {
  const { system } = useAdapters();
  return useMembershipMutation((api, name) =>
    api.POST('/households', { body: { name, timeZone: system.getTimeZone() } }),
  );
}

export function useJoinHouseholdMutation() {
  return useMembershipMutation((api, code) => api.POST('/households/join', { body: { code } }));
}
