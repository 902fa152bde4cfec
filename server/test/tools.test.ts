import { deleteListing } from '../services/listings/listings';
import {
  deletePriceChange,
  deleteTool,
  savePriceChange,
  saveTool,
  updatePriceChange,
  updateTool,
} from '../services/stacks/catalog';
import { asOwner } from './support/builders';
import { verifyRevenue } from './support/revenue';
import { allPages, serverForEachTest } from './support/server';
import { addTools, hideProduct, productUsing, restack } from './support/stacks';

const server = serverForEachTest();

let ada;
beforeEach(async () => {
  ada = await server.member('Ada');
});

const using = (name, ...uses) => productUsing(server, ada, name, ...uses);

const listed = async (filter?) => {
  await server.runJobs();
  const tools = await allPages(server.visitor.listTools, filter);
  return tools.map(({ name, productCount }) => `${name} ${productCount}`);
};

describe('the list of tools', () => {
  it('runs from most used to least, within a category if one is given', async () => {
    await addTools(server, 'Hosting', ['Skyrack', 'barebox', 'Dockside']);
    await addTools(server, 'Payments', ['Tillpay']);
    await using(
      'One',
      ['Dockside', '2025-01'],
      ['Tillpay', '2025-01'],
      ['Homemade', '2025-01'],
    );
    await using(
      'Two',
      ['Skyrack', '2025-01', '2025-06'],
      ['Tillpay', '2025-01'],
    );

    expect(await listed()).toEqual([
      'Tillpay 2',
      'Dockside 1',
      'Homemade 1',
      'barebox 0',
      'Skyrack 0',
    ]);
    expect(await listed({ category: 'Hosting' })).toEqual([
      'Dockside 1',
      'barebox 0',
      'Skyrack 0',
    ]);
    expect((await server.visitor.listTools()).categories).toEqual([
      'Hosting',
      'Payments',
      'Other',
    ]);
  });

  it('pages through tools with equal counts and the longest names', async () => {
    const names = Array.from(
      { length: 45 },
      (_, index) => '🧰'.repeat(58) + (10 + index),
    );
    await addTools(server, 'Hosting', names);

    expect(await listed()).toEqual(names.map(name => `${name} 0`));
  });

  it('recounts after a restack, a hiding and a deletion', async () => {
    await addTools(server, 'Hosting', ['Dockside']);
    const products = [];
    for (const name of ['A', 'B', 'C', 'D']) {
      products.push(await using(name, ['Dockside', '2025-01']));
    }
    expect(await listed()).toEqual(['Dockside 4']);

    await restack(server, products[0]);
    expect(await listed()).toEqual(['Dockside 3']);
    await hideProduct(server, products[1]);
    expect(await listed()).toEqual(['Dockside 2']);
    await deleteListing(server.context, asOwner(products[2]));
    expect(await listed()).toEqual(['Dockside 1']);
    await server.sql('update products set hidden_by = null');
    expect(await listed()).toEqual(['Dockside 2']);
    await server.sql('delete from users');
    expect(await listed()).toEqual(['Dockside 0']);
  });

  it('drops a name that only a hidden product typed in', async () => {
    await hideProduct(
      server,
      await using('Spam', ['Buy followers', '2025-01']),
    );

    expect(await listed()).toEqual([]);
    expect((await server.visitor.listTools()).categories).toEqual([]);
  });
});

describe('a tool’s products', () => {
  it('come by verified MRR, then newest, without leavers or hidden ones', async () => {
    const { Dockside: id } = await addTools(server, 'Hosting', ['Dockside']);
    const use = ['Dockside', '2025-01'];
    await verifyRevenue(server, await using('Small', use), { mrr: 5_000 });
    const large = await server.product(ada, 'Large');
    await verifyRevenue(server, large, { mrr: 900_000 });
    await restack(server, large, use);
    const unverified = Array.from({ length: 21 }, (_, index) => `P${index}`);
    for (const name of unverified) {
      await using(name, use);
    }
    await using('Left', [...use, '2025-02']);
    await hideProduct(server, await using('Hidden', use));

    const all = await allPages(server.visitor.listToolProducts, { id });
    expect(all.map(({ name }) => name)).toEqual([
      'Large',
      'Small',
      ...unverified.reverse(),
    ]);
    expect((await server.visitor.getTool({ id })).products).toEqual(
      all.slice(0, 5),
    );
  });
});

describe('keeping the catalog', () => {
  const RISE = {
    tool: 'Dockside',
    date: '2026-01-05',
    oldPrice: 2000,
    newPrice: 2500,
  };
  const pricesOf = async id =>
    (await server.visitor.getTool({ id })).priceChanges;

  it('knows a tool and a category again in any letter case', async () => {
    await addTools(server, 'Hosting', ['Skyrack']);
    await using('One', ['ca$h host', '2025-01']);
    await saveTool(server.context, {
      name: ' Ca$h  Host ',
      category: 'HOSTING',
    });

    expect(await listed({ category: 'Hosting' })).toEqual([
      'Ca$h Host 1',
      'Skyrack 0',
    ]);
  });

  it('refuses to give a tool another’s name', async () => {
    const { Skyrack } = await addTools(server, 'Hosting', [
      'Skyrack',
      'Dockside',
    ]);

    await expect(
      updateTool(server.context, Skyrack, {
        name: 'dockside',
        category: 'Hosting',
      }),
    ).rejects.toMatchObject({ code: 'conflict' });
  });

  it('takes a deleted tool out of stacks and their checklists', async () => {
    const { A } = await addTools(server, 'Hosting', ['A']);
    const { id } = await using(
      'One',
      ['A', '2025-01'],
      ['B', '2025-01'],
      ['C', '2025-01'],
    );
    expect((await server.visitor.getProduct({ id })).completeness).toBe(17);

    await deleteTool(server.context, A);

    expect(await server.visitor.getProduct({ id })).toMatchObject({
      completeness: 0,
      stack: [{ name: 'B' }, { name: 'C' }],
    });
    await expect(server.visitor.getTool({ id: A })).rejects.toMatchObject({
      status: 404,
    });
  });

  it('knows a price change again by its tool and date', async () => {
    const { toolId } = await savePriceChange(server.context, {
      ...RISE,
      note: 'Pro plan',
    });
    await savePriceChange(server.context, {
      ...RISE,
      tool: 'DOCKSIDE',
      newPrice: 3000,
    });

    expect(await pricesOf(toolId)).toMatchObject([
      { date: '2026-01-05', newPrice: 3000, note: 'Pro plan' },
    ]);
  });

  it('edits and deletes a price change, one to a day', async () => {
    const first = await savePriceChange(server.context, RISE);
    const second = await savePriceChange(server.context, {
      ...RISE,
      date: '2026-02-01',
    });

    await expect(
      updatePriceChange(server.context, second.id, RISE),
    ).rejects.toMatchObject({ code: 'conflict' });
    await deletePriceChange(server.context, first.id);
    await updatePriceChange(server.context, second.id, RISE);

    expect(await pricesOf(first.toolId)).toMatchObject([
      { id: second.id, date: RISE.date },
    ]);
  });

  it('refuses a price change that changes nothing', async () => {
    await expect(
      savePriceChange(server.context, { ...RISE, newPrice: 2000 }),
    ).rejects.toMatchObject({
      details: { faults: { newPrice: 'This is the same as the old price.' } },
    });
  });
});
