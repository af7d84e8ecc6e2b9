import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ErrorState, useBottomInset } from '../../components';
import { useHousehold } from '../../hooks/useHousehold';
import { useKitchenStatus } from '../../hooks/useKitchenStatus';
import type { Household } from '../../services/api/types';

interface HouseholdLoaderProps {
  skeleton: ReactNode;
  children(household: Household): ReactNode;
}

/** Scrolls the content that `children` renders for the household; before the first sync, `skeleton` or an error. */
export function HouseholdLoader({ skeleton, children }: HouseholdLoaderProps) {
  const household = useHousehold();
  const { status, retry } = useKitchenStatus();
  const bottomInset = useBottomInset();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-5 px-5 pt-2"
      contentContainerStyle={{ paddingBottom: bottomInset + 12 }}
    >
      {household && children(household)}
      {status === 'error' && <ErrorState title="Couldn't load your household" onRetry={retry} />}
      {status === 'loading' && skeleton}
    </ScrollView>
  );
}
