// Screen tests expect clock times in UTC, whatever the machine's time zone.
process.env.TZ = 'UTC';

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@noble',
  '@shopify/flash-list',
  'd3-',
  'dinero\\.js',
  'internmap',
  'ky',
  'lucide-react-native',
  'standard-navigation',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/screens/setup.ts'],
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  };
}

export default {
  // The first test of a file loads every route.
  testTimeout: 240_000,
  projects: [
    createProject('ios', ['<rootDir>/test/screens/**/*.test.tsx']),
    createProject('android', ['<rootDir>/test/screens/**/*Flow.test.tsx']),
  ],
};
