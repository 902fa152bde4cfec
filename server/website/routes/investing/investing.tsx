import { faBinoculars } from '@fortawesome/free-solid-svg-icons';
import { investorType } from '@knotyard/contract/api/directory';
import {
  applyAsInvestor,
  findOwnInvestor,
} from '../../../services/directory/applications';
import {
  listWatches,
  unwatchProduct,
  watchProduct,
} from '../../../services/directory/watches';
import { Callout } from '../../components/Callout';
import { Empty } from '../../components/Empty';
import { Form } from '../../components/Form';
import { MoreLink } from '../../components/MoreLink';
import { Page } from '../../components/Page';
import { ProductRow } from '../../components/ProductRow';
import { Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { writeDay } from '../../format';
import { dollars, text } from '../../kit/fields';
import { form, page } from '../../kit/route';
import { paths } from '../../paths';
import { listingOf } from '../listings/listingPage';
import { ApplicationForm } from './ApplicationForm';

const WHAT_FOUNDERS_SEE =
  'Founders see your name when you watch. Your views are counted, never named.';

const LEAD = 'Follow indie products by their verified numbers.';

export const investingRoutes = [
  page({
    path: paths.investing,
    access: 'member',
    show: async ({ context, user, query }) => {
      const investor = await findOwnInvestor(context, user.id);
      if (!investor?.approvedAt) {
        return (
          <Page title="Investing" lead={LEAD}>
            {investor && (
              <Callout>
                Your application is waiting for review. This page will show when
                it’s approved.
              </Callout>
            )}
            <ApplicationForm waiting={investor ?? undefined} />
            <p className="muted">{WHAT_FOUNDERS_SEE}</p>
          </Page>
        );
      }
      const watches = await listWatches(context, user.id, query.cursor);
      return (
        <Page title="Investing" lead={LEAD}>
          <Callout tone="good">
            <strong>{investor.name}</strong> is a verified {investor.type}.
          </Callout>
          <Section title="Watching" hint={WHAT_FOUNDERS_SEE}>
            <Rows
              empty={
                <Empty
                  icon={faBinoculars}
                  title="You aren’t watching anything"
                  detail="Open a product’s page on this website, and choose Watch.">
                  <a className="button" href={paths.front}>
                    See today’s launches
                  </a>
                </Empty>
              }>
              {watches.items.map(({ product, since }) => (
                <ProductRow
                  key={product.id}
                  product={product}
                  detail={`Since ${writeDay(since)}`}>
                  <Form
                    action={paths.unwatch(product.id)}
                    submit="Unwatch"
                    subject={product.name}
                    look="chip"
                  />
                </ProductRow>
              ))}
            </Rows>
            <MoreLink cursor={watches.nextCursor} />
          </Section>
        </Page>
      );
    },
  }),
  form({
    path: paths.investing,
    access: 'member',
    fields: {
      name: text,
      type: investorType,
      checkMinCents: dollars,
      checkMaxCents: dollars,
      evidence: text,
    },
    submit: async ({ context, user }, application) => {
      await applyAsInvestor(context, user.id, application);
      return { to: paths.investing, notice: 'Application sent.' };
    },
  }),
  form({
    path: paths.watch(':id'),
    access: 'member',
    fields: {},
    submit: async visit => {
      await watchProduct(visit.context, listingOf(visit));
      return { notice: 'You’re watching it now.' };
    },
  }),
  form({
    path: paths.unwatch(':id'),
    access: 'member',
    fields: {},
    submit: async visit => {
      await unwatchProduct(visit.context, listingOf(visit));
      return { notice: 'You’ve stopped watching it.' };
    },
  }),
];
