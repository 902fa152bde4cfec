import { milliseconds } from 'date-fns/milliseconds';
import type { CookieOptions, Request, Response } from 'express';
import type { Intent } from '../../services/accounts/attempts';
import type { Context } from '../../services/context';

/** A mailed code, or a trip to a provider, that this browser has begun. */
export interface PendingProof {
  purpose: Intent['purpose'];
  attempt: string;
  /** The mail address, or the provider's id. */
  party: string;
  next: string;
}

export interface Cookies {
  session?: string;
  notice?: string;
  code?: PendingProof;
  trip?: PendingProof;
}

/** Null removes a cookie. */
export type CookieChanges = { [Name in keyof Cookies]: Cookies[Name] | null };

// These only tidy up. The services decide when a session or a code ends.
const LIFETIMES: Record<keyof Cookies, number> = {
  session: milliseconds({ years: 1 }),
  notice: milliseconds({ minutes: 1 }),
  code: milliseconds({ hours: 1 }),
  trip: milliseconds({ hours: 1 }),
};
const NAMES = Object.keys(LIFETIMES) as (keyof Cookies)[];

const isSecure = ({ settings }: Context): boolean =>
  settings.PUBLIC_URL.startsWith('https:');

export const cookieName = (context: Context, name: string): string =>
  `${isSecure(context) ? '__Host-' : ''}knotyard-${name}`;

export const cookieOptions = (context: Context): CookieOptions => ({
  httpOnly: true,
  // Strict would hide the session from a return from a provider or a source.
  sameSite: 'lax',
  secure: isSecure(context),
});

export const readCookies = (context: Context, request: Request): Cookies =>
  Object.fromEntries(
    NAMES.map(name => [
      name,
      request.signedCookies[cookieName(context, name)] || undefined,
    ]),
  );

export const writeCookies = (
  context: Context,
  response: Response,
  changes: CookieChanges = {},
): void => {
  const options = cookieOptions(context);
  for (const name of NAMES) {
    if (changes[name] === null) {
      response.clearCookie(cookieName(context, name), options);
    } else if (changes[name]) {
      response.cookie(cookieName(context, name), changes[name], {
        ...options,
        signed: true,
        maxAge: LIFETIMES[name],
      });
    }
  }
};
