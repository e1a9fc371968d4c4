import { format } from 'node:util';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The test renderer cannot dispatch the pager's native commands.
jest.mock('react-native-pager-view', () => {
  const { default: PagerView } = jest.requireActual('react-native-pager-view');
  return class extends PagerView {
    setPage = () => {};
    setPageWithoutAnimation = () => {};
  };
});

/** A development-only warning about the hooks inside react-native-zoom-toolkit. */
const EXPECTED_MESSAGE_PATTERN = /\[Reanimated\] Dependencies should only be used on the web/;

// A test that expects console output replaces these implementations with `jest.spyOn`.
const consoleMessages: string[] = [];

beforeEach(() => {
  for (const methodName of ['error', 'warn'] as const) {
    jest.spyOn(console, methodName).mockImplementation((...values) => {
      consoleMessages.push(`console.${methodName}: ${format(...values)}`);
    });
  }
});

afterEach(() => {
  const messages = consoleMessages.splice(0).filter((text) => !EXPECTED_MESSAGE_PATTERN.test(text));
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});
