import {
  faBellSlash,
  faEnvelope,
  faMobileScreen,
} from '@fortawesome/free-solid-svg-icons';
import { appLink } from '@knotyard/contract/website';
import { conversationPath } from '../../services/inbox/reading';
import { getDashboardPath } from '../../services/notifications/targets';
import {
  OCCASIONS,
  readUnsubscribeToken,
  unsubscribe,
  UNSUBSCRIBE_PATH,
} from '../../services/notifications/unsubscribe';
import { Empty } from '../components/Empty';
import { Form } from '../components/Form';
import { Page } from '../components/Page';
import { form, page, type WebsiteRoute } from '../kit/route';
import { withQuery } from '../paths';

/** Stands for a screen that only the app has, and looks nothing up. */
const appOnly = (
  pathOf: (id: string) => string,
  title: string,
  detail: string,
): WebsiteRoute =>
  page({
    path: pathOf(':id'),
    access: 'public',
    show: ({ id }) => (
      <Page title={title} isNarrow>
        <Empty
          icon={faMobileScreen}
          title="Continue in the Knotyard app"
          detail={detail}>
          <a className="button" href={appLink(pathOf(id))}>
            Open in the app
          </a>
        </Empty>
      </Page>
    ),
  });

export const mailLinkRoutes = [
  appOnly(
    conversationPath,
    'Your conversation',
    'Its messages, and any replies, are in your Inbox there.',
  ),
  appOnly(
    getDashboardPath,
    'Your listing',
    'Its views, revenue and investor interest are under Me.',
  ),
  page({
    path: UNSUBSCRIBE_PATH,
    access: 'public',
    // It only asks, since mail scanners follow links.
    show: ({ context, query: { token = '' } }) => {
      const { kind } = readUnsubscribeToken(context, token);
      return (
        <Page title="Unsubscribe" isNarrow>
          <Empty
            icon={faEnvelope}
            title={`Stop emails when ${OCCASIONS[kind]}?`}
            detail="You’ll still be told in the app.">
            <Form
              action={withQuery(UNSUBSCRIBE_PATH, { token })}
              submit="Stop these emails"
            />
          </Empty>
        </Page>
      );
    },
  }),
  form({
    path: UNSUBSCRIBE_PATH,
    access: 'public',
    fields: {},
    // RFC 8058: a mail provider posts with no cookie, and follows no redirect.
    skipsCsrf: true,
    submit: async ({ context, query: { token = '' } }) => {
      const { kind } = await unsubscribe(context, token);
      return (
        <Page title="Unsubscribed" isNarrow>
          <Empty
            icon={faBellSlash}
            title={`No more emails when ${OCCASIONS[kind]}`}
            detail="You can turn them back on in the app, under Notification settings."
          />
        </Page>
      );
    },
  }),
];
