import { fireEvent, screen } from '@testing-library/react-native';
import { aBoard, aBoardEntry, aProduct } from '../../../test/fixtures/discover';
import { failing } from '../../../test/memoryApi';
import { createPhone } from '../../../test/phone';
import { pullToRefresh, renderApp, settle } from '../../../test/renderApp';

const entries = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => {
    const id = String(first + index);
    return aBoardEntry(aProduct({ id, name: `Product ${id}` }));
  });

// Product 3 slipped down a place between the two requests.
const twoPages = ({ cursor }) =>
  cursor
    ? aBoard(entries(3, 5))
    : { ...aBoard(entries(1, 3)), nextCursor: 'next' };

const reachEnd = async () => {
  fireEvent(screen.getByText('Product 1'), 'endReached');
  await settle();
};

test('a slow list shimmers, and one that times out offers to try again', async () => {
  const phone = createPhone({ listLaunches: failing('timeout') });
  const release = phone.api.delay('listLaunches');
  const { api, user } = await renderApp({ phone });
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  release();
  expect(await screen.findByText('This is taking too long.')).toBeOnTheScreen();

  api.answer('listLaunches', aBoard(entries(1, 1)));
  await user.press(screen.getByText('Try again'));
  expect(await screen.findByText('Product 1')).toBeOnTheScreen();
});

test('the next page follows, without repeating a row', async () => {
  const { api } = await renderApp({ answers: { listLaunches: twoPages } });

  await reachEnd();
  await reachEnd();

  expect(screen.getAllByText(/^Product \d$/)).toHaveLength(5);
  expect(api.inputsTo('listLaunches')).toEqual([{}, { cursor: 'next' }]);
});

test('a page that fails keeps the rows above it, and can be retried', async () => {
  const { api, user } = await renderApp({
    answers: {
      listLaunches: input =>
        input.cursor ? failing('unreachable')() : twoPages(input),
    },
  });
  await reachEnd();
  expect(screen.getByText('Product 3')).toBeOnTheScreen();

  api.answer('listLaunches', twoPages);
  await user.press(screen.getByText('Try again'));

  expect(await screen.findByText('Product 5')).toBeOnTheScreen();
});

test('a pull passes every cache, where coming back to the list doesn’t', async () => {
  const { api, user } = await renderApp();

  await pullToRefresh();
  await user.press(screen.getByRole('tab', { name: 'Me' }));
  await user.press(screen.getByRole('tab', { name: 'Discover' }));
  await settle();

  expect(
    api.calls
      .filter(call => call.name === 'listLaunches')
      .map(call => call.fresh),
  ).toEqual([false, true, false]);
});

test('of 5,000 rows, at most 60 are mounted', async () => {
  await renderApp({ answers: { listLaunches: aBoard(entries(1, 5000)) } });

  expect(screen.getAllByText(/^Product \d+$/).length).toBeLessThanOrEqual(60);
});

test('a list seen before shows after a restart without waiting', async () => {
  const { api, restart } = await renderApp();
  api.delay('listLaunches');

  await restart();

  expect(screen.getByText('Postloom')).toBeOnTheScreen();
});

describe('offline', () => {
  test('the last good list is saved, though a refresh has failed since', async () => {
    const { api, setOnline, restart } = await renderApp();
    await settle(12 * 60_000);
    api.fail('listLaunches', 'unreachable');
    await pullToRefresh();
    expect(screen.getByText('Knotyard can’t be reached.')).toBeOnTheScreen();

    await setOnline(false);
    await restart();

    expect(screen.getByRole('status')).toHaveTextContent(
      /OfflineSaved 12 min ago/,
    );
    expect(screen.getByText('Postloom')).toBeOnTheScreen();
  });

  test('a list that was never seen says so, and loads once connected', async () => {
    const phone = createPhone();
    phone.network.setOnline(false);
    const { setOnline } = await renderApp({ phone });
    expect(screen.getByText('Not saved on this phone')).toBeOnTheScreen();

    await setOnline(true);

    expect(screen.getByText('Postloom')).toBeOnTheScreen();
    expect(screen.queryByText('Offline')).toBeNull();
  });
});
