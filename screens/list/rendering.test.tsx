import { fireEvent, screen } from '@testing-library/react-native';
import { Checkbox } from '../../components/Checkbox';
import { TabScreen } from '../../components/Screen';
import { renderScreen } from '../../test/renderScreen';
import { ListScreen } from './ListScreen';

// Each render of a row renders its Checkbox, so the calls identify the rendered rows.
jest.mock('../../components/Checkbox', () => ({
  Checkbox: jest.fn(jest.requireActual('../../components/Checkbox').Checkbox),
}));
jest.mock('../../components/Screen', () => {
  const actual = jest.requireActual('../../components/Screen');
  return { ...actual, TabScreen: jest.fn(actual.TabScreen) };
});

test('checking an item re-renders only its row', () => {
  renderScreen(ListScreen, { rows: { list: [{ name: 'apples' }, { name: 'pears' }, { name: 'milk' }] } });
  Checkbox.mockClear();
  fireEvent.press(screen.getByRole('checkbox', { name: /pears/ }));
  expect(Checkbox.mock.calls.map(([{ label }]) => label)).toEqual(['pears, added by Mia']);
});

test('checking an item does not re-render the screen around the counters', () => {
  renderScreen(ListScreen, { rows: { list: [{ name: 'apples' }, { name: 'pears' }] } });
  TabScreen.mockClear();
  fireEvent.press(screen.getByRole('checkbox', { name: /pears/ }));
  expect(TabScreen).not.toHaveBeenCalled();
});
