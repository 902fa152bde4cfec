// Reads `react-native config` and fails if it omits a native dependency.
const { existsSync, readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const app = require('../KnotyardApp/package.json');

const linked = JSON.parse(readFileSync(0, 'utf8')).dependencies;

const findPackageDirectory = name =>
  ['../KnotyardApp', '..']
    .map(parent => path.join(__dirname, parent, 'node_modules', name))
    .find(existsSync);

const isNative = name =>
  readdirSync(findPackageDirectory(name)).some(
    file => file === 'android' || file.endsWith('.podspec'),
  );

const expected = Object.keys(app.dependencies).filter(
  name => name !== 'react-native' && isNative(name),
);

for (const platform of ['android', 'ios']) {
  const missing = expected.filter(name => !linked[name]?.platforms[platform]);
  if (missing.length > 0) {
    console.error(`Not linked on ${platform}: ${missing.join(', ')}`);
    process.exitCode = 1;
  } else {
    console.log(`${platform}: ${expected.length} native libraries linked`);
  }
}
