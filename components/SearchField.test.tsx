import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithUi } from '../test/renderWithUi';
import { SearchField } from './SearchField';

test('clears the text', () => {
  const onChangeText = jest.fn();
  renderWithUi(<SearchField placeholder="Search" value="milk" onChangeText={onChangeText} />);

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});
