import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import { build } from 'vite';
import { listen, stopListening } from './listen';
import { PREVIEW_CONFIG, PREVIEW_SETTINGS_PATH } from './preview';

interface PreviewBuild {
  directory: string;
  remove(): Promise<void>;
}

interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Builds the browser preview for production, in a temporary directory. */
export const buildPreview = async (): Promise<PreviewBuild> => {
  const directory = await mkdtemp(join(tmpdir(), 'knotyard-preview-'));
  await build({
    configFile: PREVIEW_CONFIG,
    logLevel: 'error',
    build: { outDir: directory },
  });
  return { directory, remove: () => rm(directory, { recursive: true }) };
};

/** Serves the build in `root`, configured to call the API at `serverUrl`. */
export const servePreviewBuild = async (
  root: string,
  serverUrl: string,
): Promise<PreviewServer> => {
  const server = createServer(
    express()
      .get(PREVIEW_SETTINGS_PATH, (_, response) => response.json({ serverUrl }))
      .use(express.static(root))
      .use((_, response) => response.sendFile('index.html', { root })),
  );
  return {
    url: `http://${await listen(server)}`,
    close: () => stopListening(server),
  };
};
