import { applyAsInvestor } from '../../services/directory/applications';
import { getRowTitles, operatorServerForEachTest } from '../support/operator';
import { addTools, productUsing, TERMS } from '../support/stacks';

const server = operatorServerForEachTest();

const submit = (...parameters) => server.operatorBrowser.submit(...parameters);

describe('an investor application', () => {
  const PATH = '/operator/investors';
  let ada;
  beforeEach(async () => {
    ada = await server.member('Ada');
    await applyAsInvestor(server.context, ada.id, TERMS);
  });

  const getState = async () => ({
    role: (await ada.api.getMe()).role,
    isListed: (await server.visitor.listInvestors()).items.length > 0,
    isPending: (await server.operatorBrowser.get(PATH)).text.includes(
      'Approve this investor',
    ),
  });
  const NOT_AN_INVESTOR = {
    role: 'founder',
    isListed: false,
    isPending: false,
  };

  it('becomes a verified investor when approved', async () => {
    await submit(PATH, 'Approve');

    expect(await getState()).toEqual({
      role: 'investor',
      isListed: true,
      isPending: false,
    });
  });

  it('is deleted when declined', async () => {
    await submit(PATH, 'Decline');

    expect(await getState()).toEqual(NOT_AN_INVESTOR);
  });

  it('can be removed after approval', async () => {
    await submit(PATH, 'Approve');

    await submit(PATH, 'Remove');

    expect(await getState()).toEqual(NOT_AN_INVESTOR);
  });

  it('is not approved if it changed after the page was loaded', async () => {
    const stalePage = await server.operatorBrowser.get(PATH);
    await applyAsInvestor(server.context, ada.id, { ...TERMS, name: 'Other' });

    expect((await stalePage.submit('Approve')).status).toBe(404);
    expect(await getState()).toMatchObject({ isListed: false });
  });
});

describe('tools', () => {
  const PRICE_CHANGE = {
    date: '2026-03-01',
    oldPrice: '20',
    newPrice: '25.50',
  };
  let id, toolPath;
  beforeEach(async () => {
    ({ Harbour: id } = await addTools(server, 'Hosting', ['Harbour']));
    toolPath = `/operator/tools/${id}`;
  });

  const getTool = () => server.visitor.getTool({ id });

  it('creates a tool', async () => {
    const tool = { name: 'Ledger', category: 'Billing' };

    await submit('/operator/tools', 'Add tool', tool);

    expect((await server.visitor.listTools()).items[1]).toMatchObject(tool);
  });

  it('rejects a new tool with an existing name, and keeps the original', async () => {
    const { faults } = await submit('/operator/tools', 'Add tool', {
      name: 'harbour',
      category: 'Billing',
    });

    expect(faults).toEqual({ name: 'Another tool has that name.' });
    expect(await getTool()).toMatchObject({ category: 'Hosting' });
  });

  it('searches tools by category', async () => {
    await addTools(server, 'Billing', ['Ledger']);

    const page = await server.operatorBrowser.get('/operator/tools?q=bill');

    expect(getRowTitles(page)).toEqual(['Ledger']);
  });

  it('updates a tool', async () => {
    const changes = { name: 'Harbor', category: 'Cloud' };

    await submit(toolPath, 'Save tool', changes);

    expect(await getTool()).toMatchObject(changes);
  });

  it('deletes a tool from the catalog and from stacks', async () => {
    const ada = await server.member('Ada');
    const usage = ['Harbour', '2026-01'];
    const product = await productUsing(server, ada, 'Tidepool', usage);

    await submit(toolPath, 'Delete for good');

    await expect(getTool()).rejects.toMatchObject({ status: 404 });
    expect(await server.visitor.getProduct({ id: product.id })).toMatchObject({
      stack: [],
    });
  });

  describe('a price change', () => {
    beforeEach(() => submit(toolPath, 'Add price change', PRICE_CHANGE));

    const listPriceChanges = async () => (await getTool()).priceChanges;

    it('is stored in cents', async () => {
      expect(await listPriceChanges()).toMatchObject([
        { date: '2026-03-01', oldPrice: 2000, newPrice: 2550 },
      ]);
    });

    it('is not overwritten by a new one with the same date', async () => {
      const { faults } = await submit(toolPath, 'Add price change', {
        ...PRICE_CHANGE,
        newPrice: '99',
      });

      expect(Object.keys(faults)).toEqual(['date']);
      expect(await listPriceChanges()).toMatchObject([{ newPrice: 2550 }]);
    });

    it('can be updated', async () => {
      await submit(toolPath, 'Save price change', { newPrice: '30' });

      expect(await listPriceChanges()).toMatchObject([
        { oldPrice: 2000, newPrice: 3000 },
      ]);
    });

    it('can be deleted', async () => {
      await submit(toolPath, 'Delete price change');

      expect(await listPriceChanges()).toEqual([]);
    });
  });
});
