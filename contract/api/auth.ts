import { z } from 'zod';
import type { EndpointGroup } from '../endpoint';
import { email, noInput, opaque, pageOf } from '../fields';
import { user } from './people';

export const CODE_LENGTH = 6;

/** How long a mailed code, or a trip to a provider, stays good. */
export const ATTEMPT_MINUTES = 10;

/** Where a provider's answer is sent on to, in the app or on the website. */
export const PROVIDER_RETURN_PATH = '/signin/return';

const NOT_A_CODE = 'Enter the six-digit code.';
export const signInCode = z
  .string(NOT_A_CODE)
  .overwrite(typed => typed.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), NOT_A_CODE);

const attempt = opaque(100);
const provider = opaque(100);

export const codeRequest = z.object({ email });

export const codeProof = z.object({ attempt, email, code: signInCode });
export type CodeProof = z.infer<typeof codeProof>;

export const providerProof = z.object({
  attempt,
  provider,
  token: opaque(8000).describe(
    'The query string that the browser came back with',
  ),
});
export type ProviderProof = z.infer<typeof providerProof>;

export const identityProvider = z.object({ id: z.string(), name: z.string() });
export type IdentityProvider = z.infer<typeof identityProvider>;

export const authEndpoints = {
  requestCode: {
    method: 'POST',
    path: '/auth/codes',
    access: 'public',
    summary: 'Mail a sign-in code',
    input: codeRequest,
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
    input: z.union([codeProof, providerProof]),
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
