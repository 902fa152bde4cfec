export const PAGE_SIZE = 20;

/** The longest text in each field, in code points after trimming. */
export const MAX_LENGTH = {
  email: 254,
  url: 500,
  handle: 30,
  displayName: 60,
  productName: 60,
  tagline: 120,
  tierName: 40,
  toolName: 60,
  toolCategory: 40,
  investorName: 80,
  jobTitle: 100,
  location: 80,
  title: 140,
  note: 500,
  shipUpdate: 280,
  post: 10_000,
  article: 50_000,
  message: 2_000,
  search: 100,
} as const;
