import { doubleCsrf, type DoubleCsrfUtilities } from 'csrf-csrf';
import type { AnswerCache } from '../../routes/answerCache';
import { keyedHash } from '../../services/accounts/tokens';
import type { Context } from '../../services/context';
import { cookieName, cookieOptions, readCookies } from './cookies';

/** What every request to the website is served with. */
export interface Site {
  context: Context;
  answerCache: AnswerCache;
  csrf: DoubleCsrfUtilities;
}

export const openSite = (context: Context, answerCache: AnswerCache): Site => ({
  context,
  answerCache,
  csrf: doubleCsrf({
    getSecret: () => keyedHash(context, 'website', 'csrf'),
    getSessionIdentifier: request =>
      readCookies(context, request).session ?? '',
    getCsrfTokenFromRequest: request => request.body?._csrf,
    cookieName: cookieName(context, 'csrf'),
    cookieOptions: cookieOptions(context),
  }),
});
