const { expo } = require('../app.json');

// Native build settings are omitted: this project runs in Expo Go and in the browser only.
const { name, slug, version, scheme, orientation, userInterfaceStyle } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
