import {
  faDownload,
  faEnvelope,
  faKey,
  faTrash,
} from '@fortawesome/free-solid-svg-icons';
import { listSignedInDevices } from '../../../services/accounts/devices';
import {
  listProviderLinks,
  unlinkProvider,
} from '../../../services/accounts/identities';
import { Card } from '../../components/Card';
import { EmailAddress } from '../../components/EmailAddress';
import { Form } from '../../components/Form';
import { IconDisc } from '../../components/Icon';
import { Page } from '../../components/Page';
import { Row, Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { SettingsPage } from '../../components/SettingsPage';
import { TextField } from '../../components/TextField';
import { text } from '../../kit/fields';
import { form, page } from '../../kit/route';
import { paths } from '../../paths';
import { beginByCode, beginByProvider } from '../signIn/purposes';
import { DevicesSection } from './devices';

const LINK = '/settings/providers/link';
const UNLINK = '/settings/providers/unlink';

const ADDING = { purpose: 'add', next: paths.security } as const;

export const securityRoutes = [
  page({
    path: paths.security,
    access: 'member',
    show: async ({ context, caller, user }) => {
      const providers = await listProviderLinks(context, user.id);
      const devices = await listSignedInDevices(context, caller);
      return (
        <SettingsPage title="Security" lead="How and where you sign in.">
          <Section title="Ways to sign in">
            <Rows>
              <Row
                picture={<IconDisc of={faEnvelope} />}
                title="Email"
                detail={
                  user.email ? (
                    <EmailAddress address={user.email} />
                  ) : (
                    'No address yet'
                  )
                }>
                <a className="chip" href={paths.email}>
                  {user.email ? 'Change' : 'Add'}
                  <span className="unseen"> email address</span>
                </a>
              </Row>
              {providers.map(({ id, name, isLinked }) => (
                <Row
                  key={id}
                  picture={<IconDisc of={faKey} />}
                  title={name}
                  detail={isLinked ? 'Linked' : 'Not linked'}>
                  <Form
                    action={isLinked ? UNLINK : LINK}
                    hidden={{ provider: id }}
                    submit={isLinked ? 'Unlink' : 'Link'}
                    subject={name}
                    look="chip"
                  />
                </Row>
              ))}
            </Rows>
          </Section>
          <DevicesSection devices={devices} now={context.clock()} />
          <Section title="Your data">
            <Rows>
              <Row
                picture={<IconDisc of={faDownload} />}
                title="Export my data"
                href={paths.exportData}
              />
              <Row
                picture={<IconDisc of={faTrash} />}
                title="Delete my account"
                href={paths.deleteAccount}
              />
            </Rows>
          </Section>
        </SettingsPage>
      );
    },
  }),
  page({
    path: paths.email,
    access: 'confirmed',
    show: ({ user }) => (
      <Page
        title={user.email ? 'Change your email' : 'Add your email'}
        lead="We’ll send a code there, to check that it’s yours."
        isNarrow>
        <Card>
          <Form action={paths.email} submit="Email me a code">
            <TextField
              name="email"
              label="New email address"
              type="email"
              autoComplete="email"
            />
          </Form>
          <a className="button outlined" href={paths.security}>
            Not now
          </a>
        </Card>
      </Page>
    ),
  }),
  form({
    path: paths.email,
    access: 'confirmed',
    fields: { email: text },
    submit: (visit, { email }) =>
      beginByCode(visit, { ...ADDING, party: email }),
  }),
  form({
    path: LINK,
    access: 'confirmed',
    fields: { provider: text },
    submit: (visit, { provider }) =>
      beginByProvider(visit, { ...ADDING, party: provider }),
  }),
  form({
    path: UNLINK,
    access: 'confirmed',
    fields: { provider: text },
    submit: async ({ context, caller }, { provider }) => {
      await unlinkProvider(context, caller, provider);
      return { notice: 'Unlinked.' };
    },
  }),
];
