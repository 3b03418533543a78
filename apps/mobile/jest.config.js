const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/../../test/app/setup.ts'],
});

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  maxWorkers: 2,
  // With a cold cache, the first test also transforms the modules that React Native loads lazily.
  testTimeout: 180_000,
};
