const { createTransformer } = require('babel-jest');

const esbuildTransformer = require('./esbuild-transformer');

/** Code that needs a Babel plugin: Reanimated's hooks, and jest.mock, which is hoisted. */
const BABEL_SOURCE_PATTERN = /from 'react-native-reanimated'|jest\.mock\(/;

exports.createTransformer = (babelOptions) => {
  const babelTransformer = createTransformer(babelOptions);
  return {
    process(sourceText, sourcePath, options) {
      const needsBabel = BABEL_SOURCE_PATTERN.test(sourceText);
      const transformer = needsBabel ? babelTransformer : esbuildTransformer;
      return transformer.process(sourceText, sourcePath, options);
    },
  };
};
