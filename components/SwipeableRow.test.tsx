import Trash from 'lucide-react-native/icons/trash';
import { runAccessibilityAction } from '../test/interactions';
import { renderWithUi } from '../test/renderWithUi';
import { SwipeableRow } from './SwipeableRow';
import { Text } from './Text';

test('offers its swipe actions to screen readers', () => {
  const onDelete = jest.fn();
  renderWithUi(
    <SwipeableRow onPress={jest.fn()} actions={[{ label: 'Delete', icon: Trash, onPress: onDelete }]}>
      <Text>Milk</Text>
    </SwipeableRow>,
  );

  runAccessibilityAction('Milk', 'Delete');

  expect(onDelete).toHaveBeenCalled();
});
