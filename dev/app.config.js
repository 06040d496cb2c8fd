const { name, slug, version, orientation, userInterfaceStyle, experiments } = require('../app.json').expo;

// Expo Go and the browser preview have no use for the release's icons, ids and native plugins.
module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  experiments,
  platforms: ['ios', 'android', 'web'],
};
