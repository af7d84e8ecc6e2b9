import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithUi } from '../test/renderWithUi';
import { ChipGroup, FilterChip } from './Chip';

const OPTIONS = [
  { value: 'fridge', label: 'Fridge' },
  { value: 'freezer', label: 'Freezer' },
];

test('a chip group checks only the option with the value', () => {
  renderWithUi(<ChipGroup label="Location" options={OPTIONS} value="freezer" onChange={jest.fn()} />);

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Freezer');
});

test('an active filter chip clears its filter', () => {
  const onClear = jest.fn();
  renderWithUi(<FilterChip label="Meal" valueLabel="Dinner" onPress={jest.fn()} onClear={onClear} />);

  fireEvent.press(screen.getByRole('button', { name: 'Clear Meal: Dinner' }));

  expect(onClear).toHaveBeenCalled();
});
