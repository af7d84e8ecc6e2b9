import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithUi } from '../test/renderWithUi';
import { RequestDialog } from './RequestDialog';

test('a double tap confirms once', () => {
  const onConfirm = jest.fn();
  const mutation = { isPending: false, error: null, reset: jest.fn() };
  renderWithUi(
    <RequestDialog
      isOpen
      title="Remove Jon?"
      confirmLabel="Remove"
      mutation={mutation}
      onConfirm={onConfirm}
      onClose={jest.fn()}
    />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));
  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));

  expect(onConfirm).toHaveBeenCalledTimes(1);
});
