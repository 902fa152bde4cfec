import fc from 'fast-check';
import { layOutChart, nearestIndex, PLOT_HEIGHT } from './chartLayout';

const WIDTH = 280;

const forAnyHistory = check =>
  fc.assert(
    fc.property(fc.array(fc.nat(), { minLength: 1, maxLength: 120 }), values =>
      check(layOutChart(values, WIDTH)),
    ),
    { seed: 7 },
  );

test('any history fits the plot, over two to four grid lines', () =>
  forAnyHistory(({ line, ticks }) => {
    expect(
      line.filter(
        ({ x, y }) => !(x > 0 && x < WIDTH && y > 0 && y < PLOT_HEIGHT),
      ),
    ).toEqual([]);
    expect([2, 3, 4]).toContain(ticks.length);
  }));

test('touching a month’s point reads that month', () =>
  forAnyHistory(({ line }) => {
    expect(line.map(({ x }) => nearestIndex(line, x))).toEqual([
      ...line.keys(),
    ]);
  }));

test('grid lines fall on round amounts', () => {
  const { ticks } = layOutChart([100_000, 1_240_000], WIDTH);

  expect(ticks.map(tick => tick.cents)).toEqual([0, 500_000, 1_000_000]);
});
