// Fails if a source map lists a file that only development may use.
const { readFileSync } = require('node:fs');
const path = require('node:path');

const REPOSITORY = path.resolve(__dirname, '..');
const UNSHIPPED = /(^|\/)(dev|test|e2e|bench)\/|\.(test|spec)\./;
const THIRD_PARTY = /(^|\/)node_modules\/(?!@knotyard\/)/;

for (const map of process.argv.slice(2)) {
  const { sources } = JSON.parse(readFileSync(map, 'utf8'));
  const strays = sources
    .map(source => path.resolve(path.dirname(map), source))
    .map(file => path.relative(REPOSITORY, file))
    .filter(file => UNSHIPPED.test(file) && !THIRD_PARTY.test(file));

  const name = path.basename(map, '.map');
  if (strays.length > 0) {
    console.error(`${name} must not ship ${strays.join(', ')}`);
    process.exitCode = 1;
  } else {
    console.log(`${name}: ${sources.length} sources, none for development`);
  }
}
