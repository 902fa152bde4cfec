import type { Post, PostSort, Thread } from '@knotyard/contract/api/threads';
import type React from 'react';
import { counted } from '../../../services/stacks/reportWords';
import { Byline } from '../../components/Byline';
import { Form } from '../../components/Form';
import { MoreLink } from '../../components/MoreLink';
import { Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { Writing } from '../../components/Writing';
import { writeDay } from '../../format';
import { useFrame } from '../../kit/frame';
import { paths, withQuery } from '../../paths';

const SORTS: Record<PostSort, string> = {
  oldest: 'Oldest',
  newest: 'Newest',
  top: 'Top',
};

export const deletePostPath = (id: string): string => `/posts/${id}/delete`;

export const describePost = ({ createdAt, upvotes }: Post | Thread): string =>
  `${writeDay(createdAt)} · ${counted(upvotes, 'upvote')}`;

interface RepliesProps {
  thread: Thread;
  sort: PostSort;
  posts: Post[];
  nextCursor: string | null;
}

export const Replies: React.FC<RepliesProps> = ({
  thread,
  sort,
  posts,
  nextCursor,
}) => {
  const { user } = useFrame();
  return (
    <Section
      id="replies"
      title={counted(thread.replyCount, 'reply', 'replies')}>
      {thread.replyCount > 1 && (
        <nav className="cluster" aria-label="Order of replies">
          {Object.entries(SORTS).map(([value, label]) => (
            <a
              key={value}
              className="chip"
              href={`${withQuery(paths.thread(thread.id), { sort: value })}#replies`}
              aria-current={value === sort || undefined}>
              {label}
            </a>
          ))}
        </nav>
      )}
      <Rows>
        {posts.map(post => (
          <li key={post.id} className="row">
            <Byline author={post.author} detail={describePost(post)} />
            <Writing text={post.body} />
            {post.authorId === user?.id && (
              <Form
                action={deletePostPath(post.id)}
                behind="Remove"
                subject="your reply"
                submit="Remove this reply"
                look="danger"
              />
            )}
          </li>
        ))}
      </Rows>
      <MoreLink cursor={nextCursor} />
    </Section>
  );
};
