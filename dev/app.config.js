const { version } = require('../package.json');

module.exports = {
  name: 'Çetele',
  slug: 'cetele-dev',
  version,
  platforms: ['web'],
  web: { bundler: 'metro', output: 'single', favicon: '../src/assets/mark.png' },
};
