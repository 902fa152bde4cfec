import {
  ATTEMPT_MINUTES,
  PROVIDER_RETURN_PATH,
} from '@knotyard/contract/api/auth';
import { Refusal } from '../../../services/refusal';
import { Card } from '../../components/Card';
import { Form } from '../../components/Form';
import { Page } from '../../components/Page';
import { TextField } from '../../components/TextField';
import type { PendingProof } from '../../kit/cookies';
import { text } from '../../kit/fields';
import { form, page } from '../../kit/route';
import { textsIn } from '../../kit/typed';
import { paths, withQuery } from '../../paths';
import { beginByCode, STEPS } from './purposes';

const RESEND = `${paths.code}/again`;

const STARTS = {
  signIn: paths.signIn,
  confirm: paths.confirm,
  add: paths.security,
};

const startOf = ({ purpose, next }: PendingProof): string =>
  withQuery(STARTS[purpose], { next });

const requirePending = (pending?: PendingProof): PendingProof => {
  if (!pending) {
    throw new Refusal('expired', 'That sign-in has lapsed. Start again.');
  }
  return pending;
};

export const proofRoutes = [
  page({
    path: paths.code,
    access: 'public',
    show: ({ cookies: { code: pending }, query: { next } }) =>
      pending ? (
        <Page
          title="Check your email"
          lead={
            <>
              We sent a code to <strong>{pending.party}</strong>.
            </>
          }
          isNarrow>
          <Card>
            <Form action={paths.code} submit="Continue">
              <TextField
                name="code"
                label="Code"
                hint={`It works once, for ${ATTEMPT_MINUTES} minutes.`}
                className="code"
                inputMode="numeric"
                autoComplete="one-time-code"
                autoFocus
              />
            </Form>
            <div className="pair">
              <Form action={RESEND} submit="Send again" look="chip" />
              <a className="chip" href={startOf(pending)}>
                Start over
              </a>
            </div>
          </Card>
        </Page>
      ) : (
        // A double submit lands here, once the first request has used the code.
        { to: withQuery(paths.signIn, { next }) }
      ),
  }),
  form({
    path: paths.code,
    access: 'public',
    fields: { code: text },
    submit: async (visit, { code }) => {
      const { purpose, attempt, party, next } = requirePending(
        visit.cookies.code,
      );
      const proof = { attempt, email: party, code };
      const done = await STEPS[purpose].takeCode(visit, proof, next);
      return { ...done, cookies: { ...done.cookies, code: null } };
    },
  }),
  form({
    path: RESEND,
    access: 'public',
    fields: {},
    submit: async visit => ({
      ...(await beginByCode(visit, requirePending(visit.cookies.code))),
      notice: 'A new code is on its way.',
    }),
  }),
  page({
    path: PROVIDER_RETURN_PATH,
    access: 'public',
    show: async visit => {
      const trip = requirePending(visit.cookies.trip);
      if (visit.query.error === 'access_denied') {
        return { to: startOf(trip), cookies: { trip: null } };
      }
      const token = String(new URLSearchParams(textsIn(visit.query)));
      const proof = { attempt: trip.attempt, provider: trip.party, token };
      const done = await STEPS[trip.purpose].endTrip(visit, proof, trip.next);
      return { ...done, cookies: { ...done.cookies, trip: null } };
    },
  }),
];
