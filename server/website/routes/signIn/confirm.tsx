import { isConfirmed } from '../../../services/accounts/confirmation';
import { listProviderLinks } from '../../../services/accounts/identities';
import { Card } from '../../components/Card';
import { Form } from '../../components/Form';
import { Page } from '../../components/Page';
import { text } from '../../kit/fields';
import { form, page } from '../../kit/route';
import { nextOf } from '../../kit/visit';
import { paths } from '../../paths';
import { ProviderButtons } from './ProviderButtons';
import { beginByCode, beginByProvider } from './purposes';

const BY_PROVIDER = `${paths.confirm}/provider`;

export const confirmRoutes = [
  page({
    path: paths.confirm,
    access: 'member',
    show: async visit => {
      const { context, caller, user } = visit;
      const next = nextOf(visit);
      if (await isConfirmed(context, caller)) {
        return { to: next };
      }
      const links = await listProviderLinks(context, user.id);
      return (
        <Page
          title="Confirm it’s you"
          lead="We ask before changes to your account or your revenue."
          isNarrow>
          <Card>
            {user.email && (
              <Form
                action={paths.confirm}
                hidden={{ next }}
                submit="Email me a code">
                <p>
                  We’ll send a code to <strong>{user.email}</strong>.
                </p>
              </Form>
            )}
            <ProviderButtons
              action={BY_PROVIDER}
              providers={links.filter(({ isLinked }) => isLinked)}
              next={next}
              isOnlyWay={!user.email}
            />
          </Card>
        </Page>
      );
    },
  }),
  form({
    path: paths.confirm,
    access: 'member',
    fields: { next: text },
    submit: (visit, { next }) =>
      beginByCode(visit, {
        purpose: 'confirm',
        party: visit.user.email ?? '',
        next,
      }),
  }),
  form({
    path: BY_PROVIDER,
    access: 'member',
    fields: { provider: text, next: text },
    submit: (visit, { provider, next }) =>
      beginByProvider(visit, { purpose: 'confirm', party: provider, next }),
  }),
];
