import { startBackend } from '@knotyard/dev/backend';
import { LOOPBACK } from '@knotyard/dev/listen';
import { createScratchDatabase } from '@knotyard/dev/postgres';
import { fillWithSample } from '@knotyard/dev/sampleDatabase';
import { migrate } from '@knotyard/server/db/migrate';
import { createBuilders } from '@knotyard/server/test/support/builders';
import { test as base, expect } from '@playwright/test';
import { servePreview } from './servePreview';

export { expect };

const FILL = { empty: ({ url }) => migrate(url), sample: fillWithSample };

// Chromium logs this itself for each refusal or outage that a test brings on.
const PROVOKED = /^(Failed to load resource|WebSocket connection to)/;

const watchForFaults = (context, faults) => {
  context.on('weberror', failure => faults.push(failure.error().stack));
  context.on('console', message => {
    if (message.type() === 'error' && !PROVOKED.test(message.text())) {
      faults.push(message.text());
    }
  });
  context.on('request', request => {
    const { protocol, hostname } = new URL(request.url());
    // `.example` is reserved: it stands for a site that a person chose to open.
    const isChosen =
      request.isNavigationRequest() && hostname.endsWith('.example');
    if (protocol.startsWith('http') && hostname !== LOOPBACK && !isChosen) {
      faults.push(`Asked another host for ${request.url()}`);
    }
  });
  return context.route(/^https?:\/\/[^/]+\.example\//, route =>
    route.fulfill({ body: 'Another website' }),
  );
};

export const test = base.extend({
  /** What the database starts with: `test.use({ data: 'sample' })`. */
  data: ['empty', { option: true }],

  templateFor: [
    async ({}, provide) => {
      const templates = new Map();
      await provide(async data => {
        if (!templates.has(data)) {
          templates.set(data, await createScratchDatabase());
          await FILL[data](templates.get(data));
        }
        return new URL(templates.get(data).url).pathname.slice(1);
      });
      await Promise.all([...templates.values()].map(({ drop }) => drop()));
    },
    { scope: 'worker' },
  ],

  /** The real server on a database of its own, with the server tests' builders. */
  server: async ({ data, templateFor }, provide) => {
    const database = await createScratchDatabase(await templateFor(data));
    const backend = await startBackend({ databaseUrl: database.url });
    await provide({ ...backend, ...createBuilders(backend) });
    await backend.close();
    await database.drop();
  },

  /** `page.goto('/')` opens the app; the website is at `server.url`. */
  baseURL: async ({ server }, provide) => {
    const preview = await servePreview(server.url);
    server.sendAppLinksTo(preview.url);
    await provide(preview.url);
    await preview.close();
  },

  faults: async ({}, provide) => {
    const faults = [];
    await provide(faults);
    expect(faults).toEqual([]);
  },

  context: async ({ context, faults }, provide) => {
    await watchForFaults(context, faults);
    await provide(context);
  },

  /** A second person's browser. */
  otherPage: async ({ browser, baseURL, faults }, provide) => {
    const context = await browser.newContext({ baseURL });
    await watchForFaults(context, faults);
    await provide(await context.newPage());
    await context.close();
  },
});
