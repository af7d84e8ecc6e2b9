import { View } from 'react-native';

export function WelcomeScreen() {
  return <View testID="unbuilt-screen" className="flex-1 bg-background" />;
}
