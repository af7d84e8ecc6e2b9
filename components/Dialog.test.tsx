import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithUi } from '../test/renderWithUi';
import { Dialog } from './Dialog';

function DeleteDialog({ isOpen = true }) {
  return (
    <Dialog
      isOpen={isOpen}
      title="Delete household?"
      confirmLabel="Delete"
      confirmationText="Mia's home"
      onConfirm={jest.fn()}
      onClose={jest.fn()}
    />
  );
}

const typeConfirmation = (text) => fireEvent.changeText(screen.getByLabelText(/to confirm/), text);

test('disables the confirm button while the typed text differs', () => {
  renderWithUi(<DeleteDialog />);

  typeConfirmation('Mia');

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

test('ignores case, outer spaces and the kind of apostrophe in the typed text', () => {
  renderWithUi(<DeleteDialog />);

  typeConfirmation(' mia’s Home ');

  expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
});

test('discards the typed text when it closes', () => {
  renderWithUi(<DeleteDialog />);
  typeConfirmation("Mia's home");

  screen.rerender(<DeleteDialog isOpen={false} />);
  screen.rerender(<DeleteDialog />);

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});
