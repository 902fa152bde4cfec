import { linking } from '../src/navigation/linking';

const { Tabs, ...stackPatterns } = linking.config.screens;

/** The id of a fixture for each screen whose fixtures are looked up by id. */
const FIXTURE_IDS = { Product: '11', Tool: '31', ToolProducts: '31' };

const buildPaths = (patterns: Record<string, string>) =>
  Object.entries(patterns).map(([name, pattern]) => ({
    name,
    path: `/${pattern}`
      .replace(':id', FIXTURE_IDS[name] ?? '70')
      .replace(':day', '2026-01-05')
      .replace(':group', 'tools?q=po'),
  }));

/** One deep link for each screen in the linking configuration. */
export const tabPaths = buildPaths(Tabs.screens);
export const stackPaths = buildPaths(stackPatterns);
