import type { Server } from 'node:http';
import { appLink } from '@knotyard/contract/website';
import onHeaders from 'on-headers';

/**
 * Stands in for the phone's system, which hands a redirect to the app's own
 * scheme over to the app. A browser can't, so it is sent to the preview.
 */
export const sendAppLinksTo = (server: Server, previewUrl: string): void => {
  server.prependListener('request', (_, response) =>
    onHeaders(response, () => {
      const link = String(response.getHeader('Location'));
      if (link.startsWith(appLink('/'))) {
        const query = new URLSearchParams({ link });
        response.setHeader('Location', `${previewUrl}/app-link.html?${query}`);
      }
      // It would cut the preview off from the window that it opened.
      response.removeHeader('Cross-Origin-Opener-Policy');
    }),
  );
};
