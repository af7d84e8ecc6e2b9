import { HouseholdSetupScreen } from '../screens/household/HouseholdSetupScreen';
import { StackNavigator, StackRoute } from './StackNavigator';

export function SetupNavigator() {
  return (
    <StackNavigator>
      <StackRoute name="HouseholdSetup" component={HouseholdSetupScreen} />
    </StackNavigator>
  );
}
