import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithUi } from '../test/renderWithUi';
import { TextField } from './TextField';

test('reveals a password on request', () => {
  renderWithUi(<TextField label="Password" secureTextEntry />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('shows the error in place of the hint', () => {
  renderWithUi(<TextField label="Name" hint="As on the packet" error="Enter a name" />);

  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  expect(screen.queryByText('As on the packet')).not.toBeOnTheScreen();
});
