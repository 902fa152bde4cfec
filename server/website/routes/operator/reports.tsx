import { lookUpPerson } from '../../../services/moderation/lookUp';
import {
  findCase,
  readReportedConversation,
  reviewCase,
} from '../../../services/moderation/queue';
import { Form } from '../../components/Form';
import { MoreLink } from '../../components/MoreLink';
import { Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { form, page } from '../../kit/route';
import { AccountRow } from './AccountRow';
import { Evidence } from './Evidence';
import { OperatorPage } from './OperatorPage';
import { operatorPaths } from './operatorPaths';
import { PersonRow } from './PersonRow';
import { REASONS, SUBJECTS, writeMoment } from './wording';

const LEADS = {
  open: 'Act on it if you need to, then mark it reviewed.',
  reviewed: 'This report has been reviewed.',
};

export const reportRoutes = [
  page({
    path: operatorPaths.report(':id'),
    access: 'operator',
    show: async ({ context, id }) => {
      const report = await findCase(context, id);
      const { targetType, status, accused, filings } = report;
      const account = accused && (await lookUpPerson(context, accused.id));
      return (
        <OperatorPage
          title={`Reported ${SUBJECTS[targetType].noun}`}
          lead={LEADS[status]}
          back={{ label: 'Reports', href: operatorPaths.queue }}>
          <Evidence of={report} />
          <Section
            title="About"
            hint={
              account &&
              'Open their page to see all they’ve published, or to suspend them.'
            }>
            <Rows>
              {account ? (
                <AccountRow account={account} />
              ) : (
                <PersonRow
                  person={null}
                  detail="Any messages kept for this report go when you review it."
                />
              )}
            </Rows>
          </Section>
          <Section title="Reported by">
            <Rows>
              {filings.map(filing => (
                <PersonRow
                  key={filing.id}
                  person={filing.reporter}
                  detail={`${REASONS[filing.reason]} · ${writeMoment(filing.createdAt)}`}
                  words={filing.note}
                />
              ))}
            </Rows>
          </Section>
          {status === 'open' && (
            <Form
              action={`${operatorPaths.report(filings.at(-1)?.id ?? id)}/review`}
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
          lead="Newest first. This reading is on the record."
          back={{ label: 'The report', href: operatorPaths.report(reportId) }}>
          <Rows>
            {items.map(message => (
              <PersonRow
                key={message.id}
                person={message.sender}
                detail={writeMoment(message.sentAt)}
                words={message.body}
              />
            ))}
          </Rows>
          <MoreLink cursor={nextCursor} />
        </OperatorPage>
      );
    },
  }),
];
