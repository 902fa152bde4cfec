import { serverForEachTest } from './support/server';

const server = serverForEachTest();

const launchProducts = async (mrrByName: Record<string, number | null>) => {
  const owner = await server.member('Ada');
  const products = [];
  for (const [name, verifiedMrr] of Object.entries(mrrByName)) {
    const product = await server.product(owner, name);
    await server.launch(await product.update({ verifiedMrr }));
    products.push(product);
  }
  return products;
};

const listNamesByMrr = async () => {
  const { items } = await server.visitor.listLaunches({ sort: 'mrr' });
  return items.map(({ product }) => product.name);
};

it('sorts by verified MRR, with unverified products last', async () => {
  await launchProducts({ Unverified: null, Zero: 0, Low: 100, High: 900 });

  expect(await listNamesByMrr()).toEqual(['High', 'Low', 'Zero', 'Unverified']);
});

it('follows an MRR change after the launch', async () => {
  const [first] = await launchProducts({ First: 900, Second: 100 });
  await first.update({ verifiedMrr: null });

  expect(await listNamesByMrr()).toEqual(['Second', 'First']);
});
