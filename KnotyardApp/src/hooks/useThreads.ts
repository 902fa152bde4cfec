import { useQueryClient } from '@tanstack/react-query';
import type { Post, PostSort, Thread } from '@knotyard/contract/api/threads';
import type { AnswerOf, InputOf } from '@knotyard/contract/endpoints';
import { websitePaths } from '@knotyard/contract/website';
import { readKey } from '../services/readKeys';
import type { ListRead, Read } from '../types/reads';
import { useContinuedList } from './useContinuedList';
import { usePagedRead } from './usePagedRead';
import { useRead } from './useRead';
import { useUnblocked } from './useUnblocked';
import { useWebsite } from './useWebsite';

type ThreadRead = Read<AnswerOf<'getThread'>>;

export const useThreads = (filter: InputOf<'listThreads'>): ListRead<Thread> =>
  useUnblocked(usePagedRead('listThreads', filter));

export const useThread = (
  id: string,
  sort: PostSort,
): { read: ThreadRead; posts: ListRead<Post> } => {
  const read = useRead('getThread', { id });
  const oldestFirst = useContinuedList(read, read.data?.posts, 'listPosts', {
    id,
  });
  const isResorted = sort !== 'oldest' && !read.isGone;
  // Idle, it stands for the newest, so that a reply marks them as changed.
  const resorted = usePagedRead(
    'listPosts',
    { id, sort: isResorted ? sort : 'newest' },
    { enabled: isResorted },
  );
  const refresh = async (): Promise<void> => {
    await Promise.all([read.refresh(), resorted.refresh()]);
  };
  const posts = isResorted ? { ...resorted, refresh } : oldestFirst;
  return { read, posts: useUnblocked(posts) };
};

/** Opens the thread on the website. Resolves to whether it gained a reply. */
export const useReplyOnWebsite = (id: string): (() => Promise<boolean>) => {
  const queryClient = useQueryClient();
  const { openWebsite } = useWebsite();
  const queryKey = readKey('getThread', { id }, 'answer', null);
  const countReplies = (): number =>
    queryClient.getQueryData<Thread>(queryKey)?.replyCount ?? 0;

  return async () => {
    const before = countReplies();
    await openWebsite(websitePaths.thread(id));
    // Joins the refetch that closing the browser began.
    await queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
    return countReplies() > before;
  };
};
