import { PAGE_SIZE } from '@knotyard/contract/limits';
import { openThread } from '../support/community';
import { converse } from '../support/inbox';
import {
  fileReport,
  getRowTitles,
  operatorServerForEachTest,
  reviewReport,
} from '../support/operator';
import { createPopulatedAccount, MARKERS } from '../support/populatedAccount';

const server = operatorServerForEachTest();

const getPage = path => server.operatorBrowser.get(path);
const getReportPage = ({ id }) => getPage(`/operator/reports/${id}`);
const getQueue = async (status = 'open') =>
  getRowTitles(await getPage(`/operator?show=${status}`));

let ada, bo, thread;
beforeEach(async () => {
  ada = await server.member('Ada');
  bo = await server.member('Bo');
  thread = await openThread(server, bo, { title: 'Buy followers' });
});

it('shows the target of every type of report', async () => {
  const { user, peer, content, conversation } =
    await createPopulatedAccount(server);

  for (const [targetType, target, expectedText] of [
    ['product', content.product, MARKERS.product],
    ['thread', content.thread, MARKERS.thread],
    ['post', content.post, MARKERS.post],
    ['article', content.article, MARKERS.article],
    ['job', content.job, MARKERS.job],
    ['person', user, MARKERS.handle],
    ['conversation', conversation, 'Read the conversation'],
  ]) {
    const report = await fileReport(peer, targetType, target);
    expect((await getReportPage(report)).text).toContain(expectedText);
  }
  expect(await getQueue()).toHaveLength(7);
});

it('shows the pay of a reported job', async () => {
  const { peer, content } = await createPopulatedAccount(server);

  const report = await fileReport(peer, 'job', content.job);

  expect((await getReportPage(report)).text).toContain(
    '€80,000–€100,000 per year',
  );
});

it('pages through open reports, oldest first', async () => {
  const titles = Array.from({ length: PAGE_SIZE + 1 }, (_, i) => `Spam ${i}`);
  const reporters = [ada, await server.member('Cy')];
  for (const [index, title] of titles.entries()) {
    const target = await openThread(server, bo, { title });
    await fileReport(reporters[index % 2], 'thread', target);
  }

  const firstPage = await getPage('/operator');
  const nextLink = firstPage.html.querySelector('[rel=next]');
  const secondPage = await getPage(nextLink.getAttribute('href'));

  expect([firstPage, secondPage].flatMap(getRowTitles)).toEqual(titles);
});

it('moves a report from open to reviewed', async () => {
  await reviewReport(server, await fileReport(ada, 'thread', thread));

  expect(await getQueue('open')).toEqual([]);
  expect(await getQueue('reviewed')).toEqual(['Buy followers']);
});

it('groups the open reports on one target into one case', async () => {
  const report = await fileReport(ada, 'thread', thread, { note: 'A scam' });
  await fileReport(await server.member('Cy'), 'thread', thread, {
    note: 'Posted twice',
  });

  expect(await getQueue()).toEqual(['Buy followers']);
  expect((await getReportPage(report)).text).toMatch(
    /Ada.*A scam.*Cy.*Posted twice/,
  );
});

it('labels a case as abuse if any of its reports does', async () => {
  await fileReport(ada, 'thread', thread, { reason: 'spam' });
  await fileReport(await server.member('Cy'), 'thread', thread, {
    reason: 'abuse',
  });

  expect((await getPage('/operator')).text).toContain('Abuse · 2 reports');
});

it('suspends the accused without leaving the report', async () => {
  const page = await getReportPage(await fileReport(ada, 'thread', thread));

  expect((await page.submit('Suspend')).path).toBe(page.path);

  await expect(bo.api.getMe()).rejects.toMatchObject({ status: 401 });
});

it('reviews all reports of a case together', async () => {
  const report = await fileReport(ada, 'thread', thread);
  await fileReport(await server.member('Cy'), 'thread', thread);

  await reviewReport(server, report);

  expect(await getQueue()).toEqual([]);
});

it('leaves open a report filed after the operator loaded the page', async () => {
  const page = await getReportPage(await fileReport(ada, 'thread', thread));
  const { id } = await fileReport(await server.member('Cy'), 'thread', thread);

  await page.submit('Mark reviewed');

  expect(
    await server.sql("select id from reports where status = 'open'"),
  ).toEqual([{ id }]);
});

it('rejects a second review of a report', async () => {
  const report = await fileReport(ada, 'thread', thread);
  const stalePage = await getReportPage(report);
  await reviewReport(server, report);

  expect(await stalePage.submit('Mark reviewed')).toMatchObject({
    status: 409,
    alert: 'That report is already reviewed.',
  });
});

it('keeps a report reviewable after the author deletes its target', async () => {
  const report = await fileReport(ada, 'thread', thread);
  await thread.destroy();

  const page = await getReportPage(report);

  expect(page.text).toMatch(/has since been deleted.*@bo/);
  expect((await page.submit('Mark reviewed')).notice).toBe('Marked reviewed.');
});

describe('a conversation', () => {
  let conversation;
  beforeEach(async () => {
    const { conversationId } = await converse(server, bo, ada, 'Pay me');
    conversation = { id: conversationId };
  });

  const readConversation = async () => {
    const { status, body } = await getPage(
      `/operator/conversations/${conversation.id}`,
    );
    return { status, hasMessage: body.includes('Pay me') };
  };
  const FORBIDDEN = { status: 403, hasMessage: false };

  it('is unreadable without a report', async () => {
    expect(await readConversation()).toEqual(FORBIDDEN);
  });

  it('is readable while a report on it is open', async () => {
    await fileReport(ada, 'conversation', conversation);

    expect(await readConversation()).toEqual({ status: 200, hasMessage: true });
  });

  it('is unreadable again after the review', async () => {
    const report = await fileReport(ada, 'conversation', conversation);
    await reviewReport(server, report);

    expect(await readConversation()).toEqual(FORBIDDEN);
  });

  it('stays unreadable when the operator reports a participant', async () => {
    await fileReport(server.operator, 'person', bo);

    expect(await readConversation()).toEqual(FORBIDDEN);
  });

  it('cannot be reported by an operator who is not a participant', async () => {
    await expect(
      fileReport(server.operator, 'conversation', conversation),
    ).rejects.toMatchObject({ status: 404 });
  });
});
