module.exports = require('../apps/app/metro.base')(__dirname);
