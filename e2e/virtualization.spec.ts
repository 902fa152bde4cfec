import { expect, test } from './support/fixtures';

const ROW_COUNT = 5_000;
const MAX_MOUNTED_ROWS = 60;

/** Runs in the page. Returns the number of mounted rows after each step. */
const scrollToRow = async (firstRow, lastName) => {
  let scroller = firstRow;
  while (window.getComputedStyle(scroller).overflowY !== 'auto') {
    scroller = scroller.parentElement;
  }
  const mountedCounts = [];
  do {
    scroller.scrollTop += scroller.clientHeight;
    await new Promise(requestAnimationFrame);
    mountedCounts.push(scroller.textContent.match(/Row \d+/g).length);
  } while (!scroller.textContent.includes(lastName));
  return mountedCounts;
};

test('scrolling through 5,000 rows mounts at most 60 at a time', async ({
  page,
  server,
}) => {
  // It fetches 250 pages in sequence.
  test.slow();
  await server.sql(`
    insert into tools (name, category)
    select 'Row ' || to_char(n, 'FM0000'), 'Hosting'
    from generate_series(1, ${ROW_COUNT}) n`);
  await page.goto('/tools');

  const mountedCounts = await page
    .getByText('Row 0001')
    .evaluate(scrollToRow, `Row ${ROW_COUNT}`);

  expect(Math.max(...mountedCounts)).toBeLessThanOrEqual(MAX_MOUNTED_ROWS);
});
