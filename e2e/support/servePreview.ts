import { createServer } from 'node:http';
import { listen, stopListening } from '@knotyard/dev/listen';
import { PREVIEW_SETTINGS_PATH } from '@knotyard/dev/preview';
import express from 'express';

export const servePreview = async serverUrl => {
  const root = process.env.PREVIEW_BUILD;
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
