import type {
  BillingAnswer,
  BillingEventOf,
} from '@knotyard/contract/api/billing';
import { id } from '@knotyard/contract/fields';
import { websitePaths } from '@knotyard/contract/website';
import { addMinutes } from 'date-fns/addMinutes';
import { Op } from 'sequelize';
import { z } from 'zod';
import { requireConfirmation } from '../accounts/confirmation';
import type { Caller } from '../accounts/sessions';
import { hashToken, keyedHash, newToken } from '../accounts/tokens';
import type { Context } from '../context';
import { changeListing, findOwnListing } from '../listings/ownership';
import { parseInput, Refusal, refuseField } from '../refusal';
import { linkBillingAccount } from './accounts';
import type { Delivery } from './ledger';
import { requireSource } from './sources';

// A founder leaves for the source with a link token. The source trades it for a
// return token, which only the browser that signed in there ever sees.

const MINUTES_FOR_EACH_STEP = 15;

export const RETURN_PATH = `${websitePaths.revenueSources}/return`;

const connectInput = z.object({ productId: id, sourceId: z.string() });

const deadline = ({ clock }: Context): Date =>
  addMinutes(clock(), MINUTES_FOR_EACH_STEP);

// Derived, so that a repeat of `account.linked` gets the same answer.
const returnTokenFor = (context: Context, linkToken: string): string =>
  keyedHash(context, 'billing return', linkToken);

/** Gives the address at the source to send the founder to. */
export const beginConnecting = async (
  context: Context,
  caller: Caller,
  input: z.input<typeof connectInput>,
): Promise<string> => {
  const { productId, sourceId } = parseInput(connectInput, input);
  const source = requireSource(context, sourceId);
  await findOwnListing(context, { productId, userId: caller.userId });
  await requireConfirmation(context, caller);
  await context.rateLimiter.consume('tickets', caller.userId);

  const linkToken = newToken();
  await context.db.models.BillingLink.create({
    tokenHash: hashToken(linkToken),
    returnHash: hashToken(returnTokenFor(context, linkToken)),
    productId,
    sourceId,
    expiresAt: deadline(context),
  });
  const url = new URL(source.connectUrl);
  url.searchParams.set('linkToken', linkToken);
  return url.href;
};

export const acceptLinkedAccount = async (
  context: Context,
  sourceId: string,
  { webhookId, timestamp, data }: Delivery<BillingEventOf<'account.linked'>>,
): Promise<BillingAnswer> => {
  const { db, clock, settings } = context;
  const link = { tokenHash: hashToken(data.linkToken), sourceId };
  const use = { webhookId, account: data.account };
  await db.models.BillingLink.update(
    { ...use, linkedAt: new Date(timestamp), expiresAt: deadline(context) },
    { where: { ...link, webhookId: null, expiresAt: { [Op.gt]: clock() } } },
  );
  if (!(await db.models.BillingLink.count({ where: { ...link, ...use } }))) {
    throw refuseField(
      'data.linkToken',
      'This token is unknown, used or too old.',
      'expired',
    );
  }
  const token = returnTokenFor(context, data.linkToken);
  return { returnUrl: `${settings.PUBLIC_URL}${RETURN_PATH}?token=${token}` };
};

/** Makes the link, if the founder who began it is the one who came back. */
export const finishConnecting = async (
  context: Context,
  { userId }: Caller,
  returnToken: string,
): Promise<{ productId: string }> => {
  const link = await context.db.models.BillingLink.findOne({
    where: { returnHash: hashToken(returnToken) },
  });
  if (!link?.account || !link.linkedAt || link.expiresAt <= context.clock()) {
    throw new Refusal('expired', 'That link has expired. Connect again.');
  }
  const { productId, sourceId, account, linkedAt } = link;
  await changeListing(context, { productId, userId }, async () => {
    if (!link.finished) {
      const linking = { productId, sourceId, account, linkedAt };
      await linkBillingAccount(context, linking);
      await link.update({ finished: true });
    }
  });
  return { productId };
};

/** A link that its source answered stays, so that a repeat is still known. */
export const dropAbandonedLinks = async ({
  db,
  clock,
}: Context): Promise<void> => {
  await db.models.BillingLink.destroy({
    where: { webhookId: null, expiresAt: { [Op.lte]: clock() } },
  });
};
