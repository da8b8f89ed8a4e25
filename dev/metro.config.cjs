module.exports = require('@cleartide/app/createMetroConfig')(__dirname);
