import { randomUUID } from 'node:crypto';
import { id } from '@knotyard/contract/fields';
import type { ReactElement } from 'react';
import { readFounder } from '../../services/community/founders';
import { conversationPath } from '../../services/inbox/reading';
import { startConversation } from '../../services/inbox/sending';
import { parseJson } from '../../services/json';
import { lookUp } from '../../services/lookUp';
import { readProduct } from '../../services/products';
import { found } from '../../services/refusal';
import { Card } from '../components/Card';
import { Form } from '../components/Form';
import { LookUp } from '../components/LookUp';
import { Page } from '../components/Page';
import { Avatar } from '../components/Picture';
import { Row } from '../components/Rows';
import { TextArea } from '../components/TextArea';
import { optional, text } from '../kit/fields';
import { form, type MemberVisit, page } from '../kit/route';
import { paths } from '../paths';

const NEW_CONVERSATION = paths.newConversation();

const askWhom = async ({
  context,
  user,
  query,
}: MemberVisit): Promise<ReactElement> => {
  const people = await lookUp(context, 'founders', query.q);
  return (
    <Page title="New conversation" lead="Who would you like to write to?">
      <LookUp action={NEW_CONVERSATION} label="Name or handle" typed={query.q}>
        {people
          .filter(person => person.id !== user.id)
          .map(person => (
            <Row
              key={person.id}
              picture={<Avatar of={person} />}
              title={person.displayName}
              detail={`@${person.handle}`}
              href={paths.newConversation(person.id)}
            />
          ))}
      </LookUp>
    </Page>
  );
};

const askWhat = async ({
  context,
  query,
}: MemberVisit): Promise<ReactElement> => {
  const to = found(id.safeParse(query.to).data, 'person');
  const productId = id.safeParse(query.product).data;
  const person = parseJson(await readFounder(context, to));
  const product = productId && parseJson(await readProduct(context, productId));
  return (
    <Page
      title={`Write to ${person.displayName}`}
      lead={
        <>
          @{person.handle}
          {product && (
            <>
              {' '}
              · about <bdi>{product.name}</bdi>
            </>
          )}
        </>
      }
      picture={<Avatar of={person} />}>
      <Card>
        <Form
          action={NEW_CONVERSATION}
          hidden={{ to, productId }}
          submit="Send message">
          <TextArea
            name="body"
            label="Message"
            rows={7}
            hint="Their reply comes to your Inbox in the app."
          />
        </Form>
      </Card>
    </Page>
  );
};

export const conversationRoutes = [
  page({
    path: NEW_CONVERSATION,
    access: 'member',
    show: visit => (visit.query.to ? askWhat(visit) : askWhom(visit)),
  }),
  form({
    path: NEW_CONVERSATION,
    access: 'member',
    fields: { to: id, productId: optional(id), body: text },
    submit: async ({ context, user }, { productId, ...message }) => {
      const { conversationId } = await startConversation(context, user.id, {
        ...message,
        productId: productId ?? undefined,
        clientId: randomUUID(),
      });
      return { to: conversationPath(conversationId), notice: 'Message sent.' };
    },
  }),
];
