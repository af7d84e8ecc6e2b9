import type { StoreApi } from 'zustand';
import { runWhenIdle } from '../services/runWhenIdle';

interface ScreenFocus {
  isFocused: () => boolean;
  addListener: (type: 'focus', listener: () => void) => () => void;
}

type Listener<State> = (state: State, previousState: State) => void;

/**
 * Returns a view of `store` that, while `screen` is blurred, delays notifications until idle time or focus.
 * Its listeners share one subscription to `store`, and so one delay and one render.
 */
export function deferWhileBlurred<State>(store: StoreApi<State>, screen: ScreenFocus): StoreApi<State> {
  const listeners = new Set<Listener<State>>();
  let unsubscribeFromStore: (() => void) | undefined;
  let cancelDelay: (() => void) | undefined;

  function handleChange(_state: State, previousState: State) {
    function notifyListeners() {
      cancelDelay?.();
      listeners.forEach((listener) => listener(store.getState(), previousState));
    }

    if (screen.isFocused()) return notifyListeners();
    if (cancelDelay) return;
    const cancelIdleTask = runWhenIdle([notifyListeners]);
    const removeFocusListener = screen.addListener('focus', notifyListeners);
    cancelDelay = () => {
      cancelIdleTask();
      removeFocusListener();
      cancelDelay = undefined;
    };
  }

  function subscribe(listener: Listener<State>) {
    if (listeners.size === 0) unsubscribeFromStore = store.subscribe(handleChange);
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size > 0) return;
      unsubscribeFromStore?.();
      cancelDelay?.();
    };
  }

  return { ...store, subscribe };
}
