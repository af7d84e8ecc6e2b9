import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { StackNavigator, StackRoute } from './StackNavigator';

export function SignedOutNavigator() {
  return (
    <StackNavigator>
      <StackRoute name="Welcome" component={WelcomeScreen} />
    </StackNavigator>
  );
}
