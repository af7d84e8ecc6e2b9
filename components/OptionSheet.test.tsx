import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithUi } from '../test/renderWithUi';
import { OptionSheet } from './OptionSheet';

test('reports the chosen value', () => {
  const onChange = jest.fn();
  const options = [{ value: 30, label: '30 minutes' }];
  renderWithUi(
    <OptionSheet
      isOpen
      title="Time"
      options={options}
      value={null}
      onChange={onChange}
      onClose={jest.fn()}
    />,
  );

  fireEvent.press(screen.getByRole('radio', { name: '30 minutes' }));

  expect(onChange).toHaveBeenCalledWith(30);
});
