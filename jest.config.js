const ES_MODULES = [
  'jose',
  'oauth4webapi',
  'oidc-provider',
  'openid-client',
  'nanoid',
  'quick-lru',
];

const onNode = {
  testEnvironment: 'node',
  transform: {
    '\\.[jt]sx?$': [
      '@swc/jest',
      {
        jsc: {
          target: 'es2022',
          transform: { react: { runtime: 'automatic' } },
        },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES.join('|')})/)`],
};

module.exports = {
  // Generous, because no test measures time and CI machines are shared.
  testTimeout: 120_000,
  // Each server test file holds connections, and PostgreSQL allows 100.
  maxWorkers: 3,
  projects: [
    '<rootDir>/KnotyardApp',
    { ...onNode, displayName: 'contract', roots: ['<rootDir>/contract'] },
    { ...onNode, displayName: 'bench', roots: ['<rootDir>/bench/test'] },
    {
      ...onNode,
      displayName: 'server',
      roots: ['<rootDir>/server', '<rootDir>/dev'],
    },
  ],
};
