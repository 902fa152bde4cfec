import { useCallback } from 'react';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { LiveData } from '@knotyard/contract/api/live';
import type { VoteTally, VoteTargetType } from '@knotyard/contract/api/votes';
import { readKey } from '../services/readKeys';
import { toastShown } from '../store/slices/toastSlice';
import { newerTally, tallyHeard, voteKey } from '../store/slices/votesSlice';
import { wishVote } from '../store/voting';
import { useApi } from './useApi';
import { useIsOffline } from './useIsOffline';
import { useSession, useViewerId } from './useSession';
import { useStoreDispatch, useStoreSelector } from './useStore';

// Votes made here are noted at once; this only catches up with other devices.
const MY_VOTES_STALE_MS = 5 * 60_000;

export interface Votable {
  targetType: VoteTargetType;
  /** The launch, thread or post, as any list or page has it. */
  target: VoteTally & { id: string };
  /** Completes "Upvote …". */
  name: string;
  /** Who may not vote for it: a launch's owner. */
  ownerId?: string;
}

interface Vote {
  upvotes: number;
  voted: boolean;
  isOwn: boolean;
  disabled: boolean;
  toggle: () => void;
}

export const useVote = ({
  targetType,
  target: row,
  name,
  ownerId,
}: Votable): Vote => {
  const { t } = useTranslation();
  const api = useApi();
  const dispatch = useStoreDispatch();
  const viewerId = useViewerId();
  const isOffline = useIsOffline();
  const { requireSignIn } = useSession();

  const target = { targetType, targetId: row.id };
  const wish = useStoreSelector(({ votes }) => votes.wishes[voteKey(target)]);
  const knownCount = useStoreSelector(
    ({ votes }) => newerTally(row, votes.tallies[voteKey(target)]).upvotes,
  );
  const { data: hasVoted = false } = useQuery({
    queryKey: readKey('getMyVotes', {}, 'answer', viewerId),
    queryFn: () => api.call('getMyVotes', {}),
    enabled: viewerId !== null,
    staleTime: MY_VOTES_STALE_MS,
    select: mine => mine[targetType].includes(row.id),
  });

  // Mid-request, a count from elsewhere may or may not include this vote.
  const { upvotes, voted } = wish ?? { upvotes: knownCount, voted: hasVoted };
  const isOwn = viewerId === ownerId;

  const toggleVote = (voterId: string): void => {
    if (voterId === ownerId) {
      dispatch(toastShown(t('votes.own')));
    } else {
      const next = { voted: !voted, upvotes: upvotes + (voted ? -1 : 1) };
      void dispatch(wishVote(target, next));
      AccessibilityInfo.announceForAccessibility(
        t(next.voted ? 'votes.cast' : 'votes.withdrawn'),
      );
    }
  };

  return {
    upvotes,
    voted,
    isOwn,
    disabled: isOwn || isOffline,
    toggle: () =>
      requireSignIn({
        reason: t('votes.signIn', { name }),
        onSignedIn: toggleVote,
      }),
  };
};

/** Takes a `vote.count` event to every button that shows its target. */
export const useRecordTally = (): ((tally: LiveData<'vote.count'>) => void) => {
  const dispatch = useStoreDispatch();
  return useCallback(
    tally => {
      dispatch(tallyHeard(tally));
    },
    [dispatch],
  );
};
