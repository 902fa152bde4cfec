import { queueJob } from '../../services/jobQueue';
import { openThread } from '../support/community';
import {
  fileReport,
  OPERATOR,
  operatorServerForEachTest,
  reviewReport,
} from '../support/operator';

const OPERATOR_EMAILS = [OPERATOR.email, 'second@example.com'];

const server = operatorServerForEachTest({
  OPERATOR_EMAILS: OPERATOR_EMAILS.join(),
});

/** Runs the queued jobs, and returns the mails that they sent. */
const deliverMails = async () => {
  const earlierCount = server.mail.sent.length;
  await server.runJobs();
  return server.mail.sent.slice(earlierCount);
};

let reporter, thread, report;
beforeEach(async () => {
  reporter = await server.member('Adaeze');
  thread = await openThread(server, await server.member('Bogdan'), {
    title: 'Buy followers',
  });
  report = await fileReport(reporter, 'thread', thread, { note: 'A scam' });
});

it('mails each operator once', async () => {
  const mails = await deliverMails();

  expect(mails.map(({ to }) => to).sort()).toEqual(OPERATOR_EMAILS);
});

it('links to the report', async () => {
  const [mail] = await deliverMails();
  const { pathname } = new URL(mail.text.match(/http\S+/)[0]);

  const page = await server.operatorBrowser.get(pathname);

  expect(page.text).toContain('Buy followers');
});

it('includes no user’s name or text', async () => {
  const [mail] = await deliverMails();

  expect(mail.subject).toBe('New spam report on Knotyard');
  expect(mail.text).not.toMatch(/Adaeze|Bogdan|Buy followers|A scam/);
});

it('sends no mail for a second report on the same target', async () => {
  await deliverMails();

  await fileReport(await server.member('Cy'), 'thread', thread);

  expect(await deliverMails()).toEqual([]);
});

it('sends no mail when the reporter repeats their report', async () => {
  await deliverMails();
  server.clock.set('2026-03-14T12:01:00Z');

  await fileReport(reporter, 'thread', thread);

  expect(await deliverMails()).toEqual([]);
});

it('sends no mail for a report that is already reviewed', async () => {
  await reviewReport(server, report);

  expect(await deliverMails()).toEqual([]);
});

it('mails again when a reviewed target is reported again', async () => {
  await deliverMails();
  await reviewReport(server, report);

  await fileReport(reporter, 'thread', thread);

  expect(await deliverMails()).toHaveLength(OPERATOR_EMAILS.length);
});

it('drops a queued mail to a former operator', async () => {
  await deliverMails();

  await queueJob(server.context, 'mailReport', {
    reportId: report.id,
    email: 'former@example.com',
  });

  expect(await deliverMails()).toEqual([]);
});
