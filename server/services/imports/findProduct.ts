import { productsKnownAs } from '../../db/queries/imports';
import type { Context } from '../context';
import { refuseField } from '../refusal';
import { webAddress, websiteKeyOf } from '../webAddress';

/** The id of the one product with this website or, failing that, this name. */
export const findProductId = async (
  { db }: Context,
  field: string,
  name: string,
): Promise<string> => {
  const address = webAddress.safeParse(name).data;
  const [product, another] = await db.query(productsKnownAs, {
    name,
    websiteKey: address && websiteKeyOf(address),
  });
  if (!product) {
    throw refuseField(
      field,
      `No product is called “${name}”. Import it first.`,
    );
  }
  if (another && !product.hasThatWebsite) {
    throw refuseField(
      field,
      `Several products are called “${name}”. Give its website instead.`,
    );
  }
  return product.id;
};
