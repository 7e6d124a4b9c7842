// Expo's own fetch has no native side under Jest, where it resolves without sending anything.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// Packages that publish only ES modules, Flow or TypeScript.
const transformedPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@noble',
  '@scure',
  'otpauth',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/(backend|dist|\\.cache)/'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${transformedPackages.join('|')})`],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render in a file loads React Native, which is slow on a cold transform cache.
  testTimeout: 60_000,
};
