import { saveInvestor } from '../../services/directory/investors';
import { setStack } from '../../services/listings/stack';
import { saveTool } from '../../services/stacks/catalog';
import { asOwner } from './builders';

/** Adds tools of one category, and gives their ids by name. */
export const addTools = async ({ context }, category, names) => {
  const ids = {};
  for (const name of names) {
    ids[name] = (await saveTool(context, { name, category })).id;
  }
  return ids;
};

/** Each use is `[tool, since, until?]`. */
export const restack = ({ context }, product, ...uses) =>
  setStack(
    context,
    asOwner(product),
    uses.map(([name, since, until]) => ({ name, since, until })),
  );

export const productUsing = async (server, owner, name, ...uses) => {
  const product = await server.product(owner, name);
  await restack(server, product, ...uses);
  return product;
};

export const hideProduct = (server, { id }) =>
  server.sql("update products set hidden_by = 'operator' where id = $1", [id]);

export const TERMS = {
  name: 'Northlight Fund',
  type: 'fund',
  checkMinCents: 10_000_000,
  checkMaxCents: 50_000_000,
};

export const addInvestor = ({ context }, fields = {}) =>
  saveInvestor(context, { ...TERMS, ...fields });

export const JOB = {
  title: 'Backend engineer',
  payMinCents: 8_000_000,
  payMaxCents: 10_000_000,
  currency: 'EUR',
  location: 'Berlin',
  applyUrl: 'https://cartwise.example/jobs',
};
