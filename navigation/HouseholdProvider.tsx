import { useState, type ReactNode } from 'react';
import { useAdapters } from '../contexts/AdaptersContext';
import { HouseholdContext } from '../contexts/HouseholdContext';
import { useServices } from '../contexts/ServicesContext';
import { useSyncLifecycle } from '../hooks/useSyncLifecycle';
import { createHouseholdServices } from '../services/householdServices';

interface HouseholdProviderProps {
  userId: string;
  householdId: string;
  children: ReactNode;
}

/** Provides one household's stores and keeps them in sync. Remount it for another user or household. */
export function HouseholdProvider({ userId, householdId, children }: HouseholdProviderProps) {
  const { storage } = useAdapters();
  const appServices = useServices();
  const [services] = useState(() => createHouseholdServices(appServices, storage, { userId, householdId }));
  useSyncLifecycle(services.syncLoop);

  return <HouseholdContext.Provider value={services}>{children}</HouseholdContext.Provider>;
}
