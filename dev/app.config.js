const { expo } = require('../app.json');

// Asset and plugin paths are relative to the Expo root, which is this directory.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = { ...config, platforms: [...config.platforms, 'web'], web: { output: 'single' } };
