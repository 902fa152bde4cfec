import {
  openThread,
  reply,
  ship,
} from '@knotyard/server/test/support/community';
import { expect, test } from './support/fixtures';

const scrollUntil = async (page, step, check) => {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, step);
    await check({ timeout: 300 });
  }).toPass({ intervals: [0] });
};

test('a long thread pages to its end, and shows a reply made meanwhile', async ({
  page,
  server,
}) => {
  const ada = await server.member('Ada');
  const thread = await openThread(server, ada);
  for (let number = 1; number <= 45; number++) {
    await reply(server, ada, thread, `Thought ${number}.`);
  }

  await page.goto('/community');
  await page.getByText(thread.title).click();
  await scrollUntil(page, 500, briefly =>
    expect(page.getByText('Thought 45.')).toBeInViewport(briefly),
  );

  const opened = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Reply', exact: true }).click();
  const website = await opened;
  await expect(website).toHaveURL(`${server.url}/threads/${thread.id}`);
  await reply(server, await server.member('Bo'), thread, 'Charge by seat.');
  await website.close();

  await expect(page.getByText('Charge by seat.')).toBeInViewport();
  await expect(
    page.getByRole('heading', { name: '46 replies' }),
  ).toBeInViewport();
});

test('a shipping update arrives live, without moving what is being read', async ({
  page,
  server,
}) => {
  const product = await server.product(await server.member('Ada'), 'Tidepool');
  for (let number = 1; number <= 30; number++) {
    await ship(server, product, `Release ${number}.`);
  }
  const connected = page.waitForEvent('websocket');
  await page.goto('/community');
  await connected;
  await page.getByRole('tab', { name: 'Shipping now' }).click();
  await expect(page.getByText('Release 30.')).toBeVisible();

  await ship(server, product, 'Release 31.');
  await expect(page.getByText('Release 31.')).toBeInViewport({ ratio: 1 });

  await scrollUntil(page, 80, briefly =>
    expect(page.getByText('Release 30.')).not.toBeInViewport(briefly),
  );
  const beingRead = page.getByText('Release 27.');
  await beingRead.hover();
  const { y } = await beingRead.boundingBox();

  await ship(server, product, 'Release 32.');
  await expect(page.getByText('Release 32.')).toBeAttached();
  await expect
    .poll(async () => (await beingRead.boundingBox()).y)
    .toBeCloseTo(y, -1);
});
