import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { dayOf, shiftDay } from '@knotyard/contract/calendar';
import { createScratchDatabase } from '@knotyard/dev/postgres';
import { createSender } from '@knotyard/dev/standIns/billingSource/sender';
import { startMailbox } from '@knotyard/dev/standIns/mailbox';
import { createRecorder } from '@knotyard/dev/standIns/recorder';
import { createApiClient } from '@knotyard/server/test/support/apiClient';
import {
  subscribed,
  synced,
  TEST_SOURCE,
} from '@knotyard/server/test/support/revenue';
import { spawnServer } from '@knotyard/server/test/support/serverProcess';
import { test as base, expect } from './support/fixtures';
import { servePreview } from './support/servePreview';
import { completeSignIn } from './support/signIn';

const REPOSITORY_ROOT = new URL('..', import.meta.url);
const DAY_MS = 86_400_000;

const test = base.extend({
  /** Replaces the in-process server with the built one, on an empty database. */
  server: async ({}, provide) => {
    const database = await createScratchDatabase();
    const mail = createRecorder();
    const mailbox = await startMailbox(mail);
    const options = {
      cwd: REPOSITORY_ROOT,
      env: {
        PATH: process.env.PATH,
        DATABASE_URL: database.url,
        PUBLIC_URL: 'https://knotyard.example',
        APP_SECRET: randomBytes(32).toString('hex'),
        SMTP_URL: mailbox.smtpUrl,
        MAIL_FROM: 'Knotyard <hello@knotyard.example>',
        BILLING_SOURCES: JSON.stringify([TEST_SOURCE]),
        HOST: '127.0.0.1',
        PORT: '0',
        npm_config_update_notifier: 'false',
      },
    };
    const runScript = (...args) =>
      promisify(execFile)('npm', ['run', ...args], options);

    let serverProcess;
    try {
      await runScript('build');
      await runScript('migrate');
      serverProcess = spawnServer('npm', ['start'], options);
      await provide({ url: await serverProcess.waitForUrl(), mail, runScript });
    } finally {
      await serverProcess?.kill('SIGTERM');
      await mailbox.close();
      await database.drop();
    }
  },

  baseURL: async ({ server }, provide) => {
    const preview = await servePreview(server.url);
    await provide(preview.url);
    await preview.close();
  },
});

// The production server uses the real clock, and its board changes at midnight.
test.beforeEach(async ({}, testInfo) => {
  const msUntilMidnight = DAY_MS - (Date.now() % DAY_MS);
  if (msUntilMidnight < testInfo.timeout) {
    testInfo.setTimeout(testInfo.timeout + msUntilMidnight);
    await sleep(msUntilMidnight);
  }
});

test('on the production build, imported products are ranked by signed revenue and upvoted', async ({
  page,
  server,
}, testInfo) => {
  const today = dayOf(new Date());
  const api = createApiClient(server.url);
  const upvoteButton = page.getByRole('button', { name: 'Upvote Postloom,' });

  await test.step('the operator imports a spreadsheet', async () => {
    const csvPath = testInfo.outputPath('products.csv');
    const rows = [
      'name,website,owner email,launch date,billing source,billing account',
      `Postloom,postloom.example,mira@example.com,${today},${TEST_SOURCE.id},postloom`,
      `Tidepool,tidepool.example,jonas@example.com,${today},${TEST_SOURCE.id},tidepool`,
    ];
    await writeFile(csvPath, rows.join('\n'));

    const { stdout } = await server.runScript(
      'import',
      '--',
      'products',
      csvPath,
    );

    expect(stdout).toContain('Imported 2 rows.');
  });

  await test.step('the billing source sends each account’s history', async () => {
    const sendEvent = createSender(server.url, TEST_SOURCE);
    const events = [
      subscribed('sub-1', shiftDay(today, -365), 40_000, {
        account: 'postloom',
      }),
      subscribed('sub-2', shiftDay(today, -365), 50_000, {
        account: 'tidepool',
      }),
      subscribed('sub-3', shiftDay(today, -10), 25_000, {
        account: 'tidepool',
      }),
      synced(new Date(), 'postloom'),
      synced(new Date(), 'tidepool'),
    ];

    for (const event of events) {
      expect((await sendEvent(event)).status).toBe(200);
    }

    await expect
      .poll(async () => (await api.listRanking({ metric: 'mrr' })).items)
      .toMatchObject([
        { product: { verifiedMrr: 75_000 } },
        { product: { verifiedMrr: 40_000 } },
      ]);
  });

  await test.step('a visitor browses the board and the rankings', async () => {
    await page.goto('/');
    await expect(page.getByText('2 launches today')).toBeVisible();

    await page.getByRole('tab', { name: 'Rankings' }).click();

    await expect(
      page.getByRole('button', { name: /Tidepool|Postloom/ }),
    ).toHaveText([/Tidepool.*\$750/, /Postloom.*\$400/]);
  });

  await test.step('they sign in with a mailed code and upvote', async () => {
    await page.getByRole('tab', { name: 'Launches' }).click();
    await upvoteButton.click();

    await completeSignIn(page, server, 'ada@example.com');

    await expect(upvoteButton).toHaveAccessibleName(/, 1 vote/);
    await expect
      .poll(async () => (await api.listLaunches()).items[0])
      .toMatchObject({ product: { name: 'Postloom' }, upvotes: 1 });
  });
});
