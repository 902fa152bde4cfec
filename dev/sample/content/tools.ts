/** The open-source projects are real. Every paid vendor is made up. */
export const TOOLS = {
  Language: [
    'C',
    'C#',
    'C++',
    'Dart',
    'Elixir',
    'Go',
    'Java',
    'Kotlin',
    'PHP',
    'Python',
    'Ruby',
    'Rust',
    'Swift',
    'TypeScript',
  ],
  Framework: [
    '.NET',
    'Django',
    'FastAPI',
    'Laravel',
    'Next.js',
    'Node.js',
    'Phoenix',
    'Rails',
    'Spring Boot',
    'SvelteKit',
  ],
  Interface: [
    'Astro',
    'Flutter',
    'htmx',
    'Qt',
    'React',
    'React Native',
    'Tailwind CSS',
    'Vue',
  ],
  Database: ['ClickHouse', 'MongoDB', 'MySQL', 'PostgreSQL', 'Redis', 'SQLite'],
  Hosting: ['Cirrolane', 'Harborhost', 'Ironshed', 'Quaystack'],
  Email: ['Mailferry', 'Postwren', 'Sendlark'],
  Storage: ['Bucketry', 'Hullstore'],
  Analytics: ['Countwell', 'Tracklily', 'Umami'],
  Monitoring: ['Faultwick', 'Pagerowl', 'Prometheus'],
  'Sign-in': ['Gangway', 'Keycloak'],
  AI: ['Lexiforge', 'llama.cpp'],
} as const;

export type ToolName = (typeof TOOLS)[keyof typeof TOOLS][number];

interface SamplePriceChange {
  tool: ToolName;
  monthsAgo: number;
  dollars: [before: number, after: number];
  note: string;
}

export const PRICE_CHANGES: SamplePriceChange[] = [
  {
    tool: 'Postwren',
    monthsAgo: 1,
    dollars: [10, 12],
    note: 'Up to 50,000 emails',
  },
  {
    tool: 'Quaystack',
    monthsAgo: 2,
    dollars: [12, 9],
    note: 'Smallest instance',
  },
  {
    tool: 'Harborhost',
    monthsAgo: 3,
    dollars: [20, 25],
    note: 'Pro plan, per instance',
  },
  { tool: 'Lexiforge', monthsAgo: 4, dollars: [60, 40], note: 'Builder plan' },
  {
    tool: 'Mailferry',
    monthsAgo: 5,
    dollars: [0, 15],
    note: 'The free plan ended',
  },
  {
    tool: 'Bucketry',
    monthsAgo: 8,
    dollars: [15, 21],
    note: 'Per terabyte stored',
  },
  { tool: 'Tracklily', monthsAgo: 10, dollars: [29, 49], note: 'Starter plan' },
  { tool: 'Faultwick', monthsAgo: 11, dollars: [26, 19], note: 'Team plan' },
  {
    tool: 'Gangway',
    monthsAgo: 13,
    dollars: [25, 35],
    note: 'Up to 10,000 users',
  },
  {
    tool: 'Harborhost',
    monthsAgo: 19,
    dollars: [24, 20],
    note: 'Pro plan, per instance',
  },
];
