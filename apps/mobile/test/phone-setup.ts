import { beforeEach, jest } from '@jest/globals';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// The app's database and timers update it at moments that no test controls.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The query cache's clean-up timers would keep Jest running for minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Skia draws with native code, which Node can't load.
jest.mock('@shopify/react-native-skia', () => ({ useFont: () => null }));
jest.mock('victory-native', () => ({ CartesianChart: () => null }));
