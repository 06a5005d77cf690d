const { expo } = require('../app.json');

module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  description: expo.description,
  userInterfaceStyle: expo.userInterfaceStyle,
  ios: expo.ios,
  platforms: [...expo.platforms, 'web'],
  icon: '../assets/icon.png',
  web: { favicon: require.resolve('../assets/favicon.png') },
};
