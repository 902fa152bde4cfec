import React from 'react';
import { UpvoteButton } from '../../components/UpvoteButton';
import { useVote, type Votable } from '../../hooks/useVotes';

/** The upvote button of a launch, thread or post. */
export const Upvote: React.FC<Votable> = votable => {
  const { toggle, ...vote } = useVote(votable);
  return <UpvoteButton name={votable.name} onPress={toggle} {...vote} />;
};
