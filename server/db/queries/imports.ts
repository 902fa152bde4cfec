import { statement } from '../statement';

export const lockImports = statement<object, object>(
  "select pg_advisory_xact_lock(hashtext('import'))",
);

export const productsKnownAs = statement<
  { name: string; websiteKey?: string },
  { id: string; hasThatWebsite: boolean | null }
>(`
  select id, website_key = $websiteKey as "hasThatWebsite" from products
  where lower(name) = lower($name) or website_key = $websiteKey
  order by "hasThatWebsite" desc limit 2`);
