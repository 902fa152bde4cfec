import { websitePaths } from '@knotyard/contract/website';

/** The pages that the app hands off to, and those only the website links to. */
export const paths = {
  ...websitePaths,
  front: '/',
  home: '/me',
  signIn: '/signin',
  signOut: '/signout',
  code: '/signin/code',
  confirm: '/confirm',
  welcome: '/welcome',
  operator: '/operator',
  email: '/settings/email',
  connectRevenue: (id: string): string => `/products/${id}/revenue`,
  updates: (id: string): string => `/products/${id}/updates`,
  jobs: (id: string): string => `/products/${id}/jobs`,
  watch: (id: string): string => `/products/${id}/watch`,
  unwatch: (id: string): string => `/products/${id}/unwatch`,
  editJob: (id: string): string => `/jobs/${id}/edit`,
  editArticle: (id: string): string => `/articles/${id}/edit`,
};

/** Leaves out the parameters that have no value. */
export const withQuery = (
  path: string,
  query: Partial<Record<string, string>>,
): string => {
  const given = Object.entries(query).flatMap(([name, value]) =>
    value ? [`${name}=${encodeURIComponent(value)}`] : [],
  );
  return given.length > 0 ? `${path}?${given.join('&')}` : path;
};
