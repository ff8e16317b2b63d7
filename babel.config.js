module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: [
    '@lingui/babel-plugin-lingui-macro',
    // Jest runs CommonJS, which has no import().
    ...(api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : []),
  ],
});
