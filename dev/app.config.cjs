const createProductionConfig = require('../app.config');

module.exports = createProductionConfig({ assetDirectory: '../assets' });
