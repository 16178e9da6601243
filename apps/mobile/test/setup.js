require('react-native-gesture-handler/jestSetup');
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The stock mock lacks this hook.
require('react-native-reanimated/mock').useReducedMotion = () => false;
// The snapshot is listed by Metro, which jest does not run.
jest.mock('@/draws/bundled-files');
