module.exports = require('@cleartide/app/babel.config');
