import { isOperator } from '../../../services/accounts/profile';
import { getAccount } from '../../../services/moderation/search';
import {
  getCase,
  readReportedConversation,
  reviewCase,
} from '../../../services/moderation/queue';
import { Callout } from '../../components/Callout';
import { Form } from '../../components/Form';
import { MoreLink } from '../../components/MoreLink';
import { Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { form, page } from '../../kit/route';
import { AccountStatusCard } from './AccountStatusCard';
import { ReportedItem } from './ReportedItem';
import { OperatorPage } from './OperatorPage';
import { operatorPaths } from './operatorPaths';
import { PersonRow } from './PersonRow';
import { REASONS, SUBJECTS, formatTimestamp } from './labels';

const LEADS = {
  open: 'Act on it if you need to, then mark it reviewed.',
  reviewed: 'This report has been reviewed.',
};

export const reportRoutes = [
  page({
    path: operatorPaths.report(':id'),
    access: 'operator',
    show: async ({ context, id }) => {
      const report = await getCase(context, id);
      const { targetType, status, accused, reports } = report;
      const account = accused && (await getAccount(context, accused.id));
      return (
        <OperatorPage
          title={`Reported ${SUBJECTS[targetType].noun}`}
          lead={LEADS[status]}
          back={{ label: 'Reports', href: operatorPaths.queue }}>
          <ReportedItem report={report} />
          <Section title="Reported by">
            <Rows>
              {reports.map(caseReport => (
                <PersonRow
                  key={caseReport.id}
                  person={caseReport.reporter}
                  detail={`${REASONS[caseReport.reason]} · ${formatTimestamp(caseReport.createdAt)}`}
                  body={caseReport.note}
                />
              ))}
            </Rows>
          </Section>
          <Section title="Who it’s about">
            {account ? (
              <AccountStatusCard
                account={account}
                isOperator={isOperator(context, account)}
                hasLink
              />
            ) : (
              <Callout>
                The account has been deleted. Any messages kept for this report
                go when you review it.
              </Callout>
            )}
          </Section>
          {status === 'open' && (
            <Form
              action={`${operatorPaths.report(reports.at(-1)?.id ?? id)}/review`}
              submit="Mark reviewed"
            />
          )}
        </OperatorPage>
      );
    },
  }),
  form({
    path: `${operatorPaths.report(':id')}/review`,
    access: 'operator',
    fields: {},
    submit: async ({ context, id, user }) => {
      await reviewCase(context, user, id);
      return { to: operatorPaths.queue, notice: 'Marked reviewed.' };
    },
  }),
  page({
    path: operatorPaths.conversation(':id'),
    access: 'operator',
    show: async ({ context, id, user, query: { cursor } }) => {
      const { items, nextCursor, reportId } = await readReportedConversation(
        context,
        user,
        { conversationId: id, cursor },
      );
      return (
        <OperatorPage
          title="Conversation"
          lead="This reading is in the audit log."
          back={{ label: 'The report', href: operatorPaths.report(reportId) }}>
          <MoreLink cursor={nextCursor} label="Earlier messages" />
          <Rows>
            {items.toReversed().map(message => (
              <PersonRow
                key={message.id}
                person={message.sender}
                detail={formatTimestamp(message.sentAt)}
                body={message.body}
              />
            ))}
          </Rows>
        </OperatorPage>
      );
    },
  }),
];
