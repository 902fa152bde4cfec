import { MAX_LENGTH } from '@knotyard/contract/limits';
import { applyAsInvestor } from '../../services/directory/applications';
import { CONTENT_KINDS } from '../../services/moderation/content';
import { deleteAccount } from '../../services/privacy/deletion';
import { siteMap } from '../../website/siteMap';
import { openThread } from '../support/community';
import { converse } from '../support/inbox';
import {
  fileReport,
  getRowTitles,
  OPERATOR,
  operatorServerForEachTest,
  submitContentAction,
} from '../support/operator';
import { createPopulatedAccount } from '../support/populatedAccount';
import { TERMS } from '../support/stacks';

const server = operatorServerForEachTest();

const getLogPage = () => server.operatorBrowser.get('/operator/audit-log');
const listEntries = () => server.sql('select * from operator_actions');

/** Submits a form, asserts that it logged one entry, and returns its route. */
const submitAndExpectEntry = async (path, button, fields?) => {
  const entryCount = (await listEntries()).length;
  const page = await server.operatorBrowser.get(path);
  await page.submit(button, fields);

  const route = page.formWith(button).action.replace(/\d+/, ':id');
  const addedCount = (await listEntries()).length - entryCount;
  expect({ route, addedCount }).toEqual({ route, addedCount: 1 });
  return route;
};

it('logs one entry for every operator form in the site map', async () => {
  const { user, peer, content, toolId } = await createPopulatedAccount(server);
  const report = await fileReport(peer, 'thread', content.thread);
  for (const name of ['Ada', 'Bo']) {
    const { id } = await server.member(name);
    await applyAsInvestor(server.context, id, { ...TERMS, name });
  }
  const toolPath = `/operator/tools/${toolId}`;
  const userPath = `/operator/people/${user.id}`;
  const priceChange = { date: '2026-03-01', oldPrice: '1', newPrice: '2' };
  const submissions = [
    [`/operator/reports/${report.id}`, 'Mark reviewed'],
    ...CONTENT_KINDS.flatMap(kind => [
      [`/operator/${kind}s/${content[kind].id}`, 'Remove'],
      [`/operator/${kind}s/${content[kind].id}`, 'Restore'],
    ]),
    ['/operator/investors', 'Approve'],
    ['/operator/investors', 'Decline'],
    ['/operator/investors', 'Remove'],
    ['/operator/tools', 'Add tool', { name: 'Ledger', category: 'Billing' }],
    [toolPath, 'Save tool'],
    [toolPath, 'Add price change', priceChange],
    [toolPath, 'Save price change'],
    [toolPath, 'Delete price change'],
    [toolPath, 'Delete for good'],
    [userPath, 'Suspend'],
    [userPath, 'Reinstate'],
    [userPath, 'Suspend'],
    [userPath, 'Delete for good'],
    [`/operator/people?q=${user.email}`, 'Lift the bar'],
  ];

  const submittedRoutes = new Set();
  for (const submission of submissions) {
    submittedRoutes.add(await submitAndExpectEntry(...submission));
  }

  const expectedRoutes = siteMap
    .filter(({ method, access }) => method === 'POST' && access === 'operator')
    .map(({ path }) => path);
  expect(submittedRoutes).toEqual(new Set(expectedRoutes));
});

it('logs each read of a reported conversation', async () => {
  const ada = await server.member('Ada');
  const bo = await server.member('Bo');
  const { conversationId: id } = await converse(server, bo, ada);
  await fileReport(ada, 'conversation', { id });

  await server.operatorBrowser.get(`/operator/conversations/${id}`);
  await server.operatorBrowser.get(`/operator/conversations/${id}`);

  expect(getRowTitles(await getLogPage())).toEqual(
    Array(2).fill('Read reported conversation'),
  );
});

describe('a removal', () => {
  let ada, thread;
  beforeEach(async () => {
    ada = await server.member('Ada');
    thread = await openThread(server, ada, { title: 'Buy followers' });
  });

  const removeThread = (note = 'Link spam') =>
    submitContentAction(server, 'Remove', 'thread', thread, { note });

  it('is shown with its subject, note, operator and time', async () => {
    await removeThread();

    expect((await getLogPage()).text).toMatch(
      /Removed thread.*Buy followers.*Link spam.*operator@example.com.*Mar 14, 2026, 12:00 UTC/,
    );
  });

  it('is neither applied nor logged when its note is too long', async () => {
    const { faults } = await removeThread('x'.repeat(MAX_LENGTH.note + 1));

    expect(Object.keys(faults)).toEqual(['note']);
    expect((await thread.reload()).hiddenBy).toBeNull();
    expect(await listEntries()).toEqual([]);
  });

  it('is anonymized when the author is deleted', async () => {
    await removeThread();

    await deleteAccount(server.context, ada.id);

    expect(await listEntries()).toMatchObject([
      { action: 'remove', subject_id: null, subject: null, note: null },
    ]);
  });

  it('stays attributed when the operator is deleted', async () => {
    await removeThread();

    await deleteAccount(server.context, server.operator.id);

    expect(await listEntries()).toMatchObject([
      { operator_email: OPERATOR.email, subject: 'Buy followers' },
    ]);
  });
});
