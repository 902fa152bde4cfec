import { monthOf, shiftMonth, startOf } from '@knotyard/contract/calendar';
import { saveJob } from '@knotyard/server/services/directory/jobs';
import { savePriceChange } from '@knotyard/server/services/stacks/catalog';
import { verifyRevenue } from '@knotyard/server/test/support/revenue';
import {
  addInvestor,
  addTools,
  JOB,
  productUsing,
} from '@knotyard/server/test/support/stacks';
import { expect, test } from './support/fixtures';

const openFromMenu = async (page, name) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Menu' }).click();
  await page.getByRole('menuitem', { name }).click();
};

test('A visitor follows a price rise to where its users went, and reads the report', async ({
  page,
  server,
}) => {
  const month = monthOf(server.context.clock());
  await addTools(server, 'Hosting', ['Harborhost', 'Dock|side *2*']);
  await productUsing(
    server,
    await server.member('Ada'),
    'Postloom',
    ['Harborhost', '2024-01', month],
    ['Dock|side *2*', month],
  );
  await savePriceChange(server.context, {
    tool: 'Harborhost',
    date: `${month}-01`,
    oldPrice: 2000,
    newPrice: 2500,
  });
  server.clock.set(startOf(shiftMonth(month, 1)).toISOString());
  await server.runJobs();

  await openFromMenu(page, 'Stacks & Tools');
  await page.getByRole('button', { name: /Harborhost/ }).click();
  await expect(page.getByText('+25%')).toBeVisible();
  await page.getByRole('button', { name: '1 to Dock|side *2*' }).click();
  await page.getByRole('button', { name: /Postloom/ }).click();
  await expect(page.getByRole('heading', { name: 'Postloom' })).toBeVisible();

  await openFromMenu(page, 'Stacks & Tools');
  await page.getByRole('button', { name: /Monthly Stack Reports/ }).click();
  await page.getByRole('button', { name: /biggest gain/ }).click();
  await expect(
    page.getByRole('row', { name: 'Harborhost Dock|side *2* 1' }),
  ).toBeVisible();
});

test('A visitor narrows the directory to an angel, then to a verified employer', async ({
  page,
  server,
}) => {
  const ada = await server.member('Ada');
  const voxnote = await server.product(ada, 'Voxnote');
  await verifyRevenue(server, voxnote, { mrr: 2_100_000 });
  await saveJob(server.context, (await server.product(ada, 'Shelfie')).id, JOB);
  await saveJob(server.context, voxnote.id, {
    ...JOB,
    title: 'Mobile engineer',
    currency: 'JPY',
  });
  await addInvestor(server);
  await addInvestor(server, {
    name: 'Mira Osei',
    type: 'angel',
    checkMinCents: 500_000,
  });

  await openFromMenu(page, 'Investor directory');
  await expect(page.getByText('Northlight Fund')).toBeVisible();
  await page.getByRole('radio', { name: 'Up to $50K' }).click();
  await expect(page.getByText('Northlight Fund')).toBeHidden();
  await expect(page.getByText('Mira Osei')).toBeVisible();

  await page.getByRole('tab', { name: 'Jobs' }).click();
  await expect(page.getByText('€80K–100K')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Verified revenue' }).click();
  await expect(page.getByText('€80K–100K')).toBeHidden();
  await expect(page.getByText('¥8M–10M')).toBeVisible();
  await expect(page.getByText('$21K MRR')).toBeVisible();

  const opened = page.context().waitForEvent('page');
  await page.getByRole('link', { name: /Apply for Mobile engineer/ }).click();
  await expect(await opened).toHaveURL(JOB.applyUrl);
});
