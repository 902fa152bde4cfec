import { faFeather } from '@fortawesome/free-solid-svg-icons';
import { requireConfirmation } from '../../../services/accounts/confirmation';
import { isOperator } from '../../../services/accounts/profile';
import { listContentOf } from '../../../services/moderation/content';
import { lookUpPerson } from '../../../services/moderation/lookUp';
import { readRecord } from '../../../services/moderation/record';
import {
  deleteSuspendedAccount,
  reinstatePerson,
  suspendPerson,
} from '../../../services/moderation/suspension';
import { Empty } from '../../components/Empty';
import { IconDisc } from '../../components/Icon';
import { MoreLink } from '../../components/MoreLink';
import { Avatar } from '../../components/Picture';
import { Row, Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { writeDay } from '../../format';
import { text } from '../../kit/fields';
import { form, page } from '../../kit/route';
import { describeAccount } from './AccountRow';
import { STATE_TAGS } from './ContentCard';
import { OperatorPage } from './OperatorPage';
import { operatorPaths } from './operatorPaths';
import { RecordRows } from './RecordRows';
import { Standing } from './Standing';
import { labelOf, SUBJECTS } from './wording';

const PERSON = operatorPaths.person(':id');

export const personRoutes = [
  page({
    path: PERSON,
    access: 'operator',
    show: async ({ context, id, query }) => {
      const account = await lookUpPerson(context, id);
      const published = await listContentOf(context, id, query.cursor);
      const record = await readRecord(context, {
        personId: id,
        cursor: query.record,
      });
      return (
        <OperatorPage
          title={account.displayName}
          lead={describeAccount(account)}
          picture={<Avatar of={account} />}
          back={{ label: 'People', href: operatorPaths.people }}>
          <Standing
            account={account}
            isOperator={isOperator(context, account)}
          />
          <Section title="Published">
            <Rows
              empty={
                <Empty
                  icon={faFeather}
                  title="Nothing published"
                  detail="Their products, writing and jobs would be listed here."
                />
              }>
              {published.items.map(item => (
                <Row
                  key={item.kind + item.id}
                  picture={<IconDisc of={SUBJECTS[item.kind].icon} />}
                  title={item.title}
                  href={operatorPaths.content(item.kind, item.id)}
                  tag={STATE_TAGS[item.state]}
                  detail={`${labelOf(item.kind)} · ${writeDay(item.createdAt)}`}
                />
              ))}
            </Rows>
            <MoreLink cursor={published.nextCursor} />
          </Section>
          {record.items.length > 0 && (
            <Section title="Record">
              <RecordRows entries={record.items} />
              <MoreLink cursor={record.nextCursor} name="record" />
            </Section>
          )}
        </OperatorPage>
      );
    },
  }),
  form({
    path: `${PERSON}/suspend`,
    access: 'operator',
    fields: { note: text },
    submit: async ({ context, id, user }, { note }) => {
      await suspendPerson(context, { ...user, note }, id);
      return { notice: 'Suspended.' };
    },
  }),
  form({
    path: `${PERSON}/reinstate`,
    access: 'operator',
    fields: { note: text },
    submit: async ({ context, id, user }, { note }) => {
      await reinstatePerson(context, { ...user, note }, id);
      return { notice: 'Reinstated.' };
    },
  }),
  form({
    path: `${PERSON}/delete`,
    access: 'operator',
    fields: {},
    submit: async ({ context, id, user, caller }) => {
      await requireConfirmation(context, caller);
      await deleteSuspendedAccount(context, user, id);
      return { to: operatorPaths.people, notice: 'Account deleted.' };
    },
  }),
];
