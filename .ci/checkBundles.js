// Fails if a production bundle in dist/ was built from a file in dev/, test/ or e2e/.
const assert = require('node:assert/strict');
const fs = require('node:fs');

for (const platform of ['ios', 'android']) {
  const directory = `dist/_expo/static/js/${platform}`;
  const sourceMapName = fs.readdirSync(directory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(fs.readFileSync(`${directory}/${sourceMapName}`, 'utf8'));

  assert.ok(sources.includes('/src/services/device/index.ts'), `${platform}: no device services`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|e2e)\//.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or e2e/`);
}
