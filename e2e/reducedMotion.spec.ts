import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

const ANIMATION_WINDOW_MS = 500;

// A change with no animation has only a start value and an end value.
const MAX_STATIC_VALUE_COUNT = 2;

/** Runs in the page: collects each element's inline `transform` values. */
const recordTransforms = () => {
  const valuesByElement = new Map();
  new MutationObserver(mutations => {
    for (const { target, oldValue } of mutations) {
      const values = valuesByElement.get(target) ?? new Set();
      valuesByElement.set(
        target,
        values.add(oldValue?.match(/transform:[^;]+/)?.[0]),
      );
    }
  }).observe(document.body, {
    subtree: true,
    attributeFilter: ['style'],
    attributeOldValue: true,
  });
  return valuesByElement;
};

/** Whether `trigger` moves an element through intermediate positions. */
const detectMovement = async (page, trigger) => {
  const recording = await page.evaluateHandle(recordTransforms);
  await trigger();
  await page.clock.runFor(ANIMATION_WINDOW_MS);
  const valueCounts = await recording.evaluate(valuesByElement =>
    [...valuesByElement.values()].map(values => values.size),
  );
  return valueCounts.some(count => count > MAX_STATIC_VALUE_COUNT);
};

// With the clock paused, frames advance only in `runFor`, at any machine speed.
const pauseClock = async page =>
  page.clock.pauseAt((await page.evaluate(() => Date.now())) + 20_000);

for (const [reducedMotion, isAnimated] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`prefers-reduced-motion: ${reducedMotion} ${isAnimated ? 'enables' : 'disables'} animations`, async ({
    page,
    server,
  }) => {
    await server.launch(
      await server.product(await server.member('Maren'), 'Postloom'),
    );
    await page.emulateMedia({ reducedMotion });
    await page.clock.install();
    await signIn(page, server, (await server.member('Ada')).email);
    const upvoteButton = page.getByRole('button', { name: 'Upvote' });
    await upvoteButton.waitFor();
    await page.route('**/rankings/**', () => {});
    const voteRoute = new Promise(resolve =>
      page.route('**/votes/**', resolve),
    );
    await pauseClock(page);

    const vote = await detectMovement(page, () => upvoteButton.click());
    const sheet = await detectMovement(page, () =>
      page.getByRole('button', { name: 'Choose a day' }).click(),
    );
    await page.keyboard.press('Escape');
    const shimmer = await detectMovement(page, () =>
      page.getByRole('tab', { name: 'Rankings' }).click(),
    );

    // In a browser, Reanimated runs the toast's entering fade as CSS keyframes.
    const cssAnimations = await page.evaluateHandle(() => {
      const names = [];
      document.addEventListener('animationstart', event =>
        names.push(event.animationName),
      );
      return names;
    });
    await page.clock.resume();
    await (await voteRoute).fulfill({ status: 409 });
    await page.getByRole('alert').waitFor();
    const toast = await cssAnimations.evaluate(names => names.length > 0);

    expect({ vote, sheet, shimmer, toast }).toEqual({
      vote: isAnimated,
      sheet: isAnimated,
      shimmer: isAnimated,
      toast: isAnimated,
    });
  });
}
