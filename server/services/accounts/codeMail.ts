import { ATTEMPT_MINUTES } from '@knotyard/contract/api/auth';
import type { Context } from '../context';
import { composeMail } from '../mail/composeMail';
import { Refusal } from '../refusal';
import type { Intent } from './attempts';

const HEADINGS: Record<Intent['purpose'], string> = {
  signIn: 'Sign in to Knotyard',
  confirm: 'Confirm that it’s you',
  add: 'Use this address for your Knotyard account',
};

/** Sent while the request waits, so that a refusal can be shown. */
export const mailCode = async (
  { mailer, logger }: Context,
  { purpose }: Intent,
  email: string,
  code: string,
): Promise<void> => {
  const mail = composeMail(email, {
    subject: `${code} is your Knotyard code`,
    heading: HEADINGS[purpose],
    body: `Enter this code where you asked for it. It works once, for ${ATTEMPT_MINUTES} minutes.`,
    code,
    footnote:
      'Never share this code. If you didn’t ask for it, ignore this email.',
  });
  await mailer.send(mail).catch(err => {
    logger.warn({ err }, 'The mail server refused a code');
    throw new Refusal(
      'mail_refused',
      'We couldn’t send the code. Check the address and try again.',
    );
  });
};
