import type { CodeProof, ProviderProof } from '@knotyard/contract/api/auth';
import { SIGN_IN } from '../../../services/accounts/attempts';
import { requestCode } from '../../../services/accounts/codes';
import {
  confirmByCode,
  confirmByProvider,
  requestConfirmationCode,
  startProviderConfirmation,
} from '../../../services/accounts/confirmation';
import {
  changeEmail,
  requestEmailChange,
} from '../../../services/accounts/emailChange';
import {
  linkProvider,
  startProviderLink,
} from '../../../services/accounts/identities';
import {
  findProvider,
  type ProviderAttempt,
  startProviderAttempt,
} from '../../../services/accounts/providers';
import type { Caller } from '../../../services/accounts/sessions';
import { signIn } from '../../../services/accounts/signIn';
import type { PendingProof } from '../../kit/cookies';
import type { Departure, Redirect, Visit } from '../../kit/route';
import { asMember } from '../../kit/visit';
import { paths, withQuery } from '../../paths';

/** Signing in, confirming and adding a way in all take these same steps. */
interface Steps {
  mailCode(visit: Visit, email: string): Promise<{ attempt: string }>;
  takeCode(visit: Visit, proof: CodeProof, next: string): Promise<Redirect>;
  startTrip(visit: Visit, provider: string): Promise<ProviderAttempt>;
  endTrip(visit: Visit, proof: ProviderProof, next: string): Promise<Redirect>;
}

const callerOf = (visit: Visit): Caller => asMember(visit).caller;

const enter = async (
  { context, client }: Visit,
  proof: CodeProof | ProviderProof,
  next: string,
): Promise<Redirect> => {
  const { token, user } = await signIn(context, proof, client);
  return {
    to: user.profileChosen ? next : withQuery(paths.welcome, { next }),
    cookies: { session: token },
  };
};

const CONFIRMED = 'Thanks, it’s you. Now you can make your change.';

export const STEPS: Record<PendingProof['purpose'], Steps> = {
  signIn: {
    mailCode: ({ context, client }, email) =>
      requestCode(context, SIGN_IN, { email }, client),
    takeCode: enter,
    startTrip: ({ context, client }, provider) =>
      startProviderAttempt(context, SIGN_IN, provider, client),
    endTrip: enter,
  },
  confirm: {
    mailCode: visit =>
      requestConfirmationCode(visit.context, callerOf(visit), visit.client),
    takeCode: async (visit, proof, next) => {
      await confirmByCode(visit.context, callerOf(visit), proof);
      return { to: next, notice: CONFIRMED };
    },
    startTrip: (visit, provider) =>
      startProviderConfirmation(
        visit.context,
        callerOf(visit),
        provider,
        visit.client,
      ),
    endTrip: async (visit, proof, next) => {
      await confirmByProvider(
        visit.context,
        callerOf(visit),
        proof,
        visit.client,
      );
      return { to: next, notice: CONFIRMED };
    },
  },
  add: {
    mailCode: (visit, email) =>
      requestEmailChange(
        visit.context,
        callerOf(visit),
        { email },
        visit.client,
      ),
    takeCode: async (visit, proof, next) => {
      const { joinedToken } = await changeEmail(
        visit.context,
        callerOf(visit),
        proof,
        visit.client,
      );
      return {
        to: next,
        notice: 'Your email address is saved.',
        cookies: { session: joinedToken },
      };
    },
    startTrip: (visit, provider) =>
      startProviderLink(visit.context, callerOf(visit), provider, visit.client),
    endTrip: async (visit, proof, next) => {
      await linkProvider(visit.context, callerOf(visit), proof, visit.client);
      return { to: next, notice: 'Linked. You can sign in with it now.' };
    },
  },
};

type ProofRequest = Omit<PendingProof, 'attempt'>;

export const beginByCode = async (
  visit: Visit,
  request: ProofRequest,
): Promise<Redirect> => {
  const { attempt } = await STEPS[request.purpose].mailCode(
    visit,
    request.party,
  );
  return {
    to: withQuery(paths.code, { next: request.next }),
    cookies: { code: { ...request, attempt } },
  };
};

export const beginByProvider = async (
  visit: Visit,
  request: ProofRequest,
): Promise<Departure> => {
  const { name } = findProvider(visit.context, request.party);
  const { attempt, url } = await STEPS[request.purpose].startTrip(
    visit,
    request.party,
  );
  return {
    leaveFor: { name, url },
    cookies: { trip: { ...request, attempt } },
  };
};
