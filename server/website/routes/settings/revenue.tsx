import {
  faEye,
  faLock,
  faPlug,
  faRotateLeft,
} from '@fortawesome/free-solid-svg-icons';
import { readListingsOf } from '../../../services/dashboard/dashboard';
import { parseJson } from '../../../services/json';
import { findOwnListing } from '../../../services/listings/ownership';
import {
  beginConnecting,
  finishConnecting,
  RETURN_PATH,
} from '../../../services/revenue/connecting';
import {
  disconnect,
  listConnections,
} from '../../../services/revenue/connections';
import { requireSource } from '../../../services/revenue/sources';
import { Empty } from '../../components/Empty';
import { Form } from '../../components/Form';
import { MoreLink } from '../../components/MoreLink';
import { Page } from '../../components/Page';
import { IconRows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { SettingsPage } from '../../components/SettingsPage';
import { text } from '../../kit/fields';
import { form, page } from '../../kit/route';
import { paths } from '../../paths';
import { listingOf } from '../listings/listingPage';
import { NoListings } from '../listings/NoListings';
import { Connections, disconnectPath } from './Connections';

const CONSEQUENCES = [
  {
    icon: faEye,
    title: 'Your revenue becomes public',
    detail:
      'Anyone can see its MRR, month by month, with its growth, milestones and cloud cost.',
  },
  {
    icon: faLock,
    title: 'Your customers stay private',
    detail:
      'We receive the amounts of subscriptions, and no names or addresses.',
  },
  {
    icon: faRotateLeft,
    title: 'You can take it back',
    detail: 'Disconnect at any time, and the figures go at once.',
  },
];

export const revenueRoutes = [
  page({
    path: paths.revenueSources,
    access: 'member',
    show: async ({ context, user, query }) => {
      const listings = parseJson(
        await readListingsOf(context, user.id, query.cursor),
      );
      const connections = await listConnections(context, user.id);
      return (
        <SettingsPage
          title="Revenue sources"
          lead="Straight from billing, never typed in.">
          {listings.items.length === 0 && <NoListings />}
          {listings.items.map(listing => (
            <Section key={listing.id} title={listing.name}>
              <Connections
                product={listing}
                among={connections}
                now={context.clock()}
              />
            </Section>
          ))}
          <MoreLink cursor={listings.nextCursor} />
        </SettingsPage>
      );
    },
  }),
  page({
    path: paths.connectRevenue(':id'),
    access: 'confirmed',
    show: async visit => {
      const product = await findOwnListing(visit.context, listingOf(visit));
      const sources = visit.context.settings.BILLING_SOURCES;
      return (
        <Page
          title="Connect revenue"
          lead={
            <>
              For <bdi>{product.name}</bdi>
            </>
          }
          isNarrow>
          <IconRows items={CONSEQUENCES} />
          <div className="stack">
            {sources.length === 0 && (
              <Empty
                icon={faPlug}
                title="No billing source is set up yet"
                detail={
                  <>
                    <a href={paths.contact}>Tell us</a> which one you use.
                  </>
                }
              />
            )}
            {sources.map(({ id, name }) => (
              <Form
                key={id}
                action={paths.connectRevenue(product.id)}
                hidden={{ sourceId: id }}
                submit={`Connect ${name}`}
              />
            ))}
            <a className="button outlined" href={paths.editProduct(product.id)}>
              Not now
            </a>
          </div>
        </Page>
      );
    },
  }),
  form({
    path: paths.connectRevenue(':id'),
    access: 'confirmed',
    fields: { sourceId: text },
    submit: async ({ context, caller, id: productId }, { sourceId }) => ({
      leaveFor: {
        url: await beginConnecting(context, caller, { productId, sourceId }),
        name: requireSource(context, sourceId).name,
      },
    }),
  }),
  page({
    path: RETURN_PATH,
    access: 'member',
    show: async ({ context, caller, query: { token = '' } }) => {
      const { productId } = await finishConnecting(context, caller, token);
      return {
        to: paths.editProduct(productId, 'revenue'),
        notice: 'Connected. Your figures show once their history has arrived.',
      };
    },
  }),
  form({
    path: disconnectPath(':id'),
    access: 'member',
    fields: {},
    submit: async ({ context, user, id }) => {
      await disconnect(context, user.id, id);
      return { to: '#revenue', notice: 'Disconnected.' };
    },
  }),
];
