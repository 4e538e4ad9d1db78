const { createTransformer } = require('babel-jest');
const { transformSync } = require('esbuild');

/** React Native is published with Flow types, which esbuild cannot parse. */
const FLOW_PATH_PATTERN = /node_modules[\\/]@?react-native[\\/]/;
const WORKLET_SOURCE_PATTERN = /'worklet'|react-native-(gesture-handler|reanimated|worklets)/;

const babelTransformer = createTransformer();

function needsBabel(source, filePath) {
  return filePath.includes('node_modules')
    ? FLOW_PATH_PATTERN.test(filePath)
    : WORKLET_SOURCE_PATTERN.test(source);
}

/** Converts a file to CommonJS. Babel is many times slower than esbuild, so few files use it. */
module.exports = {
  process(source, filePath, options) {
    if (needsBabel(source, filePath)) {
      // Jest instruments the result itself.
      return babelTransformer.process(source, filePath, { ...options, instrument: false });
    }
    return transformSync(source, {
      loader: filePath.endsWith('.ts') ? 'ts' : 'tsx',
      format: 'cjs',
      jsx: 'automatic',
      target: `node${process.versions.node}`,
      // Jest implements only `require`.
      supported: { 'dynamic-import': false },
      // Class fields become plain assignments, as with React Native's Babel preset.
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
      sourcefile: filePath,
      sourcemap: true,
      sourcesContent: false,
    });
  },
};
