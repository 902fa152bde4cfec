import { screen } from '@testing-library/react-native';
import { emitDeepLink } from '../../../test/deepLinks';
import { page } from '../../../test/fixtures/basics';
import { aPriceChange, harborhost } from '../../../test/fixtures/stacks';
import { failing } from '../../../test/memoryApi';
import { renderApp, settle } from '../../../test/renderApp';
import { tap } from '../../../test/tap';

const open = (path, answers?) => renderApp({ path, answers });

describe('Stacks & Tools', () => {
  it('leads from a tool’s row to its page', async () => {
    await open('/tools');
    expect(screen.getByText('Hosting · 1,412 products')).toBeVisible();

    await tap(/Harborhost/);

    expect(screen.getByRole('heading', { name: 'Harborhost' })).toBeVisible();
  });

  it('keeps its chips while a category loads', async () => {
    const { api } = await open('/tools');
    api.delay('listTools');

    await tap('Database', 'radio');

    expect(api.inputsTo('listTools').at(-1)).toEqual({ category: 'Database' });
    expect(screen.getByRole('radio', { name: 'Database' })).toBeChecked();
    expect(screen.queryByText('Harborhost')).toBeNull();
  });

  it('applies the category of a link that arrives while it is open', async () => {
    await open('/tools');

    await emitDeepLink('/tools?category=Database');

    expect(screen.getByRole('radio', { name: 'Database' })).toBeChecked();
  });

  it('says how tools get here when there are none', async () => {
    const { browser } = await open('/tools', {
      listTools: { ...page([]), categories: [] },
    });

    await tap('List a product');

    expect(browser.opened).toEqual(['https://knotyard.example/products/new']);
  });
});

describe('a tool’s page', () => {
  it('shows its figures from one request', async () => {
    const { api } = await open('/tools/31');

    expect(api.calls.filter(({ name }) => name.includes('Tool'))).toHaveLength(
      1,
    );
    expect(screen.getByLabelText('−6 in the last 6 months')).toBeVisible();
    expect(screen.getByText('Median cloud cost ($1K–10K MRR)')).toBeVisible();
    expect(screen.getAllByText('$140')).toHaveLength(2);
    expect(screen.getByText('21.5×')).toBeVisible();
    expect(screen.getByText('4 products')).toBeVisible();
    expect(screen.getAllByText('Not enough data yet')).toHaveLength(3);
  });

  it('shows switches each way, recent or of all time', async () => {
    await open('/tools/31');
    expect(screen.getByText('To Dockside · mostly Dec 2025')).toBeVisible();
    expect(screen.getByText('To Barebox · peaked Nov 2025')).toBeVisible();
    expect(screen.getByText('And 2 to other tools')).toBeVisible();

    await tap('In · 0', 'tab');
    expect(screen.getByText(/No product switched to it/)).toBeVisible();
    await tap('Last 6 months');
    expect(screen.getByText('From Barebox · Aug 2024')).toBeVisible();
  });

  it('tells an announced, a recent and a settled price change apart', async () => {
    const priceChanges = [
      aPriceChange({
        id: '1',
        date: '2026-01-08',
        oldPrice: 0,
        changePct: null,
      }),
      aPriceChange({
        id: '2',
        date: '2025-10-01',
        leftCount: 13,
        note: 'Pro plan',
      }),
      aPriceChange({ id: '3', date: '2025-09-30', leftCount: 1 }),
    ];
    await open('/tools/31', { getTool: { ...harborhost, priceChanges } });

    for (const text of [
      'Free → $25',
      'Now paid',
      'From Jan 8, 2026',
      'Oct 1, 2025 · Pro plan',
      '13 products have left since',
      '1 product left by Dec 2025',
    ]) {
      expect(screen.getByText(text)).toBeVisible();
    }
    expect(screen.getAllByText('+25%')).toHaveLength(2);
    expect(screen.queryByText('No product has left since')).toBeNull();
  });

  it.each([
    [/To Dockside/, 'Dockside'],
    ['9 to Dockside', 'Dockside'],
    [/Postloom/, 'Postloom'],
    ['See all', 'Built with Harborhost'],
  ])('leads from %s to %s, and back', async (control, name) => {
    await open('/tools/31');

    await tap(control);
    expect(screen.getByRole('heading', { name })).toBeVisible();
    await tap('Back');
    expect(screen.getByRole('heading', { name: 'Harborhost' })).toBeVisible();
  });

  it('leads to the other tools of its category', async () => {
    const { api } = await open('/tools/31');

    await tap('All tools in Hosting');

    expect(api.inputsTo('listTools')).toEqual([{ category: 'Hosting' }]);
    expect(screen.getByRole('radio', { name: 'Hosting' })).toBeChecked();
  });

  it.each([
    [/From founders’ stacks/, /middle monthly cloud bill/],
    [/worked out: Switches/, /neighbouring month/],
    [/worked out: Price changes/, /doesn’t show that the price was why/],
    [/worked out: What its users spend/, /A band needs 5 products/],
  ])('explains its figures behind %s', async (control, explanation) => {
    await open('/tools/31');

    await tap(control);

    expect(screen.getByText(explanation)).toBeOnTheScreen();
  });

  it('says what is missing for a tool that nobody uses', async () => {
    await open('/tools/32');

    expect(screen.getByText(/There isn’t enough data yet/)).toBeVisible();
    expect(screen.getByText(/No price change/)).toBeVisible();
    expect(screen.getByText(/No product lists this tool/)).toBeVisible();
    expect(screen.queryByText('See all')).toBeNull();
  });

  it('recovers from a timeout', async () => {
    const { api } = await open('/tools/31', {
      getTool: failing('timeout'),
    });
    await settle(10_000);
    api.answer('getTool', harborhost);

    await tap('Try again');

    expect(screen.getByText('1,412')).toBeVisible();
  });

  it.each(['/tools/99', '/tools/99/products'])(
    'says that %s is gone',
    async path => {
      await open(path);

      expect(screen.getByText('This isn’t available')).toBeVisible();
    },
  );
});

it('titles a tool’s product list when the tool fails to load', async () => {
  await open(`/tools/${harborhost.id}/products`, {
    getTool: failing('timeout'),
  });

  expect(screen.getByRole('heading', { name: 'Products' })).toBeVisible();
});
