import { operatorServerForEachTest } from '../support/operator';
import { addInvestor } from '../support/stacks';
import { browseAs } from '../support/website';

const server = operatorServerForEachTest();

const getPrimaryLinks = async user => {
  const { html } = await (await browseAs(server, user)).get('/me');
  return html
    .querySelectorAll('header a.filled')
    .map(link => link.getAttribute('href'));
};

test('links an operator to the reports', async () => {
  expect(await getPrimaryLinks(server.operator)).toEqual(['/operator']);
});

test('links an investor to the products that they watch', async () => {
  const investor = await server.member('Ada');
  await addInvestor(server, { userId: investor.id });

  expect(await getPrimaryLinks(investor)).toEqual(['/investing']);
});

test('shows a founder neither link', async () => {
  expect(await getPrimaryLinks(await server.member('Bo'))).toEqual([]);
});
