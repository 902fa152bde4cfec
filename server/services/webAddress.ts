import { line } from '@knotyard/contract/fields';
import { MAX_LENGTH } from '@knotyard/contract/limits';
import { z } from 'zod';

const NOT_AN_ADDRESS = 'Enter a web address, such as example.com.';

/** An http(s) address as people type it, with or without the scheme. */
export const webAddress = line(MAX_LENGTH.url)
  .overwrite(typed => (/^\w+:\/\//.test(typed) ? typed : `https://${typed}`))
  .pipe(
    z.url({ protocol: /^https?$/, hostname: /\w\.\w/, error: NOT_AN_ADDRESS }),
  )
  .transform(address => new URL(address))
  // In `https://bank.example@evil.example`, what reads as the host isn't.
  .refine(url => !url.username && !url.password, NOT_AN_ADDRESS)
  .transform(url => url.href);

/** The same for every spelling of one website's address. */
export const websiteKeyOf = (address: string): string => {
  const { host, pathname, searchParams } = new URL(address);
  // A store's pages differ only by query, but tracking tags mean nothing.
  const query = [...searchParams].filter(
    ([name]) => !/^(utm_|ref$)/.test(name),
  );
  const page = host.replace(/^www\./, '') + pathname.replace(/\/+$/, '');
  return [page, String(new URLSearchParams(query))]
    .filter(Boolean)
    .join('?')
    .toLowerCase();
};
