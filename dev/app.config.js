const { expo } = require('../app.json');

// Paths in app.json are relative to the repository root, one directory above this Expo root.
const productionConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = {
  ...productionConfig,
  name: 'Crumbnote Dev',
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', name: 'Crumbnote', favicon: productionConfig.icon },
};
