import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

/** Packages that ship ES modules, Flow or TypeScript, which Jest has to transform. */
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@ark/',
  '@exodus/',
  '@gorhom/',
  '@noble/',
  'arkregex',
  'arktype',
  'brotli',
  'clipper2-ts',
  'dfa',
  'fontkit',
  'lucide-react-native',
  'mobx',
  'p-limit',
  'p-map',
  'reanimated-color-picker',
  'restructure',
  'standard-navigation',
  'three',
  'unicode-',
  'uuid',
  'yocto-queue',
];

function defineProject(platform, preset) {
  const { watchPlugins, ...projectPreset } = preset;
  const babelOptions = {
    presets: ['babel-preset-expo'],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    ...projectPreset,
    displayName: platform,
    roots: ['<rootDir>/app', '<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'cjs'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^three$': '<rootDir>/node_modules/three/build/three.module.js',
      // As in Metro: Babel finds the gesture's worklets only in the source.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transform: {
      '\\.m?[jt]sx?$': ['babel-jest', babelOptions],
      '\\.(png|otf|ttf|xml)$': '<rootDir>/test/support/assetTransformer.cjs',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.ts'],
  };
}

// Jest runs every `*.test.tsx` file, once for each phone platform. Vitest runs every `*.test.ts` file.
export default {
  projects: [defineProject('ios', iosPreset), defineProject('android', androidPreset)],
  // With an empty cache, the first test of a file also transforms the modules that its routes load.
  testTimeout: 300_000,
};
