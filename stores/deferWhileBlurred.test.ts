import { createStore } from 'zustand';
import { deferWhileBlurred } from './deferWhileBlurred';

function subscribeFromScreen({ isFocused }) {
  const store = createStore(() => ({ count: 0 }));
  const focusListeners = new Set();
  const addListener = (_type, listener) => {
    focusListeners.add(listener);
    return () => focusListeners.delete(listener);
  };
  const notifiedCounts = [];
  const unsubscribe = deferWhileBlurred(store, { isFocused: () => isFocused, addListener }).subscribe(
    ({ count }) => notifiedCounts.push(count),
  );
  const emitFocus = () => focusListeners.forEach((listener) => listener());
  return { store, notifiedCounts, unsubscribe, emitFocus };
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.requestIdleCallback = (callback) => setTimeout(callback);
  globalThis.cancelIdleCallback = clearTimeout;
});

test('notifies a focused screen at once', () => {
  const { store, notifiedCounts } = subscribeFromScreen({ isFocused: true });

  store.setState({ count: 1 });

  expect(notifiedCounts).toEqual([1]);
});

test('notifies a blurred screen of the latest state once, in idle time', () => {
  const { store, notifiedCounts } = subscribeFromScreen({ isFocused: false });

  store.setState({ count: 1 });
  store.setState({ count: 2 });
  jest.runAllTimers();

  expect(notifiedCounts).toEqual([2]);
});

test('notifies a screen that gains focus before idle time', () => {
  const { store, notifiedCounts, emitFocus } = subscribeFromScreen({ isFocused: false });
  store.setState({ count: 1 });

  emitFocus();

  expect(notifiedCounts).toEqual([1]);
});

test('drops a delayed notification on unsubscribe', () => {
  const { store, notifiedCounts, unsubscribe } = subscribeFromScreen({ isFocused: false });
  store.setState({ count: 1 });

  unsubscribe();
  jest.runAllTimers();

  expect(notifiedCounts).toEqual([]);
});

test('keeps notifying the other listeners after one unsubscribes', () => {
  const store = createStore(() => ({ count: 0 }));
  const screenStore = deferWhileBlurred(store, { isFocused: () => false, addListener: () => () => {} });
  const remainingListener = jest.fn();
  const unsubscribe = screenStore.subscribe(() => {});
  screenStore.subscribe(remainingListener);
  store.setState({ count: 1 });

  unsubscribe();
  jest.runAllTimers();

  expect(remainingListener).toHaveBeenCalledTimes(1);
});
