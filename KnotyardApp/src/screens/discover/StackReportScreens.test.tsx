import { screen } from '@testing-library/react-native';
import { page } from '../../../test/fixtures/basics';
import { decemberReport } from '../../../test/fixtures/stacks';
import { renderApp, settle } from '../../../test/renderApp';

it('opens a report from the list, with its names intact', async () => {
  const { user } = await renderApp({ path: '/stack-reports' });

  await user.press(screen.getByRole('button', { name: /December 2025/ }));
  await settle();

  expect(
    screen.getByRole('heading', { name: decemberReport.title }),
  ).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Risers' })).toBeVisible();
  expect(screen.getByText('A|B *pro*')).toBeVisible();
});

it('opens a report’s link in the in-app browser', async () => {
  const { user, browser } = await renderApp({
    path: '/stack-reports/61',
    answers: {
      getStackReport: {
        ...decemberReport,
        body: '[Prices](https://dockside.example)',
      },
    },
  });

  await user.press(screen.getByRole('link', { name: 'Prices' }));

  expect(browser.opened).toEqual(['https://dockside.example']);
});

it('points to the tools until the first report is written', async () => {
  const { user } = await renderApp({
    path: '/stack-reports',
    answers: { listStackReports: page([]) },
  });

  await user.press(screen.getByRole('button', { name: 'Browse the tools' }));
  await settle();

  expect(screen.getByText('Harborhost')).toBeVisible();
});
