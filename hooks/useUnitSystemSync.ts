import { useStore } from 'zustand';
import { useHouseholdServices } from '../contexts/HouseholdContext';
import { useServices } from '../contexts/ServicesContext';
import { useSendWhenOnline } from './useSendWhenOnline';

/** Sends `unsentUnitSystem` to the server. */
export function useUnitSystemSync(): void {
  const { api, sessionStore } = useServices();
  const { profileStore } = useHouseholdServices();

  useSendWhenOnline({
    unsentValue: useStore(profileStore, (state) => state.unsentUnitSystem),
    async sendValue(unitSystem) {
      await api.PATCH('/me', { body: { unitSystem } });
      sessionStore.getState().updateUser({ unitSystem });
    },
    onSettled(unitSystem) {
      if (profileStore.getState().unsentUnitSystem === unitSystem)
        profileStore.setState({ unsentUnitSystem: null });
    },
  });
}
