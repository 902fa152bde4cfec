import { fireEvent, screen } from '@testing-library/react-native';
import { ada, page } from '../../../test/fixtures/basics';
import { aFounder, aThread } from '../../../test/fixtures/community';
import { aProduct, postloom } from '../../../test/fixtures/discover';
import { harborhost } from '../../../test/fixtures/stacks';
import { renderApp, settle } from '../../../test/renderApp';
import { completeSignIn } from '../../../test/signIn';
import { tap } from '../../../test/tap';

const NOTHING = { products: [], tools: [], founders: [], threads: [] };
const thread = aThread({ title: 'On positioning' });
const ONE_OF_EACH = {
  products: [postloom],
  tools: [harborhost],
  founders: [aFounder()],
  threads: [thread],
};

const openSearch = (answers, signedInAs?) =>
  renderApp({ path: '/search', answers, signedInAs });

const type = async (text, pause = 300) => {
  fireEvent.changeText(screen.getByLabelText('Search Knotyard'), text);
  await settle(pause);
};

it('asks once typing pauses, and never for one character', async () => {
  const { api } = await openSearch({ search: ONE_OF_EACH });

  await type('p ', 1000);
  await type('po', 200);
  await type('pos', 200);
  expect(api.inputsTo('search')).toEqual([]);

  await settle(100);
  await settle();
  expect(api.inputsTo('search')).toEqual([{ q: 'pos' }]);
  for (const name of ['Products', 'Tools', 'Founders', 'Threads']) {
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
});

it('never lets a late answer replace a newer one', async () => {
  let answerTheFirst;
  const late = new Promise(resolve => {
    answerTheFirst = () => resolve(ONE_OF_EACH);
  });
  await openSearch({ search: ({ q }) => (q === 'po' ? late : NOTHING) });
  await type('po');
  await type('pox');
  await settle();
  expect(screen.getByText('No matches')).toBeOnTheScreen();

  answerTheFirst();
  await settle();
  expect(screen.getByText('No matches')).toBeOnTheScreen();
  expect(screen.queryByText('Postloom')).toBeNull();
});

it('lists a whole group, and remembers the search across a restart', async () => {
  const products = ['1', '2', '3', '4'].map(id =>
    aProduct({ id, name: `Kite ${id}` }),
  );
  const { user, restart } = await openSearch({
    search: { ...NOTHING, products },
    searchProducts: page(products),
  });
  await type('kite');
  await user.press(
    await screen.findByRole('button', { name: 'See all: Products' }),
  );
  expect(await screen.findByText('Kite 4')).toBeOnTheScreen();

  await restart();
  await user.press(screen.getByRole('button', { name: 'kite' }));
  expect(await screen.findByText('Kite 1')).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Clear the search' }));
  await user.press(screen.getByRole('button', { name: 'Clear' }));
  expect(screen.queryByText('kite')).toBeNull();
});

it('leaves out the threads of someone who is blocked', async () => {
  await openSearch(
    { search: ONE_OF_EACH, getBlockedIds: { ids: [thread.authorId] } },
    ada,
  );
  await type('po');

  expect(await screen.findByText('Postloom')).toBeOnTheScreen();
  expect(screen.queryByText('On positioning')).toBeNull();
});

it('asks for another character when one is typed', async () => {
  await openSearch({});
  expect(screen.queryByText(/one more character/)).toBeNull();

  await type('p');

  expect(screen.getByText(/one more character/)).toBeOnTheScreen();
});

it('suggests popular tools, which open their pages', async () => {
  const { api, user } = await openSearch({
    listTools: { ...page([harborhost]), categories: [] },
  });

  await user.press(screen.getByRole('button', { name: 'Harborhost' }));

  expect(api.inputsTo('getTool')).toEqual([{ id: harborhost.id }]);
});

it('omits the suggestion sections that have no data', async () => {
  await openSearch({
    listRanking: page([]),
    listTools: { ...page([]), categories: [] },
  });

  expect(screen.getByText('Browse')).toBeOnTheScreen();
  expect(screen.queryByText('Fastest growing')).toBeNull();
  expect(screen.queryByText('Popular tools')).toBeNull();
});

it('does not show the previous query’s results while offline', async () => {
  const { setOnline } = await openSearch({ search: ONE_OF_EACH });
  await type('po');
  await screen.findByText('On positioning');
  await setOnline(false);

  await type('kite');

  expect(screen.queryByText('On positioning')).not.toBeOnTheScreen();
  expect(screen.getByText('Not saved on this phone')).toBeOnTheScreen();
});

it.each([
  ['On positioning', 'getThread'],
  ['Maren Holt', 'getFounder'],
])('shows the heading of %s before %s responds', async (name, endpoint) => {
  const { api, user } = await openSearch({ search: ONE_OF_EACH });
  api.delay(endpoint);
  await type('po');

  await user.press(await screen.findByText(name));

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

it('clears the query on sign-out', async () => {
  await openSearch({ search: NOTHING }, ada);
  await type('kite');

  await tap('Me', 'tab');
  await tap('Sign out');
  await tap('Sign out of this phone');
  await tap('Search', 'tab');

  expect(screen.getByLabelText('Search Knotyard')).toHaveDisplayValue('');
});

it('keeps a visitor’s query on sign-in', async () => {
  await openSearch({ search: NOTHING });
  await type('kite');

  await tap('Me', 'tab');
  await tap('Continue with email');
  await completeSignIn(ada);
  await tap('Search', 'tab');

  expect(screen.getByLabelText('Search Knotyard')).toHaveDisplayValue('kite');
});
