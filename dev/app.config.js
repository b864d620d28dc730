const createDevConfig = require('./createDevConfig');

module.exports = createDevConfig(require('../app.json'));
