module.exports = require('@wayload/mobile/app.config');
