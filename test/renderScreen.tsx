import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';
import { UiProvider } from '../components';
import { AdaptersContext } from '../contexts/AdaptersContext';
import { HouseholdContext } from '../contexts/HouseholdContext';
import { ServicesContext } from '../contexts/ServicesContext';
import { createKitchen } from '../domain';
import { StackNavigator, StackRoute } from '../navigation/StackNavigator';
import { createAppServices } from '../services/appServices';
import { createHouseholdServices } from '../services/householdServices';
import { queryKeys } from '../services/queryKeys';
import { hideToast } from '../stores/toastStore';
import { createTestAdapters } from './createTestAdapters';
import { installFakeApi } from './fakeApi';

export const TEST_USER = {
  id: 'mia',
  displayName: 'Mia',
  email: 'mia@example.com',
  phone: null,
  householdId: 'home',
  unitSystem: 'metric',
};

export const TEST_HOUSEHOLD = {
  id: 'home',
  name: 'Home',
  timeZone: 'UTC',
  ownerId: 'mia',
  members: [
    { id: 'mia', displayName: 'Mia', role: 'owner', joinedAt: '2027-01-01T00:00:00.000Z' },
    { id: 'jon', displayName: 'Jon', role: 'member', joinedAt: '2027-01-02T00:00:00.000Z' },
  ],
  inviteCode: 'AB3K9X',
  inviteExpiresAt: '2099-01-01T00:00:00.000Z',
};

beforeEach(hideToast);

const toCreateOperation = ({ id = createUuid(), ...fields }) => ({ type: 'create', id, fields });

/** `applyOperation` and `addRow` queue a mutation while the screen is mounted. */
function createKitchenHelpers({ getState }) {
  const applyOperation = (collection, operation) =>
    act(() => void getState().enqueue({ collection, operations: [operation] }));
  return {
    applyOperation,
    addRow: (collection, fields) => applyOperation(collection, toCreateOperation(fields)),
    listRows: (collection) => [...getState().kitchen[collection].values()],
    listQueuedOperations: () => getState().queue.flatMap(({ mutation }) => mutation.operations),
  };
}

/**
 * Renders one screen with the real stores and API client, and without the sync loop.
 *
 * - `rows`: create fields by collection, such as `{ pantry: [{ name: 'eggs' }] }`; an `id` among them is the row's.
 * - `recipes`: the cached library; null for none. `household`: null before the first sync. `user`: null if signed out.
 * - `api`: handlers by route. The result's `requests` and `navigations` record what the screen did.
 */
export function renderScreen(Screen, options = {}) {
  const { params, rows = {}, recipes = [], api = {}, isOnline = true } = options;
  const { user = TEST_USER, household = TEST_HOUSEHOLD, adapters = createTestAdapters() } = options;
  const requests = installFakeApi(api);

  const services = createAppServices(adapters, 'http://api.test');
  const { queries, mutations } = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: { ...queries, retry: false, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  services.sessionStore.setState({ isRestoring: false, token: user && 'test-token', user });
  if (recipes) services.queryClient.setQueryData(queryKeys.recipeLibrary, { etag: null, recipes });

  const householdServices = createHouseholdServices(services, adapters.storage, {
    userId: (user ?? TEST_USER).id,
    householdId: 'home',
  });
  const { kitchenStore } = householdServices;
  const snapshot = household && { revision: 1, household, kitchen: createKitchen() };
  kitchenStore.setState({ isOnline, snapshot });
  for (const [collection, fieldsList] of Object.entries(rows)) {
    kitchenStore.getState().enqueue({ collection, operations: fieldsList.map(toCreateOperation) });
  }
  kitchenStore.setState({
    queue: [],
    snapshot: snapshot && { ...snapshot, kitchen: kitchenStore.getState().kitchen },
  });

  const navigations = [];
  const renderResult = render(
    <AdaptersContext.Provider value={adapters}>
      <ServicesContext.Provider value={services}>
        <QueryClientProvider client={services.queryClient}>
          <HouseholdContext.Provider value={householdServices}>
            <UiProvider appearance="light">
              <NavigationContainer
                onUnhandledAction={({ type, payload }) => navigations.push({ type, ...payload })}
              >
                <StackNavigator>
                  <StackRoute name="ScreenUnderTest" component={Screen} initialParams={params} />
                </StackNavigator>
              </NavigationContainer>
            </UiProvider>
          </HouseholdContext.Provider>
        </QueryClientProvider>
      </ServicesContext.Provider>
    </AdaptersContext.Provider>,
  );

  return {
    ...renderResult,
    ...services,
    ...householdServices,
    ...createKitchenHelpers(kitchenStore),
    adapters,
    requests,
    navigations,
  };
}
