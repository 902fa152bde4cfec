import { useEffect } from 'react';
import {
  type Message,
  type OutgoingMessage,
  outgoingMessage,
} from '@knotyard/contract/api/inbox';
import { sendDraft } from '../store/messaging';
import { draftChanged, messageSeen } from '../store/slices/draftsSlice';
import { useCache } from './useCache';
import { useReceiveMessage } from './useConversations';
import { useIsOffline } from './useIsOffline';
import { useStoreDispatch, useStoreSelector } from './useStore';

interface DraftField {
  text: string;
  canSend: boolean;
  change: (text: string) => void;
  send: () => Promise<void>;
}

export const useDraft = (conversationId: string): DraftField => {
  const cache = useCache();
  const dispatch = useStoreDispatch();
  const receive = useReceiveMessage();
  const isOffline = useIsOffline();
  const draft = useStoreSelector(({ drafts }) => drafts[conversationId]);
  const { data: body = '' } = outgoingMessage.shape.body.safeParse(draft?.text);

  return {
    text: draft?.text ?? '',
    canSend: body !== '' && !draft?.sending && !isOffline,
    change: text => dispatch(draftChanged({ conversationId, text })),
    send: async () => {
      const message = await dispatch(sendDraft(conversationId, body));
      if (message) {
        receive(message);
      } else {
        // It may have been stored after all, or a block may now hide it all.
        void cache.refresh('listMessages', { id: conversationId });
      }
    },
  };
};

/** The message on its way. Any that turns up in `messages` leaves the draft. */
export const useMessageInFlight = (
  conversationId: string,
  messages: Message[] = [],
): OutgoingMessage | undefined => {
  const dispatch = useStoreDispatch();
  const sending = useStoreSelector(
    ({ drafts }) => drafts[conversationId]?.sending,
  );
  const failed = useStoreSelector(
    ({ drafts }) => drafts[conversationId]?.failed,
  );
  const stored = messages.find(
    ({ clientId }) => clientId === (sending ?? failed)?.clientId,
  );

  useEffect(() => {
    if (stored) {
      dispatch(messageSeen(stored));
    }
  }, [dispatch, stored]);

  return stored ? undefined : sending;
};
