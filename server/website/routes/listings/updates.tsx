import { id } from '@knotyard/contract/fields';
import { MAX_LENGTH } from '@knotyard/contract/limits';
import {
  editShipUpdate,
  listOwnShipUpdates,
  postShipUpdate,
  removeShipUpdate,
} from '../../../services/community/shipping';
import { Card } from '../../components/Card';
import { Form } from '../../components/Form';
import { MoreLink } from '../../components/MoreLink';
import { Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { Tag } from '../../components/Tag';
import { TextArea } from '../../components/TextArea';
import { writeDay } from '../../format';
import { text } from '../../kit/fields';
import { form } from '../../kit/route';
import { paths } from '../../paths';
import { listingOf, listingPage } from './listingPage';

const editPath = (productId: string): string =>
  `${paths.updates(productId)}/edit`;
const removePath = (productId: string): string =>
  `${paths.updates(productId)}/delete`;

const LENGTH_HINT = `Up to ${MAX_LENGTH.shipUpdate} characters.`;

export const updateRoutes = [
  listingPage(paths.updates, async visit => {
    const updates = await listOwnShipUpdates(
      visit.context,
      listingOf(visit),
      visit.query.cursor,
    );
    return (
      <>
        <Section
          title="Post a shipping update"
          hint="It appears at once in Shipping now, in the app.">
          <Card>
            <Form action={paths.updates(visit.id)} submit="Post update">
              <TextArea
                name="text"
                label="What did you ship?"
                hint={LENGTH_HINT}
                rows={3}
              />
            </Form>
          </Card>
        </Section>
        <Rows>
          {updates.items.map(update => (
            <li key={update.id} className="row">
              <p className="whole" dir="auto">
                {update.text}
              </p>
              <p className="row-text muted">
                {writeDay(update.createdAt)}{' '}
                {update.hidden && <Tag tone="bad">Hidden</Tag>}
              </p>
              <Form
                action={editPath(visit.id)}
                hidden={{ updateId: update.id }}
                values={{ text: update.text }}
                behind="Edit"
                subject={update.text}
                submit="Save update">
                <TextArea
                  name="text"
                  label="Update"
                  hint={LENGTH_HINT}
                  rows={3}
                />
              </Form>
              <Form
                action={removePath(visit.id)}
                hidden={{ updateId: update.id }}
                behind="Remove"
                subject={update.text}
                submit="Remove this update"
                look="danger"
              />
            </li>
          ))}
        </Rows>
        <MoreLink cursor={updates.nextCursor} />
      </>
    );
  }),
  form({
    path: paths.updates(':id'),
    access: 'member',
    fields: { text },
    submit: async (visit, update) => {
      await postShipUpdate(visit.context, listingOf(visit), update);
      return { to: paths.updates(visit.id), notice: 'Update posted.' };
    },
  }),
  form({
    path: editPath(':id'),
    access: 'member',
    fields: { updateId: id, text },
    submit: async (visit, { updateId, ...update }) => {
      await editShipUpdate(visit.context, listingOf(visit), updateId, update);
      return { notice: 'Update saved.' };
    },
  }),
  form({
    path: removePath(':id'),
    access: 'member',
    fields: { updateId: id },
    submit: async (visit, { updateId }) => {
      await removeShipUpdate(visit.context, listingOf(visit), updateId);
      return { notice: 'Update removed.' };
    },
  }),
];
