/**
 * Compiles code for Jest. Babel takes a minute over the libraries, and again for each system, so
 * esbuild compiles those that need none of Babel's plugins: no Flow, native views or mocks.
 */
const { hash } = require('node:crypto');
const { readFileSync } = require('node:fs');

const babelJest = require('babel-jest');
const { transformSync, version } = require('esbuild');

const NEEDS_BABEL = /@flow|@noflow|codegenNative|jest\.(do)?mock\(/i;
const PLAIN_LIBRARY = /node_modules\/(?!(.*\/)?(@react-native|react-native\/))/;
const OWN_VERSION = hash('md5', version + readFileSync(module.filename));

exports.createTransformer = (options) => {
  const babel = babelJest.createTransformer(options);
  return {
    getCacheKey: (...file) => `${babel.getCacheKey(...file)}${OWN_VERSION}`,
    process(source, path, config) {
      if (!PLAIN_LIBRARY.test(path) || NEEDS_BABEL.test(source))
        return babel.process(source, path, config);
      return transformSync(source, {
        loader: path.endsWith('.ts') ? 'ts' : path.endsWith('.tsx') ? 'tsx' : 'jsx',
        format: 'cjs',
        jsx: 'automatic',
        supported: { 'dynamic-import': false },
        tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
        define: { 'process.env.EXPO_OS': JSON.stringify(options.caller.platform) },
      });
    },
  };
};
