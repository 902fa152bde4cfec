import type { BuildOptions } from 'esbuild';
import { dependencies } from '../package.json';

export const buildOptions: BuildOptions = {
  entryPoints: {
    index: 'index.ts',
    migrate: 'migrate.ts',
    import: 'scripts/import.ts',
  },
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
};
