import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import { dependencies } from '../package.json';

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: {
    index: 'index.ts',
    migrate: 'migrate.ts',
    import: 'scripts/import.ts',
  },
  outdir: 'dist',
  bundle: true,
  splitting: true,
  sourcemap: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  // The contract is TypeScript, so it is compiled in; libraries stay installed.
  external: Object.keys(dependencies).filter(
    name => !name.startsWith('@knotyard/'),
  ),
  logLevel: 'info',
});
