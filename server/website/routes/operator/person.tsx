import { faFeather } from '@fortawesome/free-solid-svg-icons';
import { requireConfirmation } from '../../../services/accounts/confirmation';
import { isOperator } from '../../../services/accounts/profile';
import { listContentByAuthor } from '../../../services/moderation/content';
import { getAccount } from '../../../services/moderation/search';
import { listAuditLog } from '../../../services/moderation/auditLog';
import {
  deleteSuspendedAccount,
  reinstateUser,
  suspendUser,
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
import { STATE_TAGS } from './ContentCard';
import { OperatorPage } from './OperatorPage';
import { operatorPaths } from './operatorPaths';
import { AuditLogRows } from './AuditLogRows';
import { AccountStatusCard } from './AccountStatusCard';
import { getSubjectLabel, SUBJECTS } from './labels';

const PERSON = operatorPaths.person(':id');

export const personRoutes = [
  page({
    path: PERSON,
    access: 'operator',
    show: async ({ context, id, query }) => {
      const account = await getAccount(context, id);
      const published = await listContentByAuthor(context, id, query.cursor);
      const auditLog = await listAuditLog(context, {
        personId: id,
        cursor: query.auditCursor,
      });
      return (
        <OperatorPage
          title={account.displayName}
          lead={`@${account.handle}`}
          picture={<Avatar of={account} />}
          back={{ label: 'People', href: operatorPaths.people }}>
          <AccountStatusCard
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
                  detail={`${getSubjectLabel(item.kind)} · ${writeDay(item.createdAt)}`}
                />
              ))}
            </Rows>
            <MoreLink cursor={published.nextCursor} />
          </Section>
          {auditLog.items.length > 0 && (
            <Section title="Audit log">
              <AuditLogRows entries={auditLog.items} />
              <MoreLink cursor={auditLog.nextCursor} name="auditCursor" />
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
      await suspendUser(context, { ...user, note }, id);
      return { notice: 'Suspended.' };
    },
  }),
  form({
    path: `${PERSON}/reinstate`,
    access: 'operator',
    fields: { note: text },
    submit: async ({ context, id, user }, { note }) => {
      await reinstateUser(context, { ...user, note }, id);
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
