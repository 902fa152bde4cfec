import { screen } from '@testing-library/react-native';
import { palettes } from '@knotyard/contract/tokens';
import { ada, page } from '../../../test/fixtures/basics';
import { aProduct } from '../../../test/fixtures/discover';
import { aJob, anInvestor } from '../../../test/fixtures/stacks';
import { renderApp } from '../../../test/renderApp';
import { tap } from '../../../test/tap';

const open = async (part, setup = {}) => {
  const app = await renderApp({ path: '/directory', ...setup });
  await tap(part, 'tab');
  return app;
};

describe('investors', () => {
  it('show a check range, and a portfolio that leads to its products', async () => {
    await open('Investors');
    expect(screen.getByText('$100K–500K')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Northlight/ })).toBeNull();

    await tap('Postloom');

    expect(screen.getByRole('heading', { name: 'Postloom' })).toBeVisible();
  });

  it('lead to their own page when they have an account', async () => {
    const { api } = await open('Investors', {
      answers: { listInvestors: page([anInvestor({ userId: '50' })]) },
    });

    await tap(/Northlight/);

    expect(api.inputsTo('getFounder')).toEqual([{ id: '50' }]);
  });

  it('unfold a long portfolio', async () => {
    const portfolioProducts = [...'1234567'].map(id => ({
      id,
      name: `Holding ${id}`,
    }));
    await open('Investors', {
      answers: { listInvestors: page([anInvestor({ portfolioProducts })]) },
    });
    expect(screen.getAllByText(/Holding/)).toHaveLength(5);

    await tap('2 more');

    expect(screen.getAllByText(/Holding/)).toHaveLength(7);
  });

  it('are filtered by type and check size, with a way back from no matches', async () => {
    const { api } = await open('Investors', {
      answers: {
        listInvestors: ({ type }) => page(type ? [] : [anInvestor()]),
      },
    });

    await tap('Angels', 'tab');
    await tap('$50K–250K', 'radio');
    expect(api.inputsTo('listInvestors').at(-1)).toEqual({
      type: 'angel',
      checkFromCents: 5_000_000,
      checkToCents: 25_000_000,
    });

    await tap('Clear filters');
    expect(screen.getByText('Northlight Fund')).toBeVisible();
  });
});

describe('jobs', () => {
  it('show pay beside the employer’s verified MRR and growth', async () => {
    const { browser } = await open('Jobs');
    for (const text of [
      'Postloom · Berlin · Remote',
      '€80K–100K',
      'EUR a year',
      '$12.4K MRR',
      '+38% in 3 months',
    ]) {
      expect(screen.getByText(text)).toBeVisible();
    }

    await tap('Apply for Backend engineer at Postloom', 'link');

    expect(browser.opened).toEqual(['https://postloom.example/jobs']);
  });

  it('give no figure for an employer that isn’t verified', async () => {
    const company = aProduct({
      revenueVerified: false,
      verifiedMrr: null,
      mrrGrowthPct: null,
    });
    await open('Jobs', { answers: { listJobs: page([aJob({ company })]) } });

    expect(screen.getByText('Revenue not verified')).toBeVisible();
    expect(screen.queryByText(/MRR|%/)).toBeNull();
  });

  it.each([
    [12, '+12%', 'rising'],
    [0, '0%', 'muted'],
    [-0.3, '0%', 'muted'],
    [-12, '−12%', 'falling'],
  ])(
    'colour a growth of %d, shown as %s, as %s',
    async (mrrGrowthPct, label, tone) => {
      const company = aProduct({ mrrGrowthPct });

      await open('Jobs', { answers: { listJobs: page([aJob({ company })]) } });

      expect(screen.getByText(`${label} in 3 months`)).toHaveStyle({
        color: palettes.light[tone],
      });
    },
  );

  it('can be both remote and verified', async () => {
    const { api } = await open('Jobs');

    await tap('Remote', 'checkbox');
    await tap('Verified revenue', 'checkbox');
    expect(api.inputsTo('listJobs').at(-1)).toEqual({
      remote: true,
      verified: true,
    });

    await tap('All');
    expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
  });

  it('can be reported', async () => {
    const { api } = await open('Jobs', { signedInAs: ada });

    await tap('More options for Backend engineer');
    await tap('Report job', 'menuitem');
    await tap(/Spam/, 'radio');
    await tap('Send report');

    expect(api.calls.at(-1).input).toMatchObject({
      targetType: 'job',
      targetId: '81',
      reason: 'spam',
    });
  });

  it('stay readable offline', async () => {
    const { setOnline } = await open('Jobs');

    await setOnline(false);

    expect(screen.getByText('Offline')).toBeVisible();
    expect(screen.getByText('€80K–100K')).toBeVisible();
  });
});
