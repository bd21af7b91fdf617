const path = require('node:path');

const { escapeRegExp } = require('es-toolkit');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const GENERATED_DIRECTORIES = ['dev/cache', 'dist', 'functions/dist', 'test-results'];

/** Both entry points bundle with this config, each from its own `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.blockList = [
    config.resolver.blockList,
    GENERATED_DIRECTORIES.map(
      (name) => new RegExp(`^${escapeRegExp(path.join(__dirname, name, '/'))}`),
    ),
  ].flat();
  // Without inline requires, every feature, the parser and the charts load before the first frame.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.cjs'),
    // The default of 14 would shrink the 4-point scale and 44-point targets on phones.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
