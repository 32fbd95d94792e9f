// Jest caches transforms per project. Babel's output is the same for both OSes, so the projects share this cache.

const { createTransformer } = require('babel-jest');
const fs = require('node:fs');
const path = require('node:path');
const babelConfig = require('./babel.config');

const appTransformer = createTransformer();
// Jest has no UI runtime, so it does not need the animation libraries' own worklets, which are slow to compile.
const animationTransformer = createTransformer({
  ...babelConfig,
  configFile: false,
  plugins: babelConfig.plugins.filter(name => !name.includes('worklets')),
});

function getTransformer(sourcePath) {
  return /react-native-(reanimated|worklets)/.test(sourcePath)
    ? animationTransformer
    : appTransformer;
}

function getCacheKey(source, sourcePath, options) {
  return getTransformer(sourcePath).getCacheKey(source, sourcePath, {
    ...options,
    configString: '',
  });
}

function transformSource(source, sourcePath, options) {
  const cacheKey = getCacheKey(source, sourcePath, options);
  const cachePath = path.join(options.config.cacheDirectory, 'babel', cacheKey);
  if (fs.existsSync(cachePath))
    return JSON.parse(fs.readFileSync(cachePath, 'utf8'));

  const result = getTransformer(sourcePath).process(
    source,
    sourcePath,
    options
  );
  // The rename is atomic, so another worker never reads a partial file.
  const temporaryPath = `${cachePath}.${process.pid}`;
  fs.mkdirSync(path.dirname(cachePath), { recursive: true });
  fs.writeFileSync(temporaryPath, JSON.stringify(result));
  fs.renameSync(temporaryPath, cachePath);
  return result;
}

module.exports = { canInstrument: true, getCacheKey, process: transformSource };
