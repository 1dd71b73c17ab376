const { expo } = require('../app.json');

// Expo Go and the browser ignore the native settings, whose paths are relative to the app's root.
const { name, slug, version, orientation, userInterfaceStyle } = expo;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
