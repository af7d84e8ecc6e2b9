import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAdapters } from '../contexts/AdaptersContext';
import { queryKeys } from '../services/queryKeys';

/** `permission` is undefined until it is first read. It is read again on mount and whenever the app resumes. */
export function useNotificationPermission() {
  const { notifications } = useAdapters();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.notificationPermission;

  const { data: permission } = useQuery({ queryKey, queryFn: () => notifications.getPermission() });
  const { mutateAsync: requestPermission } = useMutation({
    // A prompt that fails to open leaves the permission undecided.
    mutationFn: () => notifications.requestPermission().catch(() => 'undetermined' as const),
    onSettled: () => queryClient.invalidateQueries({ queryKey }),
  });
  return { permission, requestPermission };
}
