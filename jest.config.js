const ESM_ONLY_PACKAGES = [
  'lucide-react-native',
  'htmlparser2',
  'entities',
  'domhandler',
  'domutils',
  'domelementtype',
  'dom-serializer',
].join('|');

// These tests import no React Native code, so they run once, in plain Node.
const NODE_TEST_PATTERNS = ['/test/(domain|data|stores|locales)/', '\\.node\\.test\\.ts$'];

const pathAliases = { '^@/(.*)$': '<rootDir>/$1' };

function createPlatformProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    testPathIgnorePatterns: NODE_TEST_PATTERNS,
    moduleNameMapper: pathAliases,
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPlatform.tsx'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_ONLY_PACKAGES}|`),
    ),
  };
}

module.exports = {
  testTimeout: 120_000,
  // Each screen test file loads the whole app, and a worker's heap grows with every file.
  workerIdleMemoryLimit: '800MB',
  projects: [
    {
      displayName: 'node',
      testMatch: [
        '<rootDir>/test/(domain|data|stores|locales)/**/*.test.ts',
        '<rootDir>/test/**/*.node.test.ts',
      ],
      moduleNameMapper: pathAliases,
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES}|expo)/)`],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
