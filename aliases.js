const path = require('node:path');
const { paths } = require('./tsconfig.json').compilerOptions;

/** The `@` import aliases of tsconfig.json, as Babel and Vite take them. */
module.exports = Object.fromEntries(
  Object.entries(paths).map(([pattern, [target]]) => [
    path.dirname(pattern),
    path.resolve(__dirname, path.dirname(target)),
  ]),
);
