const { expo } = require('../app.json');

// Asset paths are relative to the Expo root, which is this directory.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'));

module.exports = { ...config, platforms: [...config.platforms, 'web'], web: { output: 'single' } };
