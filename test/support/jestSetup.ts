import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { installTextDecoder } from '../../app/src/device/installTextDecoder';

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

installTextDecoder();

// In fake time, so a passing test does not wait for it.
configure({ asyncUtilTimeout: 5000 });
