const { name, slug, scheme, version, orientation } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/images/favicon.png' },
};
