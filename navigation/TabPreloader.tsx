import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactNode } from 'react';
import { useKitchenStatus } from '../hooks/useKitchenStatus';
import { useRecipes } from '../hooks/useRecipes';
import { runWhenIdle } from '../services/runWhenIdle';

interface TabPreloaderProps {
  navigation: Pick<BottomTabBarProps['navigation'], 'getState' | 'preload'>;
  children: ReactNode;
}

/** Mounts the other tabs in idle time once their data has loaded, so that opening one renders nothing new. */
export function TabPreloader({ navigation, children }: TabPreloaderProps) {
  const isKitchenReady = useKitchenStatus().status === 'ready';
  const isLibraryReady = useRecipes().status === 'ready';

  useEffect(() => {
    if (!isKitchenReady || !isLibraryReady) return;

    function preloadUnlessFocused(name: string) {
      const { routes, index } = navigation.getState();
      if (routes[index]?.name !== name) navigation.preload(name);
    }

    return runWhenIdle(navigation.getState().routeNames.map((name) => () => preloadUnlessFocused(name)));
  }, [isKitchenReady, isLibraryReady, navigation]);

  return children;
}
