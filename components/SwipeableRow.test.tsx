import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithUi } from '../test/renderWithUi';
import Trash from 'lucide-react-native/icons/trash';
import { SwipeableRow } from './SwipeableRow';
import { Text } from './Text';

test('offers its swipe actions to screen readers', () => {
  const onDelete = jest.fn();
  renderWithUi(
    <SwipeableRow onPress={jest.fn()} actions={[{ label: 'Delete', icon: Trash, onPress: onDelete }]}>
      <Text>Milk</Text>
    </SwipeableRow>,
  );

  fireEvent(screen.getByRole('button', { name: 'Milk' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'Delete' },
  });

  expect(onDelete).toHaveBeenCalled();
});
