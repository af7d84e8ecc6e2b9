import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useHouseholdServices } from '../contexts/HouseholdContext';
import { useServices } from '../contexts/ServicesContext';
import type { UnitSystem } from '../domain';
import { useKitchenStore } from './useKitchenStore';

const RETRY_DELAY_MS = 5000;

/** Sends `unsentUnitSystem` while the device is online, one request at a time, until the server has it. */
export function useUnitSystemSync(): void {
  const { api, sessionStore } = useServices();
  const { profileStore } = useHouseholdServices();
  const unsentUnitSystem = useStore(profileStore, (state) => state.unsentUnitSystem);
  const isOnline = useKitchenStore((state) => state.isOnline);

  const { mutate, isPending, isError } = useMutation({
    mutationFn: (unitSystem: UnitSystem) => api.PATCH('/me', { body: { unitSystem } }),
    onSuccess(_response, unitSystem) {
      sessionStore.getState().updateUser({ unitSystem });
      if (profileStore.getState().unsentUnitSystem === unitSystem)
        profileStore.setState({ unsentUnitSystem: null });
    },
  });

  useEffect(() => {
    if (!unsentUnitSystem || !isOnline || isPending) return;
    const timeoutId = setTimeout(() => mutate(unsentUnitSystem), isError ? RETRY_DELAY_MS : 0);
    return () => clearTimeout(timeoutId);
  }, [unsentUnitSystem, isOnline, isPending, isError, mutate]);
}
