import { converse } from '@knotyard/server/test/support/inbox';
import {
  playSource,
  subscribed,
  synced,
} from '@knotyard/server/test/support/revenue';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

/** The preview's gateway has no token, so this stands for Ada's phone. */
const founderWithPhone = async server => {
  const ada = await server.member('Ada');
  await ada.api.registerDevice({ token: 'phone-of-ada', platform: 'ios' });
  return ada;
};

test('Acceptance check 5: passing 10K MRR shows once in Milestones, and is pushed to the owner', async ({
  page,
  server,
}) => {
  const ada = await founderWithPhone(server);
  const source = playSource(server, server.context.settings.BILLING_SOURCES[0]);
  const now = server.clock.now();
  await source.link(await server.product(ada, 'Tidepool'));
  await source.deliver(subscribed('first', now, 900_000), synced(now));
  await signIn(page, server, ada.email);
  server.pushes.sent.length = 0;

  await source.deliver(subscribed('second', now, 150_000));
  await page.getByRole('button', { name: 'Tidepool passed $10K MRR' }).click();
  await expect(page).toHaveURL(/\/me\/listings\/\d+/);
  await source.deliver(subscribed('third', now, 50_000));

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Community' }).click();
  await page.getByRole('tab', { name: 'Milestones' }).click();
  await expect(
    page.getByRole('button', { name: /Passed \$10K MRR/ }),
  ).toHaveCount(1);
  expect(server.pushes.sent).toMatchObject([
    { token: 'phone-of-ada', title: 'Tidepool passed $10K MRR' },
  ]);
});

test('Acceptance check 6: with push off for messages, one shows in the app and isn’t pushed', async ({
  page,
  server,
}) => {
  const ada = await founderWithPhone(server);
  await converse(server, await server.member('Ben'), ada);
  await server.runJobs();

  await signIn(page, server, ada.email);
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: 'Notification settings' }).click();
  const push = page.getByRole('switch', { name: 'New message: Push' });
  await push.click();
  await expect(push).not.toBeChecked();
  await expect(push).toBeEnabled();
  await page.getByRole('button', { name: 'Back' }).click();

  await converse(server, await server.member('Nora'), ada, 'Time for a call?');
  await server.runJobs();

  await expect(page.getByText('2 unread')).toBeVisible();
  await page.getByRole('button', { name: /Nora sent you a message/ }).click();
  await expect(page).toHaveURL(/\/conversations\/\d+/);
  expect(server.pushes.sent).toMatchObject([
    { title: 'Ben sent you a message' },
  ]);
});
