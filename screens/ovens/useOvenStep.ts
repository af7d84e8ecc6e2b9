import { useMutationState, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { findSendBlocker, fitSettingToOven, type ApplianceStep } from '../../domain';
import {
  useApplianceCommandsQuery,
  useSendCommandMutation,
  type Appliance,
  type ApplianceCommand,
} from '../../hooks/useAppliances';
import { getErrorCode, isTransientError } from '../../services/api/errors';
import { queryKeys } from '../../services/queryKeys';

export interface OvenFailure {
  code: string | null;
  detail: string | null;
}

/** Without an explicit refusal, the server may have started the oven. */
function isOutcomeUnknown(error: Error): boolean {
  return isTransientError(error) && getErrorCode(error) !== 'rate_limited';
}

function getFailure(requestError: Error | null, command: ApplianceCommand | undefined): OvenFailure | null {
  if (requestError) {
    return {
      code: isOutcomeUnknown(requestError) ? 'outcome_unknown' : getErrorCode(requestError),
      detail: null,
    };
  }
  return command?.state === 'failed' ? { code: command.error, detail: command.errorDetail } : null;
}

/**
 * Returns the step's last request, read from the mutation cache, which outlives the step's card. The server's
 * `command` supersedes the error of a request with the same id, whose response was lost.
 */
function useLastRequest(recipeId: string, stepIndex: number, command: ApplianceCommand | undefined) {
  const mutationCache = useQueryClient().getMutationCache();
  const request = useMutationState({
    filters: { mutationKey: queryKeys.sendApplianceCommand(recipeId, stepIndex) },
    select: ({ state }) => ({
      commandId: (state.variables as { id: string } | undefined)?.id,
      isPending: state.status === 'pending',
      error: state.error,
    }),
  }).at(-1);
  const isErrorSuperseded = Boolean(request?.error) && request?.commandId === command?.id;

  // The server stops listing a finished command, after which a cached error would apply again.
  useEffect(() => {
    if (!isErrorSuperseded) return;
    const mutationKey = queryKeys.sendApplianceCommand(recipeId, stepIndex);
    for (const mutation of mutationCache.findAll({ mutationKey, status: 'error' }))
      mutationCache.remove(mutation);
  }, [isErrorSuperseded, mutationCache, recipeId, stepIndex]);

  return isErrorSuperseded ? undefined : request;
}

export function useOvenStep(recipeId: string, step: ApplianceStep, ovens: [Appliance, ...Appliance[]]) {
  const { stepIndex } = step;
  const [chosenOvenId, chooseOven] = useState<string | null>(null);
  const [nextCommandId, setNextCommandId] = useState(() => createUuid());
  const sendMutation = useSendCommandMutation(recipeId, stepIndex);
  const command = useApplianceCommandsQuery(recipeId).data?.find((item) => item.stepIndex === stepIndex);
  const lastRequest = useLastRequest(recipeId, stepIndex, command);

  const activeCommand = command?.state === 'failed' ? undefined : command;
  const isSending = lastRequest?.isPending ?? false;
  const requestError = lastRequest?.error ?? null;
  const oven =
    ovens.find(({ id }) => id === (activeCommand?.applianceId ?? chosenOvenId)) ??
    ovens.find((candidate) => findSendBlocker(step, candidate) === null) ??
    ovens.find(({ online }) => online) ??
    ovens[0];
  const setting = activeCommand?.payload ?? fitSettingToOven(step, oven);

  /** A double tap, and a second attempt after an unknown outcome, repeat the id, so the oven starts once. */
  function sendSetting() {
    const unresolvedId = requestError && isOutcomeUnknown(requestError) ? lastRequest?.commandId : undefined;
    sendMutation.mutate(
      {
        id: unresolvedId ?? nextCommandId,
        applianceId: oven.id,
        recipeId,
        stepIndex,
        expectedSetting: setting,
      },
      { onSettled: () => setNextCommandId(createUuid()) },
    );
  }

  return {
    oven,
    setting,
    blocker: findSendBlocker(step, oven),
    activeState: activeCommand?.state ?? (isSending ? 'pending' : null),
    failure: activeCommand || isSending ? null : getFailure(requestError, command),
    chooseOven,
    sendSetting,
  };
}
