import { listProviders } from '../../../services/accounts/providers';
import { endSession } from '../../../services/accounts/sessions';
import { Card } from '../../components/Card';
import { Form } from '../../components/Form';
import { Page } from '../../components/Page';
import { TextField } from '../../components/TextField';
import { text } from '../../kit/fields';
import { form, page } from '../../kit/route';
import { nextOf } from '../../kit/visit';
import { paths } from '../../paths';
import { ProviderButtons } from './ProviderButtons';
import { beginByCode, beginByProvider } from './purposes';

const BY_PROVIDER = `${paths.signIn}/provider`;

export const signInRoutes = [
  page({
    path: paths.signIn,
    access: 'public',
    show: visit => {
      const next = nextOf(visit);
      return visit.user ? (
        { to: next }
      ) : (
        <Page
          title="Sign in"
          lead="New to Knotyard? This also creates your account."
          isNarrow>
          <Card>
            <Form
              action={paths.signIn}
              hidden={{ next }}
              submit="Email me a code">
              <TextField
                name="email"
                label="Email address"
                type="email"
                autoComplete="email"
                placeholder="you@example.com"
              />
            </Form>
            <ProviderButtons
              action={BY_PROVIDER}
              providers={listProviders(visit.context)}
              next={next}
            />
            <p className="caption centred">
              By continuing you accept the <a href={paths.terms}>Terms</a> and{' '}
              <a href={paths.privacy}>Privacy Policy</a>.
            </p>
          </Card>
        </Page>
      );
    },
  }),
  form({
    path: paths.signIn,
    access: 'public',
    fields: { email: text, next: text },
    submit: (visit, { email, next }) =>
      beginByCode(visit, { purpose: 'signIn', party: email, next }),
  }),
  form({
    path: BY_PROVIDER,
    access: 'public',
    fields: { provider: text, next: text },
    submit: (visit, { provider, next }) =>
      beginByProvider(visit, { purpose: 'signIn', party: provider, next }),
  }),
  form({
    path: paths.signOut,
    access: 'public',
    fields: {},
    submit: async ({ context, caller }) => {
      if (caller) {
        await endSession(context, caller);
      }
      return {
        to: paths.front,
        notice: 'You’re signed out of the website.',
        cookies: { session: null },
      };
    },
  }),
];
