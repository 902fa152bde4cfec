import { fireEvent, screen } from '@testing-library/react-native';
import { ada } from '../../../test/fixtures/basics';
import { aProduct } from '../../../test/fixtures/discover';
import { SERVER_URL } from '../../../test/phone';
import { renderApp, settle } from '../../../test/renderApp';

const openProduct = (fields = {}, setup = {}) =>
  renderApp({
    path: '/products/11',
    answers: { getProduct: aProduct(fields) },
    ...setup,
  });

const event = (date, kind, text) => ({ productId: '11', date, kind, text });

test('the header shows from its row while the one request is under way', async () => {
  const { api, user } = await renderApp();
  const release = api.delay('getProduct');
  api.calls.length = 0;

  await user.press(screen.getByText('Postloom'));

  expect(screen.getByRole('heading', { name: 'Postloom' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  release();

  expect(await screen.findByText('by @maren · #1 today')).toBeOnTheScreen();
  expect(api.calls.map(call => call.name)).toEqual([
    'getProduct',
    'recordView',
  ]);
});

test('shows revenue with its source, cost, pricing and timeline', async () => {
  await openProduct({
    revenueSources: [
      { name: 'Ledgerline', lastHeardAt: '2026-01-07T16:30:00Z' },
    ],
    cloudCostSelfReported: true,
    pricing: [{ name: 'Team', priceCents: 49_050, interval: 'year' }],
    timeline: [event('2025-11-01', 'note', 'Went full time')],
  });

  for (const text of [
    '$12,400',
    '+37.8% in 3 months',
    'Verified by Ledgerline, 2 h ago',
    '$310',
    'Self-reported',
    '40×',
    '$490.50',
    'a year',
    'Nov 1, 2025',
    'Went full time',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a screen reader steps through the chart’s months and their events', async () => {
  await openProduct({
    mrrHistory: [
      { productId: '11', month: '2025-12', mrrCents: 1_020_000 },
      { productId: '11', month: '2026-01', mrrCents: 1_240_000 },
    ],
    timeline: [
      event('2025-12-20', 'note', 'Took a week off'),
      event('2025-12-09', 'milestone', 'Passed $10K MRR'),
      event('2025-12-01', 'stack_change', 'Took up Redis'),
    ],
  });
  const chart = screen.getByLabelText('MRR by month');
  const step = actionName =>
    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } });

  step('decrement');
  step('decrement');
  expect(chart).toHaveAccessibilityValue({
    text: 'Dec 2025 · $10,200 · Took up Redis · Passed $10K MRR',
  });

  step('increment');
  expect(chart).toHaveAccessibilityValue({ text: 'Jan 2026 · $12,400' });
});

test('an unverified product shows no revenue', async () => {
  await openProduct({
    revenueVerified: false,
    verifiedMrr: null,
    efficiency: null,
  });

  expect(screen.getByText('No verified revenue')).toBeOnTheScreen();
  expect(screen.queryByText(/Verified|Efficiency/)).toBeNull();
});

test.each([
  ['by @maren', 'getFounder', '50'],
  ['Redis', 'getTool', '7'],
])('%s leads to its own page', async (label, endpoint, id) => {
  const { api, user } = await openProduct({
    stack: [
      {
        toolId: '7',
        name: 'Redis',
        category: 'Database',
        since: '2025-12',
        until: null,
      },
    ],
  });

  await user.press(screen.getByRole('button', { name: label }));
  await settle();

  expect(api.inputsTo(endpoint)).toEqual([{ id }]);
});

test('Visit website opens the product’s site, and Share offers our page', async () => {
  const { user, browser, share } = await openProduct();

  await user.press(screen.getByText('Visit website'));
  await user.press(screen.getByLabelText('Share'));

  expect(browser.opened).toEqual(['https://postloom.example']);
  expect(share).toHaveBeenCalledWith({
    title: 'Postloom',
    url: `${SERVER_URL}/products/11`,
  });
});

test('an address that isn’t a web link is not opened', async () => {
  const { user, browser } = await openProduct({ websiteUrl: 'tel:5550100' });

  await user.press(screen.getByText('Visit website'));

  expect(browser.opened).toEqual([]);
  expect(screen.getByText('Only web links can be opened.')).toBeOnTheScreen();
});

test('the owner edits on the website, and sees the change on returning', async () => {
  const own = { ownerId: ada.id };
  const { api, user, browser, closeBrowser } = await openProduct(own, {
    signedInAs: ada,
  });
  expect(screen.queryByText('Message the founder')).toBeNull();

  await user.press(screen.getByText('Edit on website'));
  await user.press(screen.getByText('Edit on website'));
  api.answer('getProduct', aProduct({ ...own, tagline: 'Now with digests' }));
  await closeBrowser();

  expect(browser.opened).toEqual([
    `${SERVER_URL}/handoff?to=/products/11/edit`,
  ]);
  expect(api.calls.findLast(call => call.name === 'getProduct').fresh).toBe(
    true,
  );
  expect(screen.getByText('Now with digests')).toBeOnTheScreen();
});

test('anyone else can write to the founder about the product', async () => {
  const { api, user } = await openProduct({}, { signedInAs: ada });
  expect(screen.queryByText('Edit on website')).toBeNull();

  await user.press(screen.getByText('Message the founder'));

  expect(api.inputsTo('createHandoff')).toEqual([
    { path: '/conversations/new?to=50&product=11' },
  ]);
});

test('a product that has been removed isn’t shown from the cache', async () => {
  const { api, restart } = await openProduct();
  api.fail('getProduct', 'not_found');

  await restart();

  expect(screen.getByText('This isn’t available')).toBeOnTheScreen();
  expect(screen.queryByText('Postloom')).toBeNull();
});
