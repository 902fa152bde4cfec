import type { authEndpoints } from '@knotyard/contract/api/auth';
import { identifyClient } from '../middleware/identifyClient';
import { SIGN_IN } from '../services/accounts/attempts';
import { requestCode } from '../services/accounts/codes';
import { createHandoff } from '../services/accounts/handoffs';
import {
  listProviders,
  startProviderAttempt,
} from '../services/accounts/providers';
import { endSession } from '../services/accounts/sessions';
import { signIn } from '../services/accounts/signIn';
import type { Routes } from './route';

export const authRoutes: Routes<typeof authEndpoints> = {
  requestCode: ({ context, input, request }) =>
    requestCode(context, SIGN_IN, input, identifyClient(request, 'app')),
  listProviders: async ({ context }) => ({
    items: listProviders(context),
    nextCursor: null,
  }),
  startProviderSignIn: ({ context, input, request }) =>
    startProviderAttempt(
      context,
      SIGN_IN,
      input.provider,
      identifyClient(request, 'app'),
    ),
  signIn: ({ context, input, request }) =>
    signIn(context, input, identifyClient(request, 'app')),
  signOut: ({ context, caller }) => endSession(context, caller),
  createHandoff: ({ context, caller, input }) =>
    createHandoff(context, caller, input.path),
};
