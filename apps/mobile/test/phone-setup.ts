import { beforeEach, jest } from '@jest/globals';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { Alert, Dimensions } from 'react-native';

configure({ asyncUtilTimeout: 20_000 });

// The preset's own window has text at 200%.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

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

jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);

// These draw with native code, which Node can't load.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@shopify/react-native-skia', () => ({ useFont: () => null }));
jest.mock('victory-native', () => ({ CartesianChart: () => null }));
