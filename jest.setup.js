const { cleanupAsync } = require('@testing-library/react-native/pure');

require('react-native-reanimated').setUpTests();
require('@shopify/flash-list/jestSetup');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

// React Native's Jest preset lacks these globals. Idle work runs only when a test calls the recorded callbacks.
globalThis.requestIdleCallback = jest.fn();
globalThis.cancelIdleCallback = jest.fn();

// Testing Library's own cleanup first yields to pending timers, which would update components outside act().
afterEach(() => cleanupAsync());
