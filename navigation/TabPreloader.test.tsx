import { act } from '@testing-library/react-native';
import { renderScreen } from '../test/renderScreen';
import { TabPreloader } from './TabPreloader';

test('preloads every tab but the focused one in idle time', () => {
  const routeNames = ['Pantry', 'Recipes', 'List'];
  const state = { routeNames, routes: routeNames.map((name) => ({ name })), index: 1 };
  const navigation = { getState: () => state, preload: jest.fn() };
  renderScreen(() => <TabPreloader navigation={navigation}>{null}</TabPreloader>);

  // Each callback records the next one, which the loop then reaches.
  act(() => {
    for (const [callback] of requestIdleCallback.mock.calls) callback();
  });

  expect(navigation.preload.mock.calls).toEqual([['Pantry'], ['List']]);
});
