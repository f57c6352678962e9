const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Inline requires evaluate a module on first use, which keeps other screens out of start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The server's virtual environment holds thousands of files that Metro has no reason to watch.
config.resolver.blockList = [config.resolver.blockList, /[/\\]\.(venv|cache)[/\\]/].flat();

module.exports = config;
