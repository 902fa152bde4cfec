// Fails if a Hermes bytecode file has outgrown its budget.
const { statSync } = require('node:fs');
const path = require('node:path');

const LIMIT_MB = 5;

for (const file of process.argv.slice(2)) {
  const megabytes = statSync(file).size / 1_000_000;
  const size = `${path.basename(file)}: ${megabytes.toFixed(2)} MB`;
  if (megabytes >= LIMIT_MB) {
    console.error(`${size}, and it must stay under ${LIMIT_MB} MB`);
    process.exitCode = 1;
  } else {
    console.log(size);
  }
}
