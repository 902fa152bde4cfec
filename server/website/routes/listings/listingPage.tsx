import type { ReactElement } from 'react';
import {
  type EditableListing,
  readEditableListing,
} from '../../../services/dashboard/dashboard';
import { parseJson } from '../../../services/json';
import type { ListingRef } from '../../../services/listings/ownership';
import { Callout } from '../../components/Callout';
import { Page } from '../../components/Page';
import { Logo } from '../../components/Picture';
import { Tabs } from '../../components/Tabs';
import { type MemberVisit, page, type WebsiteRoute } from '../../kit/route';
import { paths } from '../../paths';

/** For a path whose `:id` is a product's. */
export const listingOf = ({ id, user }: MemberVisit): ListingRef => ({
  productId: id,
  userId: user.id,
});

/** One of the tabs in which an owner looks after a product. */
export const listingPage = (
  pathOf: (id: string) => string,
  showTab: (
    visit: MemberVisit,
    listing: EditableListing,
  ) => Promise<ReactElement>,
): WebsiteRoute =>
  page({
    path: pathOf(':id'),
    access: 'member',
    show: async visit => {
      const { context, id } = visit;
      const listing = parseJson(
        await readEditableListing(context, listingOf(visit)),
      );
      return (
        <Page
          title={listing.name}
          picture={<Logo of={listing} />}
          lead={
            !listing.hidden && <a href={paths.product(id)}>View public page</a>
          }>
          <Tabs
            label="Listing"
            tabs={{
              Listing: paths.editProduct(id),
              Launches: paths.launches(id),
              Updates: paths.updates(id),
              Jobs: paths.jobs(id),
            }}
          />
          {listing.hidden && (
            <Callout tone="bad">
              A moderator has taken this listing out of public view. To appeal,{' '}
              <a href={paths.contact}>write to us</a>.
            </Callout>
          )}
          {await showTab(visit, listing)}
        </Page>
      );
    },
  });
