import { screen } from '@testing-library/react-native';
import { aNotification, notificationPage } from './fixtures/alerts';
import { ada, page } from './fixtures/basics';
import { aPost, aThread } from './fixtures/community';
import { aProduct } from './fixtures/discover';
import { aJob } from './fixtures/stacks';
import { renderApp } from './renderApp';

const HEBREW_NAME = 'ליאור';
const ARABIC_SENTENCE = 'كيف تحدد السعر؟';

const openThread = (thread, post) =>
  renderApp({
    path: '/threads/31',
    answers: { getThread: { ...thread, posts: page([post]) } },
  });

test('a right-to-left thread title is right-aligned', async () => {
  await openThread(aThread({ title: ARABIC_SENTENCE }), aPost());

  expect(screen.getByText(ARABIC_SENTENCE)).toHaveStyle({ textAlign: 'right' });
});

test.each([
  [ARABIC_SENTENCE, 'right'],
  [`Ask ${HEBREW_NAME}`, 'left'],
])('the reply %j is aligned %s', async (body, textAlign) => {
  await openThread(aThread(), aPost({ body }));

  expect(screen.getByText(body)).toHaveStyle({ textAlign });
});

test('a notification that starts with a right-to-left name stays in order', async () => {
  const title = `${HEBREW_NAME} sent you a message`;
  await renderApp({
    path: '/notifications',
    signedInAs: ada,
    answers: { listNotifications: notificationPage(aNotification({ title })) },
  });

  expect(screen.getByText(`\u200E${title}`)).toBeOnTheScreen();
});

test('a right-to-left company name stays before the job’s location', async () => {
  const company = aProduct({ name: HEBREW_NAME });
  const job = aJob({ company, location: 'Haifa', remote: false });
  await renderApp({
    path: '/directory?section=jobs',
    answers: { listJobs: page([job]) },
  });

  expect(
    screen.getByText(`\u200E\u2068${HEBREW_NAME}\u2069 · Haifa`),
  ).toBeOnTheScreen();
});
