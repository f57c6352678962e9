// Fails when a production export in dist/ holds development code, and prints each export's size.
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const EXPORT_DIRECTORY = path.join(__dirname, '..', 'dist');
const DEVELOPMENT_SOURCE = /^\/(dev|test|e2e)\/|^\/(app|src)\/.*\.test\.tsx?$/;

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

function sumMegabytes(relativePaths) {
  const sizes = relativePaths.map((file) => statSync(path.join(EXPORT_DIRECTORY, file)).size);
  return sizes.reduce((total, size) => total + size, 0) / 1e6;
}

const { fileMetadata } = readJson('metadata.json');

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  if (!sources.includes('/src/createApp.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/createApp.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} export holds development code: ${developmentSources}`);
  }
  const megabytes = sumMegabytes([bundle, ...new Set(assets.map((asset) => asset.path))]);
  console.log(`${platform}: no development code; bytecode and assets ${megabytes.toFixed(2)} MB`);
}
