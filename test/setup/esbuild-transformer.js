const path = require('node:path');

const { transformSync } = require('esbuild');

const LOADERS = { '.js': 'js', '.mjs': 'js', '.ts': 'ts', '.tsx': 'tsx', '.sql': 'text' };

/** Many times faster than Babel, for code without Flow types, worklets or jest.mock calls. */
module.exports = {
  process: (sourceText, sourcePath) =>
    transformSync(sourceText, {
      sourcefile: sourcePath,
      loader: LOADERS[path.extname(sourcePath)],
      format: 'cjs',
      jsx: 'automatic',
      sourcemap: true,
    }),
};
