import type { ChecklistItem } from './api/products';

export const APP_SCHEME = 'app.knotyard';

/** Pages that both have: the same path is a web page and a link into the app. */
export const sharedPaths = {
  product: (id: string): string => `/products/${id}`,
  thread: (id: string): string => `/threads/${id}`,
  article: (id: string): string => `/articles/${id}`,
  founder: (id: string): string => `/founders/${id}`,
};

/** The website's pages that the app hands off to. */
export const websitePaths = {
  ...sharedPaths,
  newProduct: '/products/new',
  editProduct: (id: string, item?: ChecklistItem): string =>
    `/products/${id}/edit${item ? `#${item}` : ''}`,
  launches: (id: string): string => `/products/${id}/launches`,
  newThread: '/threads/new',
  newArticle: '/articles/new',
  newConversation: (to?: string, product?: string): string => {
    const about = product ? `&product=${product}` : '';
    return `/conversations/new${to ? `?to=${to}${about}` : ''}`;
  },
  investing: '/investing',
  profile: '/settings/profile',
  revenueSources: '/settings/revenue',
  security: '/settings/security',
  exportData: '/settings/export',
  deleteAccount: '/settings/delete',
  terms: '/terms',
  privacy: '/privacy',
  contact: '/contact',
};

export const appLink = (path: string): string => `${APP_SCHEME}:/${path}`;
