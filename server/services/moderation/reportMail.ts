import type { Report } from '@knotyard/contract/api/reports';
import { caseByReportId } from '../../db/queries/moderation/queue';
import { isOperator } from '../accounts/profile';
import type { Context } from '../context';
import { type JobPayloads, queueJob } from '../jobQueue';
import { composeMail } from '../mail/composeMail';

const SUBJECTS: Record<Report['reason'], string> = {
  spam: 'New spam report on Knotyard',
  abuse: 'New abuse report on Knotyard',
  other: 'New report on Knotyard',
};

export const getReportPath = (reportId: string): string =>
  `/operator/reports/${reportId}`;

/** One job per operator, so that a rejected address delays no other. */
export const queueReportMails = async (
  context: Context,
  reportId: string,
): Promise<void> => {
  for (const email of context.settings.OPERATOR_EMAILS) {
    await queueJob(context, 'mailReport', { reportId, email });
  }
};

/**
 * Mails an operator if `reportId` is the first report of an open case. The mail
 * holds no user's name or text, since it would outlive their deletion.
 */
export const mailReport = async (
  context: Context,
  { reportId, email }: JobPayloads['mailReport'],
): Promise<void> => {
  const [row] = await context.db.query(caseByReportId, { id: reportId });
  if (!row || !isOperator(context, { email })) {
    return;
  }
  const { status, reports, reason } = row.reportCase;
  if (status !== 'open' || reports[0]?.id !== reportId) {
    return;
  }
  await context.mailer.send({
    ...composeMail(email, {
      subject: SUBJECTS[reason],
      heading: 'A report is waiting',
      body: 'Further reports about the same thing will join it, without another email, until it’s reviewed.',
      action: {
        label: 'Review the report',
        url: context.settings.PUBLIC_URL + getReportPath(reportId),
      },
      footnote: 'You get this email because you’re a Knotyard operator.',
    }),
    headers: { 'Auto-Submitted': 'auto-generated' },
  });
};
