import { screen } from '@testing-library/react-native';
import { ada, ben } from '../../../test/fixtures/basics';
import { aBoard, aBoardEntry, postloom } from '../../../test/fixtures/discover';
import { createPhone } from '../../../test/phone';
import { pullToRefresh, renderApp, settle } from '../../../test/renderApp';
import { completeSignIn } from '../../../test/signIn';
import * as rowModule from '../../components/Row';
import * as buttonModule from '../../components/UpvoteButton';

const target = { targetType: 'launch', targetId: '101' };

const upvoteOf = name =>
  screen.getByRole('button', { name: new RegExp(`^Upvote ${name},`) });

const expectVote = (count, selected) =>
  expect(
    screen.getByRole('button', {
      name: `Upvote Postloom, ${count} votes`,
      selected,
    }),
  ).toBeOnTheScreen();

const voteCalls = api =>
  api.calls.map(call => call.name).filter(name => name.endsWith('Vote'));

test('a vote shows before it is answered, and a second tap takes it back', async () => {
  const { api, user } = await renderApp({ signedInAs: ada });
  const release = api.delay('castVote');

  await user.press(upvoteOf('Postloom'));
  expectVote(11, true);

  release();
  await settle();
  await user.press(upvoteOf('Postloom'));
  await settle();

  expectVote(10, false);
  expect(voteCalls(api)).toEqual(['castVote', 'withdrawVote']);
});

test('five quick taps store one vote, and every screen counts it', async () => {
  const { api, user } = await renderApp({ signedInAs: ada });
  const release = api.delay('castVote');

  for (let tap = 0; tap < 5; tap++) {
    await user.press(upvoteOf('Postloom'));
  }
  release();
  await settle();

  expect(voteCalls(api)).toEqual(['castVote']);
  expectVote(11, true);

  await user.press(screen.getByText('Postloom'));
  await screen.findByText('Visit website');

  expectVote(11, true);
});

test('live counts and stale answers never count a vote twice', async () => {
  const shown = jest.spyOn(buttonModule, 'UpvoteButton');
  const { api, user, liveEvents } = await renderApp({ signedInAs: ada });
  const hear = (upvotes, voteVersion) =>
    liveEvents.emit('vote.count', { ...target, upvotes, voteVersion });
  const releaseCast = api.delay('castVote');
  const releaseWithdrawal = api.delay('withdrawVote');

  await user.press(upvoteOf('Postloom'));
  await hear(11, 11);
  await pullToRefresh();
  await user.press(upvoteOf('Postloom'));
  releaseCast();
  await hear(10, 12);
  releaseWithdrawal();
  api.answer(
    'listLaunches',
    aBoard([aBoardEntry(postloom, { upvotes: 11, voteVersion: 11 })]),
  );
  await pullToRefresh();
  await hear(11, 11);

  const states = shown.mock.calls
    .filter(([props]) => props.name === 'Postloom')
    .map(([{ upvotes, voted }]) => `${upvotes} ${voted}`)
    .filter((state, index, all) => state !== all[index - 1]);
  expect(states).toEqual(['10 false', '11 true', '10 false']);
  expect(voteCalls(api)).toEqual(['castVote', 'withdrawVote']);
});

test('a late list of one’s votes doesn’t undo a newer vote', async () => {
  const phone = createPhone();
  const release = phone.api.delay('getMyVotes');
  const { api, user } = await renderApp({ phone, signedInAs: ada });
  api.answer('getMyVotes', { launch: ['101'], thread: [], post: [] });

  await user.press(upvoteOf('Postloom'));
  await settle();
  release();
  await settle();

  expectVote(11, true);
});

test.each([
  ['timeout', 'This is taking too long.'],
  ['rate_limited', 'That’s too many in a short time. Try again in 30 seconds.'],
])(
  'a vote that fails with %s is taken back, with a toast',
  async (code, why) => {
    const { api, user } = await renderApp({ signedInAs: ada });
    api.fail('castVote', code, { retryAfterSeconds: 30 });

    await user.press(upvoteOf('Postloom'));
    await settle();

    expect(screen.getByRole('alert')).toHaveTextContent(
      `Your vote didn’t go through. ${why}`,
    );
    expectVote(10, false);

    await settle(5000);

    expect(screen.queryByRole('alert')).toBeNull();
  },
);

test('one’s own launch can’t be upvoted', async () => {
  await renderApp({ signedInAs: ada });

  expect(upvoteOf('Tidepool')).toBeDisabled();
  expect(upvoteOf('Postloom')).toBeEnabled();
});

test('a vote is still counted after a restart offline', async () => {
  const { user, setOnline, restart } = await renderApp({ signedInAs: ada });
  await user.press(upvoteOf('Postloom'));

  await setOnline(false);
  await restart();

  expectVote(11, true);
  expect(upvoteOf('Postloom')).toBeDisabled();
});

test('a vote or a live count renders that button and nothing else', async () => {
  const buttons = jest.spyOn(buttonModule, 'UpvoteButton');
  const rows = jest.spyOn(rowModule, 'Row');
  const { user, liveEvents } = await renderApp({ signedInAs: ben });
  expect(rows).toHaveBeenCalled();
  buttons.mockClear();
  rows.mockClear();

  await user.press(upvoteOf('Postloom'));
  await liveEvents.emit('vote.count', {
    ...target,
    upvotes: 15,
    voteVersion: 15,
  });

  expectVote(15, true);
  expect(rows).not.toHaveBeenCalled();
  expect(buttons.mock.calls.map(([{ name }]) => name)).not.toContain(
    'Tidepool',
  );
});

describe('signed out', () => {
  test('the tap is cast after signing in', async () => {
    const { api, user } = await renderApp();

    await user.press(upvoteOf('Postloom'));
    expect(screen.getByText('Sign in to upvote Postloom')).toBeOnTheScreen();
    api.answer('getMyVotes', () => ({
      launch: api.inputsTo('castVote').map(vote => vote.targetId),
      thread: [],
      post: [],
    }));
    await completeSignIn(ben);

    expect(api.inputsTo('castVote')).toEqual([target]);
    expectVote(11, true);
  });

  test('it is dropped if the launch turns out to be one’s own', async () => {
    const { api, user } = await renderApp();

    await user.press(upvoteOf('Tidepool'));
    await completeSignIn(ada);

    expect(voteCalls(api)).toEqual([]);
    expect(upvoteOf('Tidepool')).toBeDisabled();
    expect(
      screen.getByText('You can’t upvote your own launch.'),
    ).toBeOnTheScreen();
  });
});
