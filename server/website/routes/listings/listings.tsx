import { dayOf, monthOf } from '@knotyard/contract/calendar';
import { parseJson } from '../../../services/json';
import { saveListingEdits } from '../../../services/listings/editor';
import {
  deleteListing,
  listProduct,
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
  optional,
  pictureChange,
  pricePer,
  text,
  typedDay,
  upload,
} from '../../kit/fields';
import { form, page } from '../../kit/route';
import { paths } from '../../paths';
import { Connections } from '../settings/Connections';
import { Completeness } from './Completeness';
import { DetailFields } from './DetailFields';
import { EditorCard } from './EditorCard';
import { listingOf, listingPage } from './listingPage';
import { pricingField, PricingSection, serializeTier } from './PricingSection';
import { serializeUsage, stackField, StackSection } from './StackSection';
import { NewNoteSection, NotesSection } from './timeline';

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
        <Form
          action={paths.editProduct(id)}
          values={{
            name,
            websiteUrl,
            tagline,
            statedCloudCost: typeMoney(statedCloudCost),
            pricing: listing.pricing.map(serializeTier),
            stack: stack.map(serializeUsage),
            date: dayOf(context.clock()),
          }}
          hasUpload>
          <Section title="Details">
            <EditorCard>
              <DetailFields listing={listing} />
            </EditorCard>
          </Section>
          <PricingSection />
          <StackSection popularTools={tools.items} />
          <NewNoteSection />
        </Form>
        <NotesSection productId={id} notes={notes} />
        <Section id="revenue" title="Revenue">
          <Connections
            product={listing}
            among={connections}
            now={context.clock()}
          />
        </Section>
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
      statedCloudCost: optional(pricePer('month')),
      dropPicture: checkbox,
      pricing: pricingField,
      stack: stackField,
      text,
      date: typedDay,
    },
    submit: async (visit, fields) => {
      const { logo, dropPicture, stack, text: note, date, ...rest } = fields;
      const currentMonth = monthOf(visit.context.clock());
      await saveListingEdits(visit.context, listingOf(visit), {
        ...rest,
        logo: pictureChange(logo, dropPicture),
        stack: stack.map(usage => ({
          ...usage,
          since: usage.since ?? currentMonth,
        })),
        newNote: note.trim() ? { text: note, date } : undefined,
      });
      return { notice: 'Listing saved.' };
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
