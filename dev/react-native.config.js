module.exports = require('../apps/app/react-native.config');
