// Exports the release bundles, and fails if either contains development code.
const { execSync } = require('node:child_process');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');
const { EXPO_ENVIRONMENT } = require('./expoEnvironment');

const OUTPUT_DIRECTORY = 'dist/bundles';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|test)\/|^\/src\/.*__tests__/;

function readJson(file) {
  return JSON.parse(readFileSync(file, 'utf8'));
}

function exportBundles() {
  // Hermes ships no compiler for Linux on Arm.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  execSync(
    `expo export --platform android --platform ios --source-maps --output-dir ${OUTPUT_DIRECTORY} ${hasCompiler ? '' : '--no-bytecode'}`,
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        ...EXPO_ENVIRONMENT,
        API_BASE_URL: 'https://api.example.com',
      },
    },
  );
  return readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json')).fileMetadata;
}

function checkBundle(platform, bundlePath) {
  const { sources } = readJson(`${bundlePath}.map`);
  if (!sources.includes('/App.jsx')) {
    throw new Error(`The ${platform} source map does not list /App.jsx`);
  }
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_SOURCE_PATTERN.test(source),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${developmentSources.join(', ')}`,
    );
  }
  const sizeInMegabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${sizeInMegabytes} MB, no development code`);
}

for (const [platform, { bundle }] of Object.entries(exportBundles())) {
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, bundle));
}
