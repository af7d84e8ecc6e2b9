import { EmailSignInScreen } from '../screens/auth/EmailSignInScreen';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { PhoneCodeScreen } from '../screens/auth/PhoneCodeScreen';
import { PhoneNameScreen } from '../screens/auth/PhoneNameScreen';
import { PhoneSignInScreen } from '../screens/auth/PhoneSignInScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { StackNavigator, StackRoute } from './StackNavigator';

export function SignedOutNavigator() {
  return (
    <StackNavigator>
      <StackRoute name="Welcome" component={WelcomeScreen} />
      <StackRoute name="EmailSignIn" component={EmailSignInScreen} />
      <StackRoute name="ForgotPassword" component={ForgotPasswordScreen} />
      <StackRoute name="ResetPassword" component={ResetPasswordScreen} />
      <StackRoute name="PhoneSignIn" component={PhoneSignInScreen} />
      <StackRoute name="PhoneCode" component={PhoneCodeScreen} />
      <StackRoute name="PhoneName" component={PhoneNameScreen} />
    </StackNavigator>
  );
}
