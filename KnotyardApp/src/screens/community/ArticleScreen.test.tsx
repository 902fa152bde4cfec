import { screen } from '@testing-library/react-native';
import { ada } from '../../../test/fixtures/basics';
import { anArticle, by } from '../../../test/fixtures/community';
import { SERVER_URL } from '../../../test/phone';
import { renderApp, settle } from '../../../test/renderApp';
import { tap } from '../../../test/tap';

const TITLE = 'We doubled our prices';

it('shows its title at once, then its markdown', async () => {
  const { api, browser } = await renderApp({ path: '/community' });
  await tap('Articles', 'tab');
  const release = api.delay('getArticle');
  await tap(TITLE);
  expect(screen.getByRole('heading', { name: TITLE })).toBeOnTheScreen();
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  release();
  await settle();
  expect(
    screen.getByRole('heading', { name: 'What changed' }),
  ).toBeOnTheScreen();
  await tap('yearly tier', 'link');
  expect(browser.opened).toEqual(['https://postloom.example/plans']);
});

it('is shared by its web address', async () => {
  const { share } = await renderApp({ path: '/articles/21' });
  await tap('Share');

  expect(share).toHaveBeenCalledWith({
    title: TITLE,
    url: `${SERVER_URL}/articles/21`,
  });
});

it('offers its author the website in place of Report', async () => {
  const { browser } = await renderApp({
    path: '/articles/21',
    signedInAs: ada,
    answers: { getArticle: anArticle(by(ada)) },
  });
  await tap(`More options for ${TITLE}`);
  expect(screen.getAllByRole('menuitem')).toHaveLength(1);

  await tap('Manage on website', 'menuitem');
  expect(browser.opened).toEqual([expect.stringContaining('to=/articles/21')]);
});
