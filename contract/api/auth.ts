import { z } from 'zod';
import type { EndpointGroup } from '../endpoint';
import { email, noInput, opaque, pageOf } from '../fields';
import { user } from './people';

export const CODE_LENGTH = 6;

export const signInCode = z
  .string()
  .overwrite(typed => typed.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'Enter the six-digit code.');

const attempt = opaque(100);
const provider = opaque(100);

export const identityProvider = z.object({ id: z.string(), name: z.string() });
export type IdentityProvider = z.infer<typeof identityProvider>;

export const authEndpoints = {
  requestCode: {
    method: 'POST',
    path: '/auth/codes',
    access: 'public',
    summary: 'Mail a sign-in code',
    input: z.object({ email }),
    answer: z.object({ attempt }),
  },
  listProviders: {
    method: 'GET',
    path: '/auth/providers',
    access: 'public',
    summary: 'The identity providers that are set up',
    input: noInput,
    answer: pageOf(identityProvider),
  },
  startProviderSignIn: {
    method: 'POST',
    path: '/auth/providers/{provider}/attempts',
    access: 'public',
    summary: 'Begin a provider sign-in, to be continued in a browser at `url`',
    input: z.object({ provider }),
    answer: z.object({ attempt, url: z.url() }),
  },
  signIn: {
    method: 'POST',
    path: '/auth/signin',
    access: 'public',
    summary: 'Trade a mailed code or a provider’s answer for a token',
    input: z.union([
      z.object({ attempt, email, code: signInCode }),
      z.object({ attempt, provider, token: opaque(8000) }),
    ]),
    answer: z.object({ token: z.string(), user }),
  },
  signOut: {
    method: 'POST',
    path: '/auth/signout',
    access: 'private',
    summary: 'End this token, with its sockets and push registration',
    input: noInput,
    answer: z.void(),
  },
  createHandoff: {
    method: 'POST',
    path: '/handoffs',
    access: 'private',
    summary: 'A one-use link that opens a website path already signed in',
    input: z.object({ path: opaque(500) }),
    answer: z.object({ url: z.url() }),
  },
} as const satisfies EndpointGroup;
