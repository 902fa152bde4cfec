import type { Point } from '../nativeViews';

export const PLOT_HEIGHT = 132;

// Room around the line, so that a mark at its edge isn't clipped.
const INSET = 8;
const MAX_STEPS = 3;
const MAX_MONTH_LABELS = 4;
const LEAST_TOP_CENTS = 300;

export interface ChartLayout {
  line: Point[];
  /** Grid lines at round amounts, the baseline first. */
  ticks: { cents: number; y: number }[];
}

const roundStep = (top: number): number => {
  const least = top / (MAX_STEPS + 1);
  const unit = 10 ** Math.floor(Math.log10(least));
  return unit * ([1, 2, 5].find(digit => digit * unit > least) ?? 10);
};

export const layOutChart = (values: number[], width: number): ChartLayout => {
  const top = Math.max(LEAST_TOP_CENTS, ...values);
  const step = roundStep(top);
  const last = values.length - 1;

  const xOf = (index: number): number =>
    INSET + (width - 2 * INSET) * (last === 0 ? 0.5 : index / last);
  const yOf = (cents: number): number =>
    INSET + (PLOT_HEIGHT - 2 * INSET) * (1 - cents / top);

  return {
    line: values.map((cents, index) => ({ x: xOf(index), y: yOf(cents) })),
    ticks: Array.from({ length: Math.floor(top / step) + 1 }, (_, index) => ({
      cents: index * step,
      y: yOf(index * step),
    })),
  };
};

export const nearestIndex = (line: Point[], x: number): number => {
  const distances = line.map(point => Math.abs(point.x - x));
  return distances.indexOf(Math.min(...distances));
};

/** A few evenly spaced months get a label, the latest among them. */
export const isLabelled = (index: number, count: number): boolean =>
  (count - 1 - index) % Math.ceil(count / MAX_MONTH_LABELS) === 0;
