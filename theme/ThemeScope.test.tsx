import { screen } from '@testing-library/react-native';
import { Text } from '../components';
import { renderWithUi } from '../test/renderWithUi';
import { PALETTES, ThemeScope } from '.';

test('applies its scheme to its subtree only', () => {
  renderWithUi(
    <>
      <Text>Outside</Text>
      <ThemeScope scheme="dark">
        <Text>Inside</Text>
      </ThemeScope>
    </>,
  );

  expect(screen.getByText('Outside')).toHaveStyle({ color: PALETTES.light.foreground });
  expect(screen.getByText('Inside')).toHaveStyle({ color: PALETTES.dark.foreground });
});
