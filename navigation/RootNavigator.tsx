import { NavigationContainer } from '@react-navigation/native';
import { useSession } from '../hooks/useSession';
import { useNavigationTheme } from '../theme/useNavigationTheme';
import { HouseholdNavigator } from './HouseholdNavigator';
import { HouseholdProvider } from './HouseholdProvider';
import { SetupNavigator } from './SetupNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

/** Chooses the screens for the session: signed out, without a household, or in one. */
export function RootNavigator() {
  const theme = useNavigationTheme();
  const isRestoring = useSession((session) => session.isRestoring);
  const userId = useSession((session) => session.user?.id);
  const householdId = useSession((session) => session.user?.householdId);

  if (isRestoring) return null;
  return (
    <NavigationContainer key={`${userId}/${householdId}`} theme={theme} documentTitle={{ enabled: false }}>
      {!userId ? (
        <SignedOutNavigator />
      ) : !householdId ? (
        <SetupNavigator />
      ) : (
        <HouseholdProvider userId={userId} householdId={householdId}>
          <HouseholdNavigator />
        </HouseholdProvider>
      )}
    </NavigationContainer>
  );
}
