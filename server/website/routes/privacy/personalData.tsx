import { faCheck, faDownload } from '@fortawesome/free-solid-svg-icons';
import { dayOf } from '@knotyard/contract/calendar';
import { exportPersonalData } from '../../../services/privacy/dataExport';
import { deleteOwnAccount } from '../../../services/privacy/deletion';
import { refuseField } from '../../../services/refusal';
import { Card } from '../../components/Card';
import { Empty } from '../../components/Empty';
import { Form } from '../../components/Form';
import { Page } from '../../components/Page';
import { TextField } from '../../components/TextField';
import { text } from '../../kit/fields';
import { form, page } from '../../kit/route';
import { paths } from '../../paths';
import { RetainedDataList } from './RetainedDataList';

const DELETED_PATH = '/settings/deleted';
const CONFIRMATION_WORD = 'delete';

export const personalDataRoutes = [
  page({
    path: paths.exportData,
    access: 'member',
    show: () => (
      <Page
        title="Export my data"
        lead="A copy of what Knotyard stores about you.">
        <Empty
          icon={faDownload}
          title="One JSON file, ready at once"
          detail="It holds your messages and revenue, so keep it somewhere safe.">
          <Form action={paths.exportData} submit="Download my data" />
        </Empty>
        <div className="prose">
          <h2>What’s in it</h2>
          <ul>
            <li>Your account, sign-ins and pictures</li>
            <li>Your listings, with their launches, jobs and revenue</li>
            <li>Your writing, votes, Knots and the products you’ve viewed</li>
            <li>Your investor profile and watches</li>
            <li>Your conversations, notifications, blocks and reports</li>
            <li>Operators’ decisions about you</li>
          </ul>
          <p className="muted">
            It leaves out tokens, operators’ notes, messages hidden by a block,
            and what is private to other people: who voted for you, viewed your
            products, blocked you or reported you.
          </p>
        </div>
      </Page>
    ),
  }),
  form({
    path: paths.exportData,
    access: 'member',
    fields: {},
    submit: async ({ context, user }) => ({
      filename: `knotyard-${user.handle}-${dayOf(context.clock())}.json`,
      content: await exportPersonalData(context, user.id),
    }),
  }),
  page({
    path: paths.deleteAccount,
    access: 'confirmed',
    show: ({ user }) => (
      <Page
        title="Delete my account"
        lead={`This deletes @${user.handle} at once, and can’t be undone.`}
        isNarrow>
        <div className="prose">
          <h2>What goes</h2>
          <ul>
            <li>Your profile, email address and every sign-in</li>
            <li>Your listings, with their launches, jobs and revenue</li>
            <li>
              Your articles, replies and threads, with other people’s replies in
              those threads
            </li>
            <li>Your messages, votes, Knots and investor profile</li>
          </ul>
          <p>
            You may want to <a href={paths.exportData}>export your data</a>{' '}
            first.
          </p>
        </div>
        <Card>
          <Form
            action={paths.deleteAccount}
            submit="Delete my account"
            look="danger">
            <TextField
              name="confirmation"
              label={`Type “${CONFIRMATION_WORD}” to confirm`}
              autoCapitalize="none"
            />
          </Form>
          <a className="button outlined" href={paths.security}>
            Keep my account
          </a>
        </Card>
        <div className="prose">
          <h2>What stays</h2>
          <RetainedDataList />
        </div>
      </Page>
    ),
  }),
  form({
    path: paths.deleteAccount,
    access: 'confirmed',
    fields: { confirmation: text },
    submit: async ({ context, caller }, { confirmation }) => {
      if (confirmation.trim().toLowerCase() !== CONFIRMATION_WORD) {
        throw refuseField(
          'confirmation',
          `Type the word “${CONFIRMATION_WORD}”.`,
        );
      }
      await deleteOwnAccount(context, caller);
      return { to: DELETED_PATH, cookies: { session: null } };
    },
  }),
  page({
    path: DELETED_PATH,
    access: 'public',
    show: ({ user }) =>
      user ? (
        { to: paths.home }
      ) : (
        <Page title="Account deleted" isNarrow>
          <Empty
            icon={faCheck}
            title="You’re signed out everywhere"
            detail="Thanks for having been here. You can close this page, and keep browsing without an account."
          />
        </Page>
      ),
  }),
];
