module.exports = require('../apps/app/app.config');
