import { useMutation } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import type { Household } from '../services/api/types';
import { showToast } from '../stores/toastStore';
import { useSyncSuspension } from './useSyncSuspension';

// None of these stores its response: the sync loop delivers the changed household in revision order.

export function useRenameHouseholdMutation() {
  const { api } = useServices();
  return useMutation({ mutationFn: (name: string) => api.PATCH('/household', { body: { name } }) });
}

export function useRegenerateInviteMutation() {
  const { api } = useServices();
  return useMutation({ mutationFn: () => api.POST('/household/invite') });
}

export function useRemoveMemberMutation() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (userId: string) =>
      api.DELETE('/household/members/{userId}', { params: { path: { userId } } }),
  });
}

export function useTransferOwnershipMutation() {
  const { api } = useServices();
  return useMutation({ mutationFn: (userId: string) => api.PUT('/household/owner', { body: { userId } }) });
}

export function useLeaveHouseholdMutation({ name }: Household) {
  const { api } = useServices();
  return useExitMutation(() => api.POST('/household/leave'), `You left ${name}`);
}

export function useDeleteHouseholdMutation({ name }: Household) {
  const { api } = useServices();
  return useExitMutation(
    () => api.DELETE('/household', { body: { confirmation: name } }),
    `${name} was deleted`,
  );
}

function useExitMutation(sendRequest: () => Promise<unknown>, successMessage: string) {
  const { sessionStore } = useServices();
  return useMutation({
    ...useSyncSuspension(),
    mutationFn: sendRequest,
    onSuccess() {
      sessionStore.getState().updateUser({ householdId: null });
      showToast({ message: successMessage });
    },
  });
}
