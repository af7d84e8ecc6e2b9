import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { readData } from '../services/api/client';
import type { RequestBody, ResponseBody } from '../services/api/types';
import { queryKeys } from '../services/queryKeys';

export type VoiceLink = ResponseBody<'/voice-links', 'get'>['items'][number];
export type VoicePlatform = VoiceLink['platform'];
export type LinkCodePlatform = RequestBody<'/voice-links/codes', 'post'>['platform'];

const POLL_INTERVAL_MS = 2000;

/** Polls while `isPolling`, since linking and the first command both happen outside the app. */
export function useVoiceLinksQuery(isPolling: boolean) {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.voiceLinks,
    queryFn: async () => (await readData(api.GET('/voice-links'))).items,
    refetchInterval: isPolling && POLL_INTERVAL_MS,
  });
}

export function useLinkCodeMutation() {
  const { api } = useServices();
  return useMutation({
    async mutationFn(platform: LinkCodePlatform) {
      // The expiry is counted on the device's clock, which may differ from the server's.
      const requestedAt = Date.now();
      const { code, expiresInSeconds } = await readData(
        api.POST('/voice-links/codes', { body: { platform } }),
      );
      return { code, expiresAt: requestedAt + expiresInSeconds * 1000 };
    },
  });
}

/** Its data is the new token, which the server never returns again. */
export function useSiriTokenMutation() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => (await readData(api.POST('/voice-links', { body: { platform: 'siri' } }))).token,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.voiceLinks }),
  });
}

export function useUnlinkVoiceMutation() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (platform: VoicePlatform) =>
      api.DELETE('/voice-links/{platform}', { params: { path: { platform } } }),
    onSuccess: (_response, platform) =>
      queryClient.setQueryData<VoiceLink[]>(queryKeys.voiceLinks, (links) =>
        links?.map((link) =>
          link.platform === platform ? { ...link, linkedAt: null, lastUsedAt: null } : link,
        ),
      ),
  });
}
