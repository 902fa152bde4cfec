import { t } from 'i18next';
import type { VoteTarget } from '@knotyard/contract/api/votes';
import type { AnswerOf } from '@knotyard/contract/endpoints';
import { failedWith } from '../services/apiError';
import { readKey } from '../services/readKeys';
import { describeError } from '../utils/describeError';
import { callAsViewer } from './session';
import { selectViewerId } from './slices/sessionSlice';
import { toastShown } from './slices/toastSlice';
import {
  voteConfirmed,
  voteKey,
  type VoteWish,
  voteWished,
  wishSettled,
} from './slices/votesSlice';
import type { Thunk } from './store';

const noteOwnVote =
  ({ targetType, targetId }: VoteTarget, voted: boolean): Thunk =>
  (_, getState, { queryClient }) => {
    const viewerId = selectViewerId(getState());
    const queryKey = readKey('getMyVotes', {}, 'answer', viewerId);
    const known = queryClient.getQueryData<AnswerOf<'getMyVotes'>>(queryKey);
    const votes = known ?? { launch: [], thread: [], post: [] };
    const others = votes[targetType].filter(id => id !== targetId);

    queryClient.setQueryData(queryKey, {
      ...votes,
      [targetType]: voted ? [...others, targetId] : others,
    });
    // A response in flight may predate this vote, even if nothing observes it.
    if (!known || queryClient.isFetching({ queryKey })) {
      void queryClient.invalidateQueries({ queryKey, refetchType: 'all' });
    }
  };

/** Shows the wish at once. One request is in flight; the latest wish follows it. */
export const wishVote =
  (target: VoteTarget, wish: VoteWish): Thunk<Promise<void>> =>
  async (dispatch, getState, { queryClient }) => {
    const latestWish = (): VoteWish | undefined =>
      getState().votes.wishes[voteKey(target)];

    const send = async (wanted: boolean): Promise<void> => {
      const { voted, ...tally } = await dispatch(
        callAsViewer(wanted ? 'castVote' : 'withdrawVote', target),
      );
      dispatch(noteOwnVote(target, voted));
      dispatch(voteConfirmed({ ...target, ...tally }));
      if (latestWish()?.voted === !wanted) {
        await send(!wanted);
      }
    };

    const isSending = latestWish() !== undefined;
    dispatch(voteWished({ target, wish }));
    if (isSending) {
      return;
    }
    try {
      await send(wish.voted);
    } catch (error) {
      if (failedWith(error, 'session_ended')) {
        return;
      }
      dispatch(toastShown(t('votes.failed', { why: describeError(error) })));
      // It may have been stored, and only the answer lost.
      void queryClient.invalidateQueries({ queryKey: ['getMyVotes'] });
    }
    dispatch(wishSettled(target));
  };
