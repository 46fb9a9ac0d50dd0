// Only the libraries' own test set-ups. Services are passed to App as stand-ins.
require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const { timeoutManager } = require('@tanstack/react-query');
const { configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 10_000 });

// The whole app runs on real timers and listeners, and tests wait for results
// with findBy queries, so updates outside act() are expected.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Garbage collection timers would otherwise keep the worker alive for minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: timer => clearInterval(timer),
});
