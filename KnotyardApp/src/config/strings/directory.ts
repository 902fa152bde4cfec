import { JOB_LIFETIME_DAYS } from '@knotyard/contract/api/directory';

export const directory = {
  title: 'Directory',
  all: 'All',
  clearFilters: 'Clear filters',
  investors: {
    title: 'Investors',
    typeFilter: 'Type of investor',
    types: { fund: 'Funds', angel: 'Angels' },
    type: { fund: 'Fund', angel: 'Angel' },
    sizeFilter: 'Check size',
    sizes: {
      any: 'Any check',
      small: 'Up to $50K',
      medium: '$50K–250K',
      large: '$250K–1M',
      largest: '$1M+',
    },
    perCheck: 'USD per check',
    portfolio: 'Portfolio',
    moreHoldings: '{{total}} more',
    emptyTitle: 'No investors yet',
    emptyBody: 'Funds and angels appear here once Knotyard has verified them.',
    noMatchTitle: 'No investors match',
    noMatchBody: 'Try another type or check size.',
  },
  jobs: {
    title: 'Jobs',
    remote: 'Remote',
    verified: 'Verified revenue',
    per: {
      year: '{{currency}} a year',
      month: '{{currency}} a month',
      hour: '{{currency}} an hour',
    },
    unverified: 'Revenue not verified',
    apply: 'Apply',
    applyFor: 'Apply for {{title}} at {{company}}',
    summary: 'About pay and employers’ revenue',
    definitionTitle: 'Pay and revenue',
    definition: `Pay is the employer’s own range, in their currency. A job stays listed for ${JOB_LIFETIME_DAYS} days.\n\nMRR is the employer’s monthly recurring revenue today, verified by its billing source. Founders can’t type it in.\n\nGrowth is that MRR against 3 months earlier.`,
    emptyTitle: 'No open jobs',
    emptyBody:
      'Founders post roles from their listings, always with the pay shown.',
    noMatchTitle: 'No jobs match',
    noMatchBody: 'No open role fits these filters just now.',
  },
} as const;
