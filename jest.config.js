// Packages that ship only as ES modules or as untranspiled source.
const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify',
  '@gorhom',
  'nativewind',
  'standard-navigation',
  'fast-check',
];

const shared = {
  modulePathIgnorePatterns: ['<rootDir>/bench/node_modules', '<rootDir>/build', '<rootDir>/dist'],
  transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
};
const globals = '<rootDir>/jest/idleCallback.js';
const aliases = { '^@/assets/(.*)$': '<rootDir>/assets/$1', '^@/(.*)$': '<rootDir>/src/$1' };

const phone = (platform) => ({
  ...shared,
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['**/__tests__/*.phone.test.ts?(x)'],
  resolver: 'react-native-reanimated/jest/resolver',
  testEnvironment: '<rootDir>/jest/phoneEnvironment.js',
  setupFiles: [globals, 'react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/jest/phoneMocks.js', '<rootDir>/jest/seed.js'],
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
    '\\.css$': '<rootDir>/jest/stylesheet.js',
    '\\.svg$': '<rootDir>/jest/svg.js',
    ...aliases,
  },
});

const node = {
  ...shared,
  displayName: 'node',
  testMatch: ['**/__tests__/*.node.test.[jt]s'],
  testEnvironment: 'node',
  // Looking up a global in Jest's sandbox is slow enough to double the time of geometry and pixel loops.
  sandboxInjectedGlobals: ['Math', 'Number', 'Array', 'Object', 'String', 'Infinity'],
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
    '\\.(ttf|otf|png)$': '<rootDir>/jest/assetPath.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')}).*\\.[jt]sx?$`],
  moduleNameMapper: { '^@shopify/react-native-skia$': '<rootDir>/jest/skia.js', ...aliases },
  setupFiles: [globals, '<rootDir>/jest/canvaskit.js'],
  setupFilesAfterEnv: ['<rootDir>/jest/seed.js'],
};

module.exports = {
  projects: [phone('ios'), phone('android'), node],
  maxWorkers: '100%',
  // With an empty cache, a test that renders the app first compiles some 2,000 files.
  testTimeout: 240_000,
};
