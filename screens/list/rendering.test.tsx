import { fireEvent, screen } from '@testing-library/react-native';
import { getFoodIcon } from '../../assets/foodIcons';
import { renderScreen } from '../../test/renderScreen';
import { ListScreen } from './ListScreen';

// Each render of a row looks up that row's icon, so the calls identify the rendered rows.
jest.mock('../../assets/foodIcons', () => ({ getFoodIcon: jest.fn(() => 1) }));

it('renders only the checked row again', () => {
  renderScreen(ListScreen, { rows: { list: [{ name: 'apples' }, { name: 'pears' }, { name: 'milk' }] } });
  getFoodIcon.mockClear();
  fireEvent.press(screen.getByRole('checkbox', { name: /pears/ }));
  expect(new Set(getFoodIcon.mock.calls.map(([name]) => name))).toEqual(new Set(['pears']));
});
