import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ErrorBoundary } from '../components';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export const StackRoute = Stack.Screen;

/** A stack whose screens draw their own headers, each inside an error boundary with a way back. */
export function StackNavigator({ children }: { children: ReactNode }) {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      screenLayout={({ children: screen, navigation }) => (
        <ErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
          {screen}
        </ErrorBoundary>
      )}
    >
      {children}
    </Stack.Navigator>
  );
}
