import { TextDecoder } from 'node:util';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

// Each of these is the native library's own published mock.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));

// Reanimated's mock lacks this hook. It is added in place, because expo-router installs that mock too.
Object.assign(jest.requireActual('react-native-reanimated/mock'), { useReducedMotion: () => false });

// Expo's decoder accepts only UTF-8. On the phone, `installTextDecoder` replaces it.
globalThis.TextDecoder = TextDecoder;

// In fake time, so a passing test does not wait for it.
configure({ asyncUtilTimeout: 5000 });
