const { readdirSync } = require('node:fs');
const { formatter } = require('@lingui/format-po');

const features = readdirSync(`${__dirname}/src/features`);

module.exports = {
  sourceLocale: 'en',
  locales: ['en', 'tr'],
  format: formatter({ origins: false, printPlaceholdersInComments: false }),
  catalogs: [
    {
      path: 'src/locales/{locale}/common',
      include: ['src'],
      exclude: ['src/features/**', 'src/generated/**'],
    },
    ...features.map((name) => ({ path: `src/locales/{locale}/${name}`, include: [`src/features/${name}/`] })),
  ],
  catalogsMergePath: 'src/generated/messages/{locale}',
  compileNamespace: 'ts',
};
