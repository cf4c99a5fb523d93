const { name, slug, scheme, version, orientation, userInterfaceStyle } = require('../app.config');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: require.resolve('../assets/icon.png') },
  plugins: [['expo-router', { sitemap: false }]],
};
