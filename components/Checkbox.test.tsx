import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithUi } from '../test/renderWithUi';
import { Checkbox } from './Checkbox';

test.each([true, false])('reports the opposite of isChecked=%s', (isChecked) => {
  const onChange = jest.fn();
  renderWithUi(<Checkbox label="Milk" isChecked={isChecked} onChange={onChange} />);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Milk', checked: isChecked }));

  expect(onChange).toHaveBeenCalledWith(!isChecked);
});

test('triggers a haptic when checked', () => {
  const { adapters } = renderWithUi(<Checkbox label="Milk" isChecked={false} onChange={jest.fn()} />);

  fireEvent.press(screen.getByRole('checkbox'));

  expect(adapters.haptics.trigger).toHaveBeenCalledWith('impact');
});
