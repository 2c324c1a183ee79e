import { cleanup, configure } from '@testing-library/react-native';
import { runCleanups } from './cleanups.ts';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 20_000 });

// Responses from a real server arrive at any time, so their updates cannot be wrapped in `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await cleanup();
  await runCleanups();
});
