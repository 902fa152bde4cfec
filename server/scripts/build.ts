import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import { buildOptions } from './buildOptions';

await rm('dist', { recursive: true, force: true });
await build({ ...buildOptions, outdir: 'dist', logLevel: 'info' });
