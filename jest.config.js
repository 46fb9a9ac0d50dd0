const TEST_TIMEOUT_MS = 60_000;

// Packages published only as ES modules or as untranspiled source.
const APP_PACKAGES_TO_TRANSFORM = [
  '@?react-native[^/]*',
  '@dr.pogodin',
  '@react-navigation',
  '@shopify',
  'lucide-react-native',
  'nanoid',
];

function ignoreAllExcept(packageNames) {
  return [`/node_modules/(?!(.*/)?(${packageNames.join('|')})/)`];
}

function createNodeProject(name) {
  return {
    displayName: name,
    testMatch: [`<rootDir>/__tests__/${name}/**/*.test.ts`],
    modulePathIgnorePatterns: ['<rootDir>/(.cache|dist)/'],
    transform: { '\\.m?[jt]sx?$': '@swc/jest' },
    // A global lookup in Jest's sandbox slows the pixel loops about 30-fold.
    sandboxInjectedGlobals: ['Math'],
  };
}

function createAppProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    testMatch: ['<rootDir>/__tests__/app/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/(.cache|dist)/'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/__tests__/app/setup.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: ignoreAllExcept(APP_PACKAGES_TO_TRANSFORM),
  };
}

module.exports = {
  testTimeout: TEST_TIMEOUT_MS,
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  projects: [
    createNodeProject('unit'),
    {
      ...createNodeProject('server'),
      globalSetup: '<rootDir>/__tests__/support/startEmulators.ts',
      globalTeardown: '<rootDir>/__tests__/support/stopEmulators.ts',
    },
    createAppProject('ios'),
    createAppProject('android'),
  ],
};
