import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

// Each tag selects only the rules that its WCAG version and level added.
const WCAG_22_AA_TAGS = [
  'wcag2a',
  'wcag2aa',
  'wcag21a',
  'wcag21aa',
  'wcag22aa',
];

export const COLOR_SCHEMES = ['light', 'dark'];

const formatViolation = ({ id, nodes }) =>
  nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`);

/**
 * Runs axe on `page` in its current state; `label` names that state in a
 * failure. The assertion is soft, so one run reports every failing page.
 */
export const expectNoAccessibilityViolations = async (page, label) => {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_22_AA_TAGS)
    .analyze();
  expect.soft(violations.flatMap(formatViolation), label).toEqual([]);
};
