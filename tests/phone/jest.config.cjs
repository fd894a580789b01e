const os = require('node:os');
const path = require('node:path');

const rootDir = path.resolve(__dirname, '../..');
const SOURCE_FILES = '\\.[jt]sx?$';

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = preset.transform[SOURCE_FILES];

  return {
    ...preset,
    rootDir,
    roots: ['<rootDir>/tests/phone'],
    testMatch: ['**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/tests/phone/harness/environment.cjs',
    setupFilesAfterEnv: ['<rootDir>/tests/phone/harness/setup.ts'],
    transform: {
      ...preset.transform,
      [SOURCE_FILES]: [babelJest, { ...babelOptions, presets: ['babel-preset-expo'] }],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|standard-navigation|gifted-charts-core))',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  rootDir,
  projects: [project('ios'), project('android')],
  // Jest's default leaves one of two cores idle, and on many cores it runs short of memory.
  maxWorkers: Math.min(os.availableParallelism(), 4),
  // Without a limit a worker grows to 2 GB, and Jest gives it only half a second to exit.
  workerIdleMemoryLimit: '600MB',
  // With an empty cache, the first test compiles the whole app.
  testTimeout: 5 * 60_000,
};
