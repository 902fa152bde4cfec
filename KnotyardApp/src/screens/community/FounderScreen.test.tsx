import { screen } from '@testing-library/react-native';
import { ada, NOW, page } from '../../../test/fixtures/basics';
import { aFounder, aThread, maren } from '../../../test/fixtures/community';
import { anInvestor } from '../../../test/fixtures/stacks';
import { failing } from '../../../test/memoryApi';
import { SERVER_URL } from '../../../test/phone';
import { renderApp, settle } from '../../../test/renderApp';
import { completeSignIn } from '../../../test/signIn';
import { tap } from '../../../test/tap';

const open = (setup = {}) => renderApp({ path: '/founders/50', ...setup });

it('shows Knots, products and writing from one request', async () => {
  const { api } = await open();
  expect(screen.getByText('1,640')).toBeOnTheScreen();
  expect(screen.getByText('Postloom')).toBeOnTheScreen();
  await tap('Articles', 'tab');
  expect(screen.getByText('We doubled our prices')).toBeOnTheScreen();
  await tap('Threads', 'tab');
  expect(api.calls.filter(({ name }) => name.includes('Founder'))).toHaveLength(
    1,
  );

  await tap('How do you price an API?');
  expect(screen.getByText('By call, with a cap.')).toBeOnTheScreen();
});

it('continues a list that is longer than its first page', async () => {
  const { api } = await open({
    answers: {
      getFounder: aFounder({ threads: page([aThread()], 'next') }),
      listFounderThreads: page([aThread({ id: '30', title: 'Yearly plans' })]),
    },
  });
  await tap('Threads', 'tab');
  await settle();

  expect(api.inputsTo('listFounderThreads')).toEqual([
    { id: '50', cursor: 'next' },
  ]);
  expect(screen.getByText('Yearly plans')).toBeOnTheScreen();
});

it('signs a visitor in, then hands their message to the website', async () => {
  const { api } = await open();
  await tap('Message');
  await completeSignIn(ada);

  expect(api.inputsTo('createHandoff')).toEqual([
    { path: '/conversations/new?to=50' },
  ]);
});

it('is shared by its web address', async () => {
  const { share } = await open();
  await tap('Share');

  expect(share).toHaveBeenCalledWith({
    title: 'Maren Holt',
    url: `${SERVER_URL}/founders/50`,
  });
});

it('hides their writing and Message while they are blocked', async () => {
  const block = {
    blockerId: ada.id,
    blockedId: maren.id,
    person: maren,
    createdAt: NOW,
  };
  const { api } = await open({
    signedInAs: ada,
    answers: { blockPerson: block, unblockPerson: undefined },
  });
  await tap('Articles', 'tab');
  await tap('More options for Maren Holt');
  await tap('Block Maren Holt', 'menuitem');
  api.answer('getBlockedIds', { ids: [maren.id] });
  await tap('Block');
  expect(screen.queryByText('We doubled our prices')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Message' })).toBeNull();

  api.answer('getBlockedIds', { ids: [] });
  await tap('Unblock');
  expect(screen.getByText('We doubled our prices')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Message' })).toBeOnTheScreen();
});

it('invites the viewer to fill their own page', async () => {
  const { api } = await open({
    path: `/founders/${ada.id}`,
    signedInAs: ada,
    answers: { getFounder: aFounder({ ...ada, products: page([]) }) },
  });
  expect(
    screen.getByRole('button', { name: 'Edit profile' }),
  ).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Message|More options/ }),
  ).toBeNull();

  await tap('List a product');
  expect(api.inputsTo('createHandoff')).toEqual([{ path: '/products/new' }]);
});

it('says so when the person is gone', async () => {
  await open({ answers: { getFounder: failing('not_found') } });

  expect(screen.getByText('This isn’t available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

it('shows an investor’s directory entry on their page', async () => {
  const investor = anInvestor();
  await open({
    answers: { getFounder: aFounder({ role: 'investor', investor }) },
  });

  expect(screen.getByText(investor.name)).toBeOnTheScreen();
  expect(screen.getByText('$100K–500K')).toBeOnTheScreen();
});

it('opens on the first tab that has any items', async () => {
  await open({
    answers: {
      getFounder: aFounder({ products: page([]), articles: page([]) }),
    },
  });

  expect(screen.getByRole('tab', { name: 'Threads' })).toBeSelected();
});
