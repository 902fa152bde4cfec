import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PREVIEW_CONFIG } from '@knotyard/dev/preview';
import { build } from 'vite';

/** Builds the browser preview once, for every test to serve. */
export default async () => {
  const outDir = await mkdtemp(join(tmpdir(), 'knotyard-preview-'));
  await build({
    configFile: PREVIEW_CONFIG,
    logLevel: 'error',
    build: { outDir },
  });
  process.env.PREVIEW_BUILD = outDir;
  return () => rm(outDir, { recursive: true });
};
