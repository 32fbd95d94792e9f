// Jest caches transforms per project. Babel's output is the same for both OSes, so the projects share this cache.

const { createTransformer } = require('babel-jest');
const fs = require('node:fs');
const path = require('node:path');
const babelConfig = require('./babel.config');

/** With `isLazy`, a module loads on first use, as under Metro's `inlineRequires`. */
function createBabelTransformer({ isLazy, plugins = babelConfig.plugins }) {
  const presetOptions = {
    lazyImportExportTransform: () => isLazy,
    // Metro's profile, which transforms less syntax than the default.
    unstable_transformProfile: 'hermes-stable',
  };
  return createTransformer({
    babelrc: false,
    configFile: false,
    presets: babelConfig.presets.map(name => [name, presetOptions]),
    plugins,
  });
}

// Test code imports modules that register hooks, which must not happen inside a test.
const testTransformer = createBabelTransformer({ isLazy: false });
const appTransformer = createBabelTransformer({ isLazy: true });
// Jest has no UI runtime, so it does not need the animation libraries' own worklets, which are slow to compile.
const animationTransformer = createBabelTransformer({
  isLazy: true,
  plugins: babelConfig.plugins.filter(name => !name.includes('worklets')),
});

function getTransformer(sourcePath) {
  const relativePath = path.relative(__dirname, sourcePath);
  if (/^test\b|__tests__|jest/.test(relativePath)) return testTransformer;
  return /react-native-(reanimated|worklets)/.test(relativePath)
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
