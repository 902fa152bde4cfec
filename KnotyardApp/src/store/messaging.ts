import { t } from 'i18next';
import uuid from 'react-native-uuid';
import type { Message } from '@knotyard/contract/api/inbox';
import { describeError } from '../utils/describeError';
import { callAsViewer } from './session';
import { sendBegan, sendFailed } from './slices/draftsSlice';
import { toastShown } from './slices/toastSlice';
import type { Thunk } from './store';

/** One at a time in a conversation, which keeps messages in their order. */
export const sendDraft =
  (conversationId: string, body: string): Thunk<Promise<Message | undefined>> =>
  async (dispatch, getState) => {
    const draft = getState().drafts[conversationId];
    if (!draft || draft.sending) {
      return undefined;
    }
    const sending =
      draft.failed?.body === body
        ? draft.failed
        : { clientId: uuid.v4(), body };

    dispatch(sendBegan({ conversationId, sending }));
    try {
      return await dispatch(
        callAsViewer('sendMessage', { id: conversationId, ...sending }),
      );
    } catch (error) {
      // The socket may have confirmed it meanwhile, or the person signed out.
      const unconfirmed = getState().drafts[conversationId]?.sending;
      if (unconfirmed?.clientId === sending.clientId) {
        dispatch(sendFailed({ conversationId }));
        dispatch(toastShown(t('inbox.notSent', { why: describeError(error) })));
      }
      return undefined;
    }
  };
