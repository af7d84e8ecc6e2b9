import type { StoreApi } from 'zustand';
import { runWhenIdle } from '../services/runWhenIdle';

interface ScreenFocus {
  isFocused: () => boolean;
  addListener: (type: 'focus', listener: () => void) => () => void;
}

/** Returns a view of `store` that, while `screen` is blurred, delays notifications until idle time or focus. */
export function deferWhileBlurred<State>(store: StoreApi<State>, screen: ScreenFocus): StoreApi<State> {
  const subscribe: StoreApi<State>['subscribe'] = (listener) => {
    let cancelDelay: (() => void) | undefined;

    const unsubscribe = store.subscribe((state, previousState) => {
      if (screen.isFocused()) return listener(state, previousState);
      if (cancelDelay) return;

      function notifyListener() {
        cancelDelay?.();
        listener(store.getState(), previousState);
      }
      const cancelIdleTask = runWhenIdle([notifyListener]);
      const removeFocusListener = screen.addListener('focus', notifyListener);
      cancelDelay = () => {
        cancelIdleTask();
        removeFocusListener();
        cancelDelay = undefined;
      };
    });

    return () => {
      unsubscribe();
      cancelDelay?.();
    };
  };
  return { ...store, subscribe };
}
