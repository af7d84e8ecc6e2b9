import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithUi } from '../test/renderWithUi';
import { Stepper } from './Stepper';

test('increases the value by one', () => {
  const onChange = jest.fn();
  renderWithUi(<Stepper label="minutes" value={18} min={0} max={20} onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Increase minutes' }));

  expect(onChange).toHaveBeenCalledWith(19);
});

test('disables the decrease button at min', () => {
  renderWithUi(<Stepper label="servings" value={1} min={1} max={20} onChange={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Decrease servings' })).toBeDisabled();
});
