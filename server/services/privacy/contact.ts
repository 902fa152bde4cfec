import addressparser from 'nodemailer/lib/addressparser';
import type { Context } from '../context';

/** The sender's address is already on every mail, so showing it reveals nothing. */
export const contactAddress = ({ settings }: Context): string => {
  const [sender] = addressparser(settings.MAIL_FROM, { flatten: true });
  return settings.CONTACT_EMAIL ?? sender?.address ?? settings.MAIL_FROM;
};
