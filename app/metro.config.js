const config = require('./createMetroConfig')(__dirname);

// Metro's cache key ignores inlined variables, so a bundle would keep an earlier build's server.
config.cacheVersion = `${config.cacheVersion} ${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = config;
