import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { createTimedFetch, readData } from '../services/api/client';
import type { RequestBody, ResponseBody } from '../services/api/types';
import { queryKeys } from '../services/queryKeys';

export type Appliances = ResponseBody<'/appliances', 'get'>;
export type Appliance = Appliances['items'][number];
export type ApplianceCommand = ResponseBody<'/appliance-commands', 'post'>;

const POLL_INTERVAL_MS = 10_000;
const STARTING_POLL_INTERVAL_MS = 1500;
/** Longer than the server's own timeouts for Home Assistant, so that its answer arrives. */
const SEND_TIMEOUT_MS = 45_000;

// Both queries poll only while their screen is focused and the app is in the foreground. A blurred screen is
// frozen and may not render `subscribed: false`, so the interval also asks the navigator.

export function useAppliancesQuery() {
  const { api } = useServices();
  const navigation = useNavigation();
  return useQuery({
    queryKey: queryKeys.appliances,
    queryFn: ({ signal }) => readData(api.GET('/appliances', { signal })),
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) => {
      const link = state.data?.link;
      return navigation.isFocused() && link !== null && link?.status !== 'expired' && POLL_INTERVAL_MS;
    },
  });
}

/** The current command of each of the recipe's steps, whoever in the household sent it. */
export function useApplianceCommandsQuery(recipeId: string) {
  const { api } = useServices();
  const navigation = useNavigation();
  return useQuery({
    queryKey: queryKeys.applianceCommands(recipeId),
    queryFn: async ({ signal }) =>
      (await readData(api.GET('/appliance-commands', { params: { query: { recipeId } }, signal }))).items,
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) => {
      const isStarting = state.data?.some(
        (command) => command.state === 'pending' || command.state === 'sent',
      );
      return navigation.isFocused() && (isStarting ? STARTING_POLL_INTERVAL_MS : POLL_INTERVAL_MS);
    },
  });
}

export function useSendCommandMutation(recipeId: string, stepIndex: number) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const commandsKey = queryKeys.applianceCommands(recipeId);
  return useMutation({
    mutationKey: queryKeys.sendApplianceCommand(recipeId, stepIndex),
    mutationFn: (body: RequestBody<'/appliance-commands', 'post'>) =>
      readData(api.POST('/appliance-commands', { body, fetch: createTimedFetch(SEND_TIMEOUT_MS) })),
    onSuccess: (command) =>
      queryClient.setQueryData<ApplianceCommand[]>(commandsKey, (commands = []) => [
        ...commands.filter((other) => other.stepIndex !== stepIndex),
        command,
      ]),
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: commandsKey });
      void queryClient.invalidateQueries({ queryKey: queryKeys.appliances });
    },
  });
}

export function useLinkAppliancesMutation() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: RequestBody<'/appliance-link', 'put'>) =>
      readData(api.PUT('/appliance-link', { body })),
    onSuccess: (appliances) => queryClient.setQueryData(queryKeys.appliances, appliances),
    // The variables hold the token.
    gcTime: 0,
  });
}

export function useUnlinkAppliancesMutation() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.DELETE('/appliance-link'),
    async onSuccess() {
      await queryClient.cancelQueries({ queryKey: queryKeys.appliances });
      queryClient.setQueryData<Appliances>(
        queryKeys.appliances,
        (appliances) => appliances && { ...appliances, link: null, items: [] },
      );
    },
  });
}
