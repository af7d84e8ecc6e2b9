import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithUi } from '../test/renderWithUi';
import { ActionSheet } from './ActionSheet';

test('closes before it runs the action', () => {
  const calls = [];
  const actions = [{ label: 'Scan barcode', onPress: () => calls.push('action') }];
  renderWithUi(<ActionSheet isOpen title="Add" actions={actions} onClose={() => calls.push('close')} />);

  fireEvent.press(screen.getByRole('button', { name: 'Scan barcode' }));

  expect(calls).toEqual(['close', 'action']);
});
