import { fireEvent, screen } from '@testing-library/react-native';
import { ada, TODAY } from '../../../../test/fixtures/basics';
import {
  aBoard,
  aBoardEntry,
  aProduct,
  postloom,
  tidepool,
} from '../../../../test/fixtures/discover';
import { renderApp, settle } from '../../../../test/renderApp';

const pickDay = async (user, day) => {
  await user.press(screen.getByRole('button', { name: /^Choose a day/ }));
  fireEvent.changeText(screen.getByLabelText('Choose a day'), day);
  await settle();
};

const namesInOrder = () =>
  screen.getAllByText(/^(Postloom|Tidepool)$/).map(name => name.props.children);

test('opens on today’s launches with one request, and counts down', async () => {
  const { api } = await renderApp();

  expect(screen.getByText('2 launches today')).toBeOnTheScreen();
  expect(namesInOrder()).toEqual(['Postloom', 'Tidepool']);
  expect(screen.getByLabelText('$12.4K verified MRR')).toBeOnTheScreen();
  expect(
    screen.getByText('Ranking closes in 5 h 12 min, at 4:00 PM'),
  ).toBeOnTheScreen();

  await settle(60_000);

  expect(screen.getByText(/closes in 5 h 11 min/)).toBeOnTheScreen();
  expect(api.inputsTo('listLaunches')).toHaveLength(1);
});

test('browsing carries no token, even when signed in', async () => {
  const { api } = await renderApp({ signedInAs: ada });
  const tokenOn = name => api.calls.find(call => call.name === name).token;

  expect(tokenOn('listLaunches')).toBeUndefined();
  expect(tokenOn('getMyVotes')).toBe('token-of-ada');
  expect(api.inputsTo('getMyVotes')).toHaveLength(1);
});

test('an evening in Los Angeles is already the next UTC day', async () => {
  const { api, user } = await renderApp({
    now: '2026-01-10T17:00:00-08:00',
    answers: {
      listLaunches: ({ date = '2026-01-11' }) =>
        aBoard([aBoardEntry(postloom)], date),
    },
  });

  expect(screen.getByLabelText(/showing Jan 11, 2026/)).toBeOnTheScreen();
  expect(
    screen.getByText('Ranking closes in 23 h, at 4:00 PM'),
  ).toBeOnTheScreen();

  await pickDay(user, '2026-01-10');

  expect(api.inputsTo('listLaunches').at(-1).date).toBe('2026-01-10');
  expect(screen.getByText('Sat, Jan 10, 2026')).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Today' }));

  expect(screen.getByText('1 launch today')).toBeOnTheScreen();
});

describe('at midnight UTC', () => {
  const now = `${TODAY}T23:59:30Z`;
  const nextBoard = aBoard([aBoardEntry(tidepool)], '2026-01-08');

  test('the board turns over by itself', async () => {
    const { api } = await renderApp({ now });
    api.answer('listLaunches', nextBoard);

    await settle(30_000);

    expect(await screen.findByText('1 launch today')).toBeOnTheScreen();
    expect(screen.getByLabelText(/showing Jan 8, 2026/)).toBeOnTheScreen();
  });

  test('a phone whose clock runs ahead asks until the day has turned', async () => {
    const { api } = await renderApp({ now });
    await settle(31_000);
    api.answer('listLaunches', nextBoard);

    await settle(30_000);
    await settle(120_000);

    expect(screen.getByText('1 launch today')).toBeOnTheScreen();
    expect(api.inputsTo('listLaunches')).toHaveLength(3);
  });

  test('a saved board stays, under its own date, while offline', async () => {
    const { setOnline } = await renderApp({ now });
    await setOnline(false);

    await settle(60_000);

    expect(screen.getByText('Wed, Jan 7, 2026')).toBeOnTheScreen();
    expect(screen.getByText('Postloom')).toBeOnTheScreen();
  });
});

test('a live count moves no row', async () => {
  const { liveEvents } = await renderApp();

  await liveEvents.emit('vote.count', {
    targetType: 'launch',
    targetId: '102',
    upvotes: 99,
    voteVersion: 200,
  });

  expect(screen.getByLabelText('Upvote Tidepool, 99 votes')).toBeOnTheScreen();
  expect(namesInOrder()).toEqual(['Postloom', 'Tidepool']);
});

test('a past board shows where its products are now', async () => {
  const { api, user } = await renderApp();
  expect(screen.queryByText('Where are they now')).toBeNull();
  await user.press(screen.getByRole('button', { name: 'See the day before' }));
  const shelfie = aProduct({
    id: '13',
    name: 'Shelfie',
    revenueVerified: false,
    verifiedMrr: null,
  });
  api.answer('listLaunches', ({ date }) =>
    aBoard(
      [
        aBoardEntry(postloom, { rank: 7, mrrAtLaunch: 86_000 }),
        aBoardEntry(shelfie),
      ],
      date,
    ),
  );

  await user.press(screen.getByRole('radio', { name: 'Where are they now' }));

  expect(
    await screen.findByRole('button', { name: /Postloom/ }),
  ).toHaveTextContent(/#7 at launch.*\$12\.4K MRR\$860 then/);
  expect(screen.getByRole('button', { name: /Shelfie/ })).toHaveTextContent(
    /Not verified/,
  );
  expect(api.inputsTo('listLaunches').at(-1)).toEqual({
    date: '2026-01-06',
    sort: 'mrr',
  });
});

test('an empty day says so, and offers the day before', async () => {
  await renderApp({ answers: { listLaunches: aBoard([]) } });

  expect(screen.getByText('No launches yet today')).toBeOnTheScreen();
  expect(screen.getByText('See the day before')).toBeOnTheScreen();
});
