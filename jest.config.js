// Tests that run in Node. The app's own tests run under jest-expo: see app/jest.config.js.
export default {
  roots: ['core', 'server', 'console', 'dev', 'test'],
  testMatch: ['**/test/**/*.test.js'],
  // These need exported bundles: see test/release/jest.config.js.
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/release/'],
  extensionsToTreatAsEsm: ['.ts'],
  transform: {
    '\\.ts$': ['babel-jest', { presets: ['@babel/preset-typescript'], configFile: false }],
  },
  testTimeout: 60_000,
  // One test file opens up to 30 connections, and PostgreSQL allows 100 by default.
  maxWorkers: 3,
};
