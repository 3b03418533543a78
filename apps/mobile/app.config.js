const { version } = require('./package.json');

module.exports = { name: 'Wayload', slug: 'wayload', scheme: 'wayload', version };
