import addressparser from 'nodemailer/lib/addressparser';
import type { Context } from '../context';

/** Defaults to the `MAIL_FROM` address, which every recipient already sees. */
export const getContactEmail = ({ settings }: Context): string => {
  const [sender] = addressparser(settings.MAIL_FROM, { flatten: true });
  return settings.CONTACT_EMAIL ?? sender?.address ?? settings.MAIL_FROM;
};
