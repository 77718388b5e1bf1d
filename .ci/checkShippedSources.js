// Fails if a source map written by `npm run export:phone` lists a file from dev/ or test/.
const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');

for (const platform of ['ios', 'android']) {
  const bundleDirectory = `output/phone/_expo/static/js/${platform}`;
  const sourcePaths = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.hbc.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(`${bundleDirectory}/${fileName}`, 'utf8')).sources);

  assert.ok(
    sourcePaths.includes('/index.ts'),
    `platform=${platform}: the source map does not list /index.ts`,
  );
  const forbiddenPaths = sourcePaths.filter((sourcePath) => /^\/(dev|test)\//.test(sourcePath));
  assert.deepEqual(forbiddenPaths, []);
  console.log(`${platform}: ${sourcePaths.length} sources, none from dev/ or test/`);
}
