import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithUi } from '../test/renderWithUi';
import { Button } from './Button';
import { Overlay } from './Overlay';

const Tabs = createBottomTabNavigator();
const EmptyScreen = () => null;

function ScreenWithOverlay({ navigation }) {
  return (
    <Overlay label="Summary" backdrop={null} onRequestClose={jest.fn()}>
      <Button label="View list" onPress={() => navigation.navigate('List')} />
    </Overlay>
  );
}

test('unmounts when its screen loses focus', () => {
  jest.useFakeTimers();
  renderWithUi(
    <Tabs.Navigator tabBar={() => null} screenOptions={{ headerShown: false, freezeOnBlur: true }}>
      <Tabs.Screen name="Plan" component={ScreenWithOverlay} />
      <Tabs.Screen name="List" component={EmptyScreen} />
    </Tabs.Navigator>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'View list' }));

  expect(screen.queryByText('View list', { includeHiddenElements: true })).toBeNull();
});
