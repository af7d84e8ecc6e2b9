import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithUi } from '../test/renderWithUi';
import { SwitchRow } from './SwitchRow';

test('the whole row toggles the switch', () => {
  const onChange = jest.fn();
  renderWithUi(<SwitchRow title="Reminders" isOn onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Reminders', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});
