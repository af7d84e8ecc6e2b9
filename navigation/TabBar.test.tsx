import { fireEvent, screen } from '@testing-library/react-native';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { TabScreen } from '../components';
import { renderWithUi } from '../test/renderWithUi';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();
const ExampleScreen = ({ route }) => <TabScreen title={`${route.name} screen`} />;

function renderTabs({ isKeyboardVisible }) {
  useKeyboardState.mockImplementation((selector) => selector({ isVisible: isKeyboardVisible }));
  renderWithUi(
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Pantry" component={ExampleScreen} />
      <Tabs.Screen name="List" component={ExampleScreen} />
    </Tabs.Navigator>,
  );
}

test('opens and selects the pressed tab', async () => {
  renderTabs({ isKeyboardVisible: false });

  fireEvent.press(screen.getByRole('tab', { name: 'List' }));

  expect(await screen.findByText('List screen')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('List');
});

test('is hidden while the keyboard is open', () => {
  renderTabs({ isKeyboardVisible: true });

  expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
});
