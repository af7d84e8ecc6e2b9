import { CreateHouseholdScreen } from '../screens/household/CreateHouseholdScreen';
import { HouseholdSetupScreen } from '../screens/household/HouseholdSetupScreen';
import { JoinHouseholdScreen } from '../screens/household/JoinHouseholdScreen';
import { StackNavigator, StackRoute } from './StackNavigator';

export function SetupNavigator() {
  return (
    <StackNavigator>
      <StackRoute name="HouseholdSetup" component={HouseholdSetupScreen} />
      <StackRoute name="CreateHousehold" component={CreateHouseholdScreen} />
      <StackRoute name="JoinHousehold" component={JoinHouseholdScreen} />
    </StackNavigator>
  );
}
