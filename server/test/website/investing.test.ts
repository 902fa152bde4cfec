import { listApplications } from '../../services/directory/applications';
import { serverForEachTest } from '../support/server';
import { addInvestor } from '../support/stacks';
import { browseAs } from '../support/website';

const server = serverForEachTest();

let investor, founder, product, productPath, browser;
beforeEach(async () => {
  investor = await server.member('Ada');
  founder = await server.member('Bo');
  product = await server.product(founder, 'Postloom');
  productPath = `/products/${product.id}`;
  browser = await browseAs(server, investor);
});

describe('an applicant', () => {
  const getApplications = async () =>
    (await listApplications(server.context)).items;
  const submitApplication = (fields = {}) =>
    browser.submit('/investing', 'Apply', {
      name: 'Northlight',
      type: 'fund',
      checkMinCents: '$25k',
      checkMaxCents: ' 250,000',
      ...fields,
    });

  test('is queued for review, with the check sizes parsed', async () => {
    const { text } = await submitApplication();

    expect(text).toContain('waiting for review');
    expect(await getApplications()).toMatchObject([
      {
        name: 'Northlight',
        checkMinCents: 2_500_000,
        checkMaxCents: 25_000_000,
      },
    ]);
  });

  test('sees an inverted range reported beside its field', async () => {
    const { faults } = await submitApplication({ checkMaxCents: '10k' });
    expect(Object.keys(faults)).toEqual(['checkMaxCents']);
  });

  test('can update a pending application', async () => {
    const page = await submitApplication();

    await page.submit('Update application', { name: 'Southlight' });

    expect(await getApplications()).toMatchObject([
      { name: 'Southlight', type: 'fund', checkMinCents: 2_500_000 },
    ]);
  });

  test('is not offered the Watch button', async () => {
    await submitApplication();
    expect((await browser.get(productPath)).text).not.toContain('Watch');
  });
});

describe('a verified investor', () => {
  const getDashboard = () => founder.api.getDashboard({ id: product.id });
  beforeEach(() =>
    addInvestor(server, { name: 'Northlight', userId: investor.id }),
  );

  test('watches a product found by search', async () => {
    await browser.submit('/investing?q=post', 'Watch Postloom');
    expect((await getDashboard()).watchers).toMatchObject([
      { name: 'Northlight' },
    ]);
  });

  test('sees the watched products', async () => {
    await browser.submit(productPath, 'Watch');
    expect((await browser.get('/investing')).text).toMatch(
      /Postloom.*Since Mar 14, 2026/,
    );
  });

  test('unwatches a product', async () => {
    await browser.submit(productPath, 'Watch');
    await browser.submit(productPath, 'Unwatch');
    expect((await getDashboard()).watchers).toEqual([]);
  });

  test('counts as one view a day on the product page', async () => {
    await browser.get(productPath);
    await browser.get(productPath);
    expect((await getDashboard()).investorViews7Days).toBe(1);
  });
});
