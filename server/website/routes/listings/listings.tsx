import { parseJson } from '../../../services/json';
import {
  deleteListing,
  listProduct,
  updateListing,
} from '../../../services/listings/listings';
import { listOwnNotes } from '../../../services/listings/notes';
import { findOwnListing } from '../../../services/listings/ownership';
import { listOwnStack } from '../../../services/listings/stack';
import { listConnections } from '../../../services/revenue/connections';
import { readTools } from '../../../services/stacks/tools';
import { Card } from '../../components/Card';
import { DeleteForm } from '../../components/DeleteForm';
import { Form } from '../../components/Form';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { typeMoney } from '../../format';
import {
  checkbox,
  dollars,
  optional,
  pictureChange,
  text,
  upload,
} from '../../kit/fields';
import { form, page } from '../../kit/route';
import { paths } from '../../paths';
import { Connections } from '../settings/Connections';
import { Completeness } from './Completeness';
import { DetailFields } from './DetailFields';
import { listingOf, listingPage } from './listingPage';
import { PricingSection } from './pricing';
import { StackSection } from './stack';
import { TimelineSection } from './timeline';

const deletePath = (id: string): string => `/products/${id}/delete`;

const DETAILS = { name: text, websiteUrl: text, tagline: text, logo: upload };

export const listingRoutes = [
  page({
    path: paths.newProduct,
    access: 'member',
    show: () => (
      <Page
        title="List a product"
        lead="Start with the basics. Pricing, stack and revenue come next.">
        <Card>
          <Form action={paths.newProduct} submit="List it" hasUpload>
            <DetailFields />
          </Form>
        </Card>
      </Page>
    ),
  }),
  form({
    path: paths.newProduct,
    access: 'member',
    fields: DETAILS,
    submit: async ({ context, user }, details) => {
      const { id, name } = await listProduct(context, user.id, details);
      return { to: paths.editProduct(id), notice: `${name} is listed.` };
    },
  }),
  listingPage(paths.editProduct, async (visit, listing) => {
    const { context, id, user } = visit;
    const { name, websiteUrl, tagline } = listing;
    const [{ statedCloudCost }, stack, notes, connections, tools] =
      await Promise.all([
        findOwnListing(context, listingOf(visit)),
        listOwnStack(context, listingOf(visit)),
        listOwnNotes(context, listingOf(visit)),
        listConnections(context, user.id),
        readTools(context, {}).then(parseJson),
      ]);
    return (
      <>
        <Completeness listing={listing} />
        <Section id="details" title="Details">
          <Card>
            <Form
              action={paths.editProduct(id)}
              submit="Save details"
              values={{
                name,
                websiteUrl,
                tagline,
                statedCloudCost: typeMoney(statedCloudCost),
              }}
              hasUpload>
              <DetailFields listing={listing} />
            </Form>
          </Card>
        </Section>
        <PricingSection productId={id} pricing={listing.pricing} />
        <StackSection productId={id} stack={stack} popular={tools.items} />
        <Section id="revenue" title="Revenue">
          <Connections
            product={listing}
            among={connections}
            now={context.clock()}
          />
        </Section>
        <TimelineSection productId={id} notes={notes} now={context.clock()} />
        <DeleteForm action={deletePath(id)} noun="listing">
          Its launches, votes, revenue history, updates and jobs go with it.
        </DeleteForm>
      </>
    );
  }),
  form({
    path: paths.editProduct(':id'),
    access: 'member',
    fields: {
      ...DETAILS,
      statedCloudCost: optional(dollars),
      dropPicture: checkbox,
    },
    submit: async (visit, { logo, dropPicture, ...details }) => {
      await updateListing(visit.context, listingOf(visit), {
        ...details,
        logo: pictureChange(logo, dropPicture),
      });
      return { to: '#details', notice: 'Details saved.' };
    },
  }),
  form({
    path: deletePath(':id'),
    access: 'member',
    fields: {},
    submit: async visit => {
      await deleteListing(visit.context, listingOf(visit));
      return { to: paths.home, notice: 'Listing deleted.' };
    },
  }),
];
