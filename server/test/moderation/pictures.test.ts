import {
  operatorServerForEachTest,
  submitContentAction,
  submitUserAction,
} from '../support/operator';
import { createPopulatedAccount } from '../support/populatedAccount';

const server = operatorServerForEachTest();

const fetchStatus = async url => (await fetch(url, { method: 'HEAD' })).status;

let product;
beforeEach(async () => {
  const { content } = await createPopulatedAccount(server);
  product = await server.visitor.getProduct({ id: content.product.id });
});

it('returns 404 for the logo of a removed product', async () => {
  await submitContentAction(server, 'Remove', 'product', product);

  expect(await fetchStatus(product.logoUrl)).toBe(404);
});

it('serves the logo again once the product is restored', async () => {
  await submitContentAction(server, 'Remove', 'product', product);
  await submitContentAction(server, 'Restore', 'product', product);

  expect(await fetchStatus(product.logoUrl)).toBe(200);
});

it('returns 404 for the avatar of a suspended user', async () => {
  await submitUserAction(server, 'Suspend', product.owner);

  expect(await fetchStatus(product.owner.avatarUrl)).toBe(404);
});
