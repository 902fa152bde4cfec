import { randomUUID } from 'node:crypto';
import { markConversationRead } from '@knotyard/server/services/inbox/reading';
import { fileReport } from '@knotyard/server/services/inbox/reports';
import { startConversation } from '@knotyard/server/services/inbox/sending';
import {
  CONVERSATIONS,
  type SampleConversation,
} from '../content/conversations';
import type { SeedState } from '../seedContext';

const addConversation = async (
  seed: SeedState,
  { guest, about, lines, isUnread, report }: SampleConversation,
): Promise<void> => {
  const { context, people, products } = seed;
  for (const [index, [speaker, when, body]] of lines.entries()) {
    const from = people[speaker === 'guest' ? guest : about];
    const to = people[speaker === 'guest' ? about : guest];
    const isLast = index === lines.length - 1;

    seed.setClock(seed.getPastInstant(when));
    // After the first line, this finds the conversation that the two have.
    const { id, conversationId } = await startConversation(context, from, {
      to,
      productId: products[about].id,
      body,
      clientId: randomUUID(),
    });
    if (!(isLast && isUnread)) {
      await markConversationRead(context, { conversationId, userId: to }, id);
    }
    if (isLast && report) {
      await fileReport(context, people[about], { ...report, conversationId });
    }
  }
};

export const addConversations = async (seed: SeedState): Promise<void> => {
  for (const conversation of CONVERSATIONS) {
    await addConversation(seed, conversation);
  }
};
