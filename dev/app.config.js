const { name, slug, scheme, orientation, userInterfaceStyle, experiments } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  orientation,
  userInterfaceStyle,
  experiments,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/app-icons/favicon.png' },
};
