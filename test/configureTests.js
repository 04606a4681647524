import { configure } from '@testing-library/react-native';
import failOnConsole from 'jest-fail-on-console';

// Tests wait on conditions, so these limits only bound a failure. They allow
// for a cold transform cache on two slow cores.
jest.setTimeout(180_000);
configure({ asyncUtilTimeout: 20_000 });

const EXPECTED_WARNINGS = [
  // The app synchronizes in the background, so it also renders between the
  // steps of a test.
  'was not wrapped in act(...)',
  // Bottom sheets look for a native view, which the test renderer lacks.
  "Couldn't find the scrollable node handle id",
];

failOnConsole({
  silenceMessage: message =>
    EXPECTED_WARNINGS.some(warning => message.includes(warning)),
});
