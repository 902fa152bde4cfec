import { createRequire } from 'node:module';
import { LOGINS } from '@knotyard/dev/sample/content/people';

// The app is a CommonJS package, which Playwright compiles only for `require`.
const require = createRequire(import.meta.url);
const { linking } = require('../../KnotyardApp/src/navigation/linking.ts');

const { Tabs, ...stackPatterns } = linking.config.screens;
const ROUTE_PATTERNS = { ...Tabs.screens, ...stackPatterns };

/** A sample-data value for each route's path parameter, by route name. */
const selectRouteParameters = async server => {
  const [parameters] = await server.sql(
    `with founder as (select id from users where email = $1),
      product as (select min(id) as id from products where owner_id = (table founder)),
      tool as (select min(tool_id) as id from tool_price_changes)
    select
      (table product) as "Product",
      (table product) as "ListingDashboard",
      (table tool) as "Tool",
      (table tool) as "ToolProducts",
      (select min(launch_date)::text from launches) as "LaunchDay",
      (select max(id) from stack_reports) as "StackReport",
      (select min(id) from articles) as "Article",
      (select min(thread_id) from posts) as "Thread",
      (select min(user_id) from investors) as "Founder",
      (select min(conversation_id) from inbox_entries
        where user_id = (table founder)) as "Conversation",
      'products?q=po' as "SearchGroup"`,
    [LOGINS.founder.email],
  );
  return parameters;
};

/**
 * A path into the sample data for every route in the linking configuration.
 * Throws if a route has a path parameter with no value above.
 */
export const getRoutePaths = async server => {
  const parameters = await selectRouteParameters(server);
  const buildPath = (routeName, pattern) =>
    `/${pattern}`.replace(/:\w+/, placeholder => {
      if (!parameters[routeName]) {
        throw new Error(`No value for ${placeholder} in route ${routeName}`);
      }
      return parameters[routeName];
    });

  return Object.fromEntries(
    Object.entries(ROUTE_PATTERNS).map(([routeName, pattern]) => [
      routeName,
      buildPath(routeName, pattern),
    ]),
  );
};
