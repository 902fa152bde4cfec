// Reads `react-native config` and fails if it leaves out a native dependency.
const { existsSync, readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const app = require('../KnotyardApp/package.json');
const overrides = require('../KnotyardApp/react-native.config');

const linked = JSON.parse(readFileSync(0, 'utf8')).dependencies;

const folderOf = name =>
  ['../KnotyardApp', '..']
    .map(parent => path.join(__dirname, parent, 'node_modules', name))
    .find(existsSync);

const isNative = name =>
  readdirSync(folderOf(name)).some(
    file => file === 'android' || file.endsWith('.podspec'),
  );

const native = Object.keys(app.dependencies).filter(
  name => name !== 'react-native' && isNative(name),
);

for (const platform of ['android', 'ios']) {
  const wanted = native.filter(
    name => overrides.dependencies[name]?.platforms[platform] !== null,
  );
  const missing = wanted.filter(name => !linked[name]?.platforms[platform]);
  if (missing.length > 0) {
    console.error(`Not linked on ${platform}: ${missing.join(', ')}`);
    process.exitCode = 1;
  } else {
    console.log(`${platform}: ${wanted.length} native libraries linked`);
  }
}
