const createDevConfig = require('../createDevConfig');

module.exports = createDevConfig(require('../../companion/app.json'));
