import { fireEvent, screen } from '@testing-library/react-native';
import { Checkbox } from '../../components/Checkbox';
import { renderScreen } from '../../test/renderScreen';
import { ListScreen } from './ListScreen';

// Each render of a row renders its Checkbox, so the calls identify the rendered rows.
jest.mock('../../components/Checkbox', () => ({
  Checkbox: jest.fn(jest.requireActual('../../components/Checkbox').Checkbox),
}));

test('checking an item re-renders only its row', () => {
  renderScreen(ListScreen, { rows: { list: [{ name: 'apples' }, { name: 'pears' }, { name: 'milk' }] } });
  Checkbox.mockClear();
  fireEvent.press(screen.getByRole('checkbox', { name: /pears/ }));
  expect(Checkbox.mock.calls.map(([{ label }]) => label)).toEqual(['pears, added by Mia']);
});
