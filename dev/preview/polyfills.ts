import { remapProps } from 'nativewind';
import { Appearance } from 'react-native';
import Animated from 'react-native-reanimated';

// react-native-web lacks this override, which affects only native views.
Appearance.setColorScheme ??= () => {};

// Safari lacks idle callbacks.
window.requestIdleCallback ??= (callback) => window.setTimeout(callback);
window.cancelIdleCallback ??= (handle) => window.clearTimeout(handle);

// Vite loads Reanimated's precompiled JSX, which bypasses NativeWind's JSX runtime.
remapProps(Animated.View, { className: 'style' });
remapProps(Animated.Text, { className: 'style' });

// A browser scrolls a clipped view to reveal a focused element, which displaces a sheet that is sliding in.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden')
      target.scrollTop = 0;
  },
  { capture: true },
);
