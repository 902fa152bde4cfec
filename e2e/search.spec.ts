import { startThread } from '@knotyard/server/services/community/threads';
import { saveTool } from '@knotyard/server/services/stacks/catalog';
import { expect, test } from './support/fixtures';

test('Acceptance check 7: “po” gives grouped results, and “p” runs no query', async ({
  page,
  server,
}) => {
  const poppy = await server.member('Poppy Reed');
  await server.product(poppy, 'Postloom');
  await saveTool(server.context, { name: 'PostgreSQL', category: 'Database' });
  await startThread(server.context, poppy.id, {
    kind: 'discussion',
    title: 'Positioning for two audiences',
    body: 'How?',
  });
  const asked = [];
  page.on('request', request => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === '/api/v1/search') {
      asked.push(searchParams.get('q'));
    }
  });
  await page.clock.install();
  await page.goto('/search');

  await page.getByRole('searchbox').fill('p');
  await page.clock.runFor(1000);
  await page.getByRole('searchbox').fill('po');

  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Products',
    'Tools',
    'Founders',
    'Threads',
  ]);
  expect(asked).toEqual(['po']);
  await page.getByRole('button', { name: /PostgreSQL/ }).click();
  await expect(page.getByRole('heading', { name: 'PostgreSQL' })).toBeVisible();
});

test('C#, C++ and .NET are three tools, and %% is no wildcard', async ({
  page,
  server,
}) => {
  const names = ['C#', 'C++', '.NET'];
  for (const name of names) {
    await saveTool(server.context, { name, category: 'Language' });
  }
  await page.goto('/search');

  for (const name of names) {
    await page.getByRole('searchbox').fill(name);
    await expect(page.getByRole('button', { name: /Language/ })).toContainText(
      name,
    );
  }
  await page.getByRole('searchbox').fill('%%');
  await expect(page.getByText('No matches')).toBeVisible();
});
