import { investorType } from '@knotyard/contract/api/directory';
import {
  applyAsInvestor,
  findOwnInvestor,
} from '../../../services/directory/applications';
import {
  unwatchProduct,
  watchProduct,
} from '../../../services/directory/watches';
import { Callout } from '../../components/Callout';
import { Page } from '../../components/Page';
import { dollars, text } from '../../kit/fields';
import { form, page } from '../../kit/route';
import { paths } from '../../paths';
import { listingOf } from '../listings/listingPage';
import { ApplicationForm } from './ApplicationForm';
import { showWatching } from './watching';

export const investingRoutes = [
  page({
    path: paths.investing,
    access: 'member',
    show: async visit => {
      const investor = await findOwnInvestor(visit.context, visit.user.id);
      return (
        <Page
          title="Investing"
          lead="Founders see your name when you watch. Your views are counted, never named.">
          {investor?.approvedAt ? (
            <>
              <Callout tone="good">
                <strong dir="auto">{investor.name}</strong> is a verified{' '}
                {investor.type}.
              </Callout>
              {await showWatching(visit)}
            </>
          ) : (
            <>
              {investor && (
                <Callout>
                  Your application is waiting for review. This page will show
                  when it’s approved.
                </Callout>
              )}
              <ApplicationForm waiting={investor ?? undefined} />
            </>
          )}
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
