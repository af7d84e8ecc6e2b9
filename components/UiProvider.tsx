import '../global.css';
import { useEffect, type ReactNode } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeScope, type ColorScheme } from '../theme';
import { ErrorBoundary } from './ErrorBoundary';
import { ToastHost } from './ToastHost';

interface UiProviderProps {
  appearance: ColorScheme | 'system';
  children: ReactNode;
}

export function UiProvider({ appearance, children }: UiProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  // Native views, such as the date picker and the share sheet, follow this override.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeScope scheme={scheme} className="flex-1 bg-background">
            <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
            <ErrorBoundary>{children}</ErrorBoundary>
            <ToastHost />
          </ThemeScope>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
