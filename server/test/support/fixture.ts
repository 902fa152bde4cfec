import {
  dayOf,
  monthOf,
  shiftDay,
  shiftMonth,
  startOf,
} from '@knotyard/contract/calendar';
import { applyAsInvestor } from '../../services/directory/applications';
import { postJob } from '../../services/directory/jobs';
import { watchProduct } from '../../services/directory/watches';
import { addTimelineNote } from '../../services/listings/notes';
import { savePriceChange, saveTool } from '../../services/stacks/catalog';
import { asOwner } from './builders';
import { openThread, reply, ship, writeArticle } from './community';
import { converse } from './inbox';
import { turnEverythingOn } from './notifications';
import { verifyRevenue } from './revenue';
import { addInvestor, JOB, restack, TERMS } from './stacks';

export const OPERATOR_EMAIL = 'operator@example.com';

const seedUser = async (server, handle, displayName) => {
  const user = await server.member(handle);
  await user.api.updateProfile({ handle, displayName });
  return user;
};

const seedProduct = async (server, owner, getText) => {
  const { context } = server;
  const today = dayOf(context.clock());
  const product = await server.product(owner, getText('productName'), {
    tagline: getText('tagline'),
    pricing: [
      { name: getText('tierName'), priceCents: 900, interval: 'month' },
    ],
  });
  await verifyRevenue(server, product, {
    mrr: [271_800, 271_800, 271_800, 314_100],
    cloudCost: 16_100,
  });
  return {
    product,
    billingAccount: await context.db.models.BillingAccount.findOne(),
    launch: await server.launch(product),
    scheduledLaunch: await server.launch(product, shiftDay(today, 40)),
    update: await ship(server, product, getText('updateText')),
    note: await addTimelineNote(context, asOwner(product), {
      date: today,
      text: getText('noteText'),
    }),
    job: await postJob(context, asOwner(product), {
      ...JOB,
      title: getText('jobTitle'),
      location: getText('jobLocation'),
    }),
  };
};

/** Dated last month, so that the next sweep writes a stack report about it. */
const seedTool = async (server, product, getText) => {
  const { context } = server;
  const lastMonth = shiftMonth(monthOf(context.clock()), -1);
  const tool = await saveTool(context, {
    name: getText('toolName'),
    category: getText('toolCategory'),
  });
  await product.update({ createdAt: startOf(lastMonth) });
  await restack(server, product, [tool.name, lastMonth]);
  const priceChange = await savePriceChange(context, {
    tool: tool.name,
    date: `${lastMonth}-15`,
    oldPrice: 2000,
    newPrice: 2500,
    note: getText('priceNote'),
  });
  return { tool, priceChange };
};

const seedCommunity = async (server, owner, getText) => {
  const thread = await openThread(server, owner, {
    title: getText('threadTitle'),
    body: getText('threadBody'),
  });
  return {
    thread,
    post: await reply(server, owner, thread, getText('postBody')),
    article: await writeArticle(server, owner, {
      title: getText('articleTitle'),
      body: getText('articleBody'),
    }),
  };
};

const seedInvestors = async (server, product, getText) => {
  const investor = await seedUser(server, 'investor', getText('senderName'));
  const investorEntry = await addInvestor(server, {
    name: getText('investorName'),
    userId: investor.id,
    portfolio: [product.id],
  });
  await watchProduct(server.context, {
    userId: investor.id,
    productId: product.id,
  });
  const applicant = await server.member('applicant');
  const application = await applyAsInvestor(server.context, applicant.id, {
    ...TERMS,
    name: getText('applicationName'),
    evidence: getText('applicationEvidence'),
  });
  return { investor, investorEntry, application };
};

const seedConversation = async (
  server,
  { investor, owner, product },
  getText,
) => {
  const message = await converse(
    server,
    investor,
    owner,
    getText('messageBody'),
    product,
  );
  const report = await owner.api.fileReport({
    conversationId: message.conversationId,
    reason: 'spam',
    note: getText('reportNote'),
  });
  const [notification] = (await owner.api.listNotifications()).items;
  return {
    conversation: { id: message.conversationId },
    message,
    report,
    notification,
  };
};

/**
 * Creates one record of each type, owned by `owner`; `otherUser` owns nothing.
 * `getText(fieldName)` supplies the value of every free-text field.
 */
export const seedFixture = async (
  server,
  getText = fieldName => `My ${fieldName}`,
) => {
  const owner = await seedUser(server, 'owner', getText('ownerName'));
  await turnEverythingOn(owner);
  const listing = await seedProduct(server, owner, getText);
  const fixture = {
    owner,
    otherUser: await server.member('other'),
    operator: await server.member('operator', OPERATOR_EMAIL),
    session: { id: owner.caller.sessionId },
    ...listing,
    ...(await seedTool(server, listing.product, getText)),
    ...(await seedCommunity(server, owner, getText)),
    ...(await seedInvestors(server, listing.product, getText)),
  };
  const conversation = await seedConversation(server, fixture, getText);
  await server.runJobs();
  const stackReport = await server.context.db.models.StackReport.findOne();
  return { ...fixture, ...conversation, stackReport };
};
