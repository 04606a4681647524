// Fails if regenerating from openapi.yaml changes a generated file.
const { execSync } = require('node:child_process');
const { readFileSync } = require('node:fs');

const GENERATED_FILES = execSync('git ls-files "*.gen.go" src/api/schema.d.ts')
  .toString()
  .trim()
  .split('\n');

const previousContents = GENERATED_FILES.map(file => readFileSync(file));
execSync('npm run --silent generate', { stdio: 'inherit' });
const staleFiles = GENERATED_FILES.filter(
  (file, index) => !readFileSync(file).equals(previousContents[index]),
);

if (staleFiles.length > 0) {
  console.error(
    `These files were out of date with openapi.yaml and are now regenerated:\n${staleFiles.join('\n')}`,
  );
  process.exitCode = 1;
}
