// A Jest transformer for large libraries that need no Babel plugin. It is many times faster than Babel.
const path = require('node:path');
const { transformSync } = require('esbuild');

const LOADERS = { '.js': 'jsx', '.ts': 'ts', '.tsx': 'tsx' };

module.exports = {
  process: (source, filePath, { transformerConfig }) =>
    transformSync(source, {
      loader: LOADERS[path.extname(filePath)],
      format: 'cjs',
      jsx: 'automatic',
      supported: { 'dynamic-import': false },
      // These two match babel-preset-expo.
      define: { 'process.env.EXPO_OS': JSON.stringify(transformerConfig.platform) },
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    }),
};
