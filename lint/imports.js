// Imports run one way. docs/architecture.md draws the layers.

const folders = (names, message) => ({
  regex: `^(\\.\\.?/)+(.*/)?(${names.join('|')})(/|$)`,
  message,
});
const packages = (names, message) => ({
  regex: `^(${names.join('|')})(/|$)`,
  message,
});

const STAND_INS = 'Shipped code is handed its stand-ins; it imports none.';
const SHARING = 'The app and the server share only the contract.';
const shipped = [
  folders(['dev', 'test', 'e2e', 'bench'], STAND_INS),
  packages(['@knotyard/dev'], STAND_INS),
  folders(['KnotyardApp', 'server'], SHARING),
  packages(['@knotyard/app', '@knotyard/server'], SHARING),
];

const above = (...names) => folders(names, 'That layer is above this one.');
const noHttp = packages(['express'], 'This layer knows nothing of HTTP.');
const CALLERS = [
  'routes',
  'website',
  'jobs',
  'scripts',
  'middleware',
  'socket',
];

const layer = (path, ...patterns) => ({
  files: [`${path}/**/*.{js,ts,tsx}`],
  rules: {
    'no-restricted-imports': ['error', { patterns: [...shipped, ...patterns] }],
  },
});

exports.importRules = [
  layer('{KnotyardApp,server,contract}'),

  layer('KnotyardApp/src/screens', above('navigation')),
  layer('KnotyardApp/src/hooks', above('navigation', 'screens')),
  layer(
    'KnotyardApp/src/{services,store,styles,config,types,utils}',
    above('navigation', 'screens', 'hooks'),
  ),
  layer(
    'KnotyardApp/src/components',
    folders(
      ['navigation', 'screens', 'hooks', 'services', 'store'],
      'Components take props and fetch nothing.',
    ),
  ),

  layer(
    `server/{${CALLERS.join(',')}}`,
    folders(['db'], 'Reach the database through a service.'),
  ),
  layer('server/services', noHttp, {
    regex: `^(\\.\\./)+(${CALLERS.join('|')})/`,
    message: 'That layer is above this one.',
  }),
  layer('server/db', noHttp, {
    regex: `^(\\.\\./)+(services|${CALLERS.join('|')})/`,
    message: 'That layer is above this one.',
  }),
];
