import nodeConfig from '../../jest.config.js';

// `npm run test:release` runs exportBundles.js before these tests.
export default { ...nodeConfig, roots: ['<rootDir>'], testPathIgnorePatterns: [] };
