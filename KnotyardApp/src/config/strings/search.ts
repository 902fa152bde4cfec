export const search = {
  field: 'Search Knotyard',
  placeholder: 'Products, tools, people, threads',
  clear: 'Clear the search',
  groups: {
    products: 'Products',
    tools: 'Tools',
    founders: 'Founders',
    threads: 'Threads',
  },
  seeAll: 'See all: {{group}}',
  matching: 'Matching “{{q}}”',
  startTitle: 'Find anything in the yard',
  startBody:
    'Type two or more characters of a product, a tool, a founder or a thread.',
  noneTitle: 'No matches',
  noneBody: 'Try fewer or different words.',
  recent: 'Recent searches',
  forget: 'Clear',
} as const;
