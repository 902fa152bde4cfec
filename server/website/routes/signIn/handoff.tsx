import {
  type Arrival,
  HANDOFF_PATH,
  redeemHandoff,
} from '../../../services/accounts/handoffs';
import { endSession } from '../../../services/accounts/sessions';
import { Form } from '../../components/Form';
import { Page } from '../../components/Page';
import { Avatar } from '../../components/Picture';
import { Row, Rows } from '../../components/Rows';
import { text } from '../../kit/fields';
import { form, type Outcome, page } from '../../kit/route';

const receive = (arrival: Arrival): Outcome => {
  if (arrival.outcome === 'alreadySignedIn') {
    return { to: arrival.path };
  }
  if (arrival.outcome === 'signedIn') {
    return { to: arrival.path, cookies: { session: arrival.token } };
  }
  const { arriving, ticket, path } = arrival;
  return (
    <Page
      title="Switch account?"
      lead="The link that you opened is for someone else."
      isNarrow>
      <div className="stack">
        <Rows>
          <Row
            picture={<Avatar of={arriving} />}
            title={arriving.displayName}
            detail={`@${arriving.handle}`}
          />
        </Rows>
        <Form
          action={HANDOFF_PATH}
          hidden={{ ticket }}
          submit={`Switch to @${arriving.handle}`}
        />
        <a className="button outlined" href={path}>
          Stay as I am
        </a>
      </div>
    </Page>
  );
};

export const handoffRoutes = [
  page({
    path: HANDOFF_PATH,
    access: 'public',
    show: async ({ context, query, client, caller }) =>
      receive(await redeemHandoff(context, query.ticket ?? '', client, caller)),
  }),
  form({
    path: HANDOFF_PATH,
    access: 'member',
    fields: { ticket: text },
    submit: async ({ context, client, caller }, { ticket }) => {
      const arrival = await redeemHandoff(context, ticket, client);
      await endSession(context, caller);
      return receive(arrival);
    },
  }),
];
