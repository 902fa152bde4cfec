import { fileURLToPath } from 'node:url';
import { createServer } from 'vite';
import type { Backend } from './backend';
import { LOOPBACK } from './listen';
import type { Frontend } from './workbench';

export const PREVIEW_CONFIG = fileURLToPath(
  new URL('app/vite.config.ts', import.meta.url),
);

/** Where the preview asks for `{ serverUrl }`. */
export const PREVIEW_SETTINGS_PATH = '/preview.json';

export const startPreview = async (
  { url: serverUrl, sendAppLinksTo }: Backend,
  port: number,
): Promise<Frontend> => {
  const vite = await createServer({
    configFile: PREVIEW_CONFIG,
    server: { host: LOOPBACK, port, strictPort: true },
    logLevel: 'warn',
    clearScreen: false,
    plugins: [
      {
        name: 'preview-settings',
        configureServer: ({ middlewares }) => {
          middlewares.use(PREVIEW_SETTINGS_PATH, (_, response) =>
            response.end(JSON.stringify({ serverUrl })),
          );
        },
      },
    ],
  });
  await vite.listen();
  const previewUrl = `http://${LOOPBACK}:${port}`;
  sendAppLinksTo(previewUrl);
  return { howToOpen: previewUrl, close: () => vite.close() };
};
