// Fails if an exported release bundle holds a module from dev/ or from the test support code.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import process from 'node:process';

// Expo writes each source's path from the project root, with a leading slash.
const APP_SOURCE = '/src/App.tsx';
const NON_RELEASE_SOURCE_PATTERN = /^\/(dev|e2e|test-support)\//;

function readSources(bundleDirectory) {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((sourceMap) => JSON.parse(sourceMap).sources);
}

const exportDirectory = process.argv[2];

for (const platform of ['ios', 'android']) {
  const sources = readSources(path.join(exportDirectory, '_expo/static/js', platform));
  assert.ok(sources.includes(APP_SOURCE), `${platform} source map does not list ${APP_SOURCE}`);
  assert.deepEqual(
    sources.filter((source) => NON_RELEASE_SOURCE_PATTERN.test(source)),
    []
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
