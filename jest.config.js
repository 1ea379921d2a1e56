const esModules =
  'node_modules/(?!((jest-)?react-native|@react-native|expo|@expo|@shopify|@gorhom|nativewind|standard-navigation))';
const aliases = { '^@/assets/(.*)$': '<rootDir>/assets/$1', '^@/(.*)$': '<rootDir>/src/$1' };

const phone = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['**/__tests__/*.phone.test.ts?(x)'],
  transformIgnorePatterns: [esModules],
  resolver: 'react-native-reanimated/jest/resolver',
  testEnvironment: '<rootDir>/jest/env.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/jest/setup.js'],
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
    '\\.css$': '<rootDir>/jest/empty.js',
    '\\.svg$': '<rootDir>/jest/svg.js',
    ...aliases,
  },
});

const node = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['**/__tests__/*.node.test.ts'],
  transform: { '\\.[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
  moduleNameMapper: { '^@shopify/react-native-skia$': '<rootDir>/jest/skia.js', ...aliases },
  setupFiles: ['<rootDir>/jest/canvaskit.js'],
};

module.exports = { projects: [phone('ios'), phone('android'), node] };
