import { useMutation } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { readData } from '../services/api/client';
import { showToast } from '../stores/toastStore';
import type { SyncSuspension } from './useSyncSuspension';

export function useRenameUserMutation() {
  const { api, sessionStore } = useServices();
  return useMutation({
    mutationFn: (displayName: string) => readData(api.PATCH('/me', { body: { displayName } })),
    onSuccess: ({ displayName }) => sessionStore.getState().updateUser({ displayName }),
  });
}

/** Returns a function that signs out at once, offline too, and ends the server's session once it is reachable. */
export function useSignOut(): () => void {
  const { sessionRevoker, sessionStore } = useServices();
  return () => {
    const { token, signOut } = sessionStore.getState();
    void signOut();
    if (token) void sessionRevoker.revoke(token);
  };
}

/** An owner must pass the household's name as `confirmation`; the household is then deleted too. */
export function useDeleteAccountMutation(syncSuspension?: SyncSuspension) {
  const { api, sessionStore } = useServices();
  return useMutation({
    ...syncSuspension,
    mutationFn: (body: { confirmation?: string }) => api.DELETE('/me', { body }),
    async onSuccess() {
      await sessionStore.getState().signOut();
      showToast({ message: 'Your account was deleted' });
    },
  });
}
