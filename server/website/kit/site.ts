import { doubleCsrf, type DoubleCsrfUtilities } from 'csrf-csrf';
import type { ResponseCache } from '../../routes/responseCache';
import { keyedHash } from '../../services/accounts/tokens';
import type { Context } from '../../services/context';
import { cookieName, cookieOptions, readCookies } from './cookies';

/** What every request to the website is served with. */
export interface Site {
  context: Context;
  responseCache: ResponseCache;
  csrf: DoubleCsrfUtilities;
}

export const openSite = (
  context: Context,
  responseCache: ResponseCache,
): Site => ({
  context,
  responseCache,
  csrf: doubleCsrf({
    getSecret: () => keyedHash(context, 'website', 'csrf'),
    getSessionIdentifier: request =>
      readCookies(context, request).session ?? '',
    getCsrfTokenFromRequest: request => request.body?._csrf,
    cookieName: cookieName(context, 'csrf'),
    cookieOptions: cookieOptions(context),
  }),
});
