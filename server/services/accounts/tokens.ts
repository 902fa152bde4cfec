import { createHash, createHmac, randomBytes } from 'node:crypto';
import type { Context } from '../context';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** Enough for a token, which is too long to guess. */
export const hashToken = (token: string): string =>
  createHash('sha256').update(token).digest('base64url');

/** For what could be guessed from a plain hash, such as a code or an address. */
export const keyedHash = (
  { settings }: Context,
  purpose: string,
  value: string,
): string =>
  createHmac('sha256', settings.APP_SECRET)
    .update(`${purpose}:${value}`)
    .digest('base64url');

export const hashEmail = (context: Context, email: string): string =>
  keyedHash(context, 'email', email);
