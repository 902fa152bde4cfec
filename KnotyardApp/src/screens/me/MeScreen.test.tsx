import { screen } from '@testing-library/react-native';
import { ada, aUser, ben, page, tokenOf } from '../../../test/fixtures/basics';
import { failing } from '../../../test/memoryApi';
import { pullToRefresh, renderApp } from '../../../test/renderApp';
import { completeSignIn } from '../../../test/signIn';
import { tap } from '../../../test/tap';

const openMe = (answers?) =>
  renderApp({ path: '/me', signedInAs: ada, answers });

const signOut = async () => {
  await tap('Sign out');
  await tap('Sign out of this phone');
};

it('shows the profile with its Knots and role', async () => {
  await openMe({ getMe: aUser({ knots: 1250, role: 'both' }) });

  for (const text of [
    'Ada Okafor',
    '@ada',
    '1,250 Knots',
    'Founder and investor',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('hands each of its website pages off, signed in', async () => {
  const pages = {
    'Edit profile': '/settings/profile',
    'Add an email address': '/settings/security',
    Security: '/settings/security',
    'Revenue sources': '/settings/revenue',
    Investing: '/investing',
    'Export my data': '/settings/export',
    'Delete my account': '/settings/delete',
    Terms: '/terms',
    'Privacy Policy': '/privacy',
    'Contact us': '/contact',
  };
  const { api, closeBrowser } = await openMe({
    getMe: aUser({ email: null }),
  });

  for (const name of Object.keys(pages)) {
    await tap(name);
    await closeBrowser();
  }

  expect(api.inputsTo('createHandoff').map(({ path }) => path)).toEqual(
    Object.values(pages),
  );
});

it('asks a provider’s newcomer for a name, though no sheet was open', async () => {
  const { browser } = await renderApp({
    path: '/me',
    answers: {
      signIn: { token: 'new', user: aUser({ profileChosen: false }) },
    },
  });
  browser.openAuth.mockResolvedValue('app.knotyard://signin/return?code=abc');

  await tap('Continue with Gangway');

  expect(screen.getByLabelText('Handle')).toBeOnTheScreen();
});

it('can sign out when the profile won’t load', async () => {
  const { api, vault } = await openMe({ getMe: failing('timeout') });
  expect(screen.getByText('This is taking too long.')).toBeOnTheScreen();

  await signOut();

  expect(
    screen.getByRole('button', { name: 'Continue with email' }),
  ).toBeOnTheScreen();
  expect(api.calls).toContainEqual(
    expect.objectContaining({ name: 'signOut', token: tokenOf(ada) }),
  );
  expect([...vault.items.values()].join()).not.toContain(tokenOf(ada));
});

it('shows the next account nothing of one that left with a request in flight', async () => {
  const { api, storage, setOnline, restart } = await openMe();
  const release = api.delay('getMe');
  await pullToRefresh();

  await signOut();
  await tap('Continue with email');
  await completeSignIn(ben);
  release();

  for (const next of [() => setOnline(false), restart]) {
    await next();
    expect(screen.getByText(ben.displayName)).toBeOnTheScreen();
    expect(screen.queryByText(/Okafor|ada@/)).toBeNull();
  }
  expect([...storage.items.values()].join()).not.toContain(ada.email);
});

it('recovers the profile and the listings from a single retry row', async () => {
  const { api } = await openMe({
    getMe: failing('unreachable'),
    listMyListings: failing('unreachable'),
  });
  api.answer('getMe', ada);
  api.answer('listMyListings', page([]));

  await tap('Try again');

  expect(screen.getByText('@ada')).toBeOnTheScreen();
  expect(screen.getByText('No products yet')).toBeOnTheScreen();
});

it('reports a failed refresh of the listings alone', async () => {
  const { api } = await openMe();
  api.fail('listMyListings', 'timeout');

  await pullToRefresh();

  expect(screen.getByText('This is taking too long.')).toBeOnTheScreen();
});

it.each([
  { role: 'investor', expectedOrder: ['Investing', 'My Listings'] },
  { role: 'founder', expectedOrder: ['My Listings', 'Investing'] },
])(
  'shows $expectedOrder for the role $role',
  async ({ role, expectedOrder }) => {
    await openMe({ getMe: aUser({ role }) });

    const titles = screen.getAllByText(/^(Investing|My Listings)$/);

    expect(titles.map(title => title.props.children)).toEqual(expectedOrder);
  },
);
