import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ErrorState, Skeleton, SkeletonGroup, useBottomInset } from '../../components';
import { useHousehold } from '../../hooks/useHousehold';
import { useKitchenStatus } from '../../hooks/useKitchenStatus';
import type { Household } from '../../services/api/types';

/** Scrolls the content that `children` renders for the household; before the first sync, a skeleton or an error. */
export function HouseholdLoader({ children }: { children(household: Household): ReactNode }) {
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
      {status === 'loading' && (
        <SkeletonGroup label="Loading your household" className="gap-5">
          <Skeleton className="h-9 w-1/2 rounded-full" />
          <Skeleton className="h-48 rounded-card" />
          <Skeleton className="h-32 rounded-card" />
        </SkeletonGroup>
      )}
    </ScrollView>
  );
}
