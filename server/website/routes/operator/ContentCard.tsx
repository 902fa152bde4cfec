import type React from 'react';
import type {
  Content,
  ContentKind,
  ContentSummary,
} from '../../../services/moderation/content';
import { Card } from '../../components/Card';
import { Logo } from '../../components/Picture';
import { Tag } from '../../components/Tag';
import { Writing } from '../../components/Writing';
import { formatPay } from '../../format';
import { paths } from '../../paths';
import { ActionForm } from './ActionForm';
import { operatorPaths } from './operatorPaths';
import { SUBJECTS, formatTimestamp } from './labels';

export const STATE_TAGS: Record<ContentSummary['state'], React.ReactNode> = {
  visible: null,
  removed: <Tag tone="bad">Removed</Tag>,
  hidden: <Tag>Hidden</Tag>,
};

const PUBLIC_PAGES: Record<ContentKind, (id: string) => string> = {
  product: paths.product,
  job: paths.product,
  update: paths.product,
  thread: paths.thread,
  post: paths.thread,
  article: paths.article,
};

const UNTITLED: ContentKind[] = ['post', 'update'];

interface ContentCardProps {
  content: Content;
}

export const ContentCard: React.FC<ContentCardProps> = ({ content }) => {
  const { kind, id, parentId, title, body, logoUrl, pay, state } = content;
  const { noun } = SUBJECTS[kind];
  const path = operatorPaths.content(kind, id);
  return (
    <Card>
      <div className="spread">
        <span className="caption">{formatTimestamp(content.createdAt)}</span>
        {STATE_TAGS[state]}
        {state === 'visible' && (
          <a className="chip" href={PUBLIC_PAGES[kind](parentId ?? id)}>
            Public page
          </a>
        )}
      </div>
      {!UNTITLED.includes(kind) && (
        <div className="cluster">
          {logoUrl && <Logo of={{ name: title, logoUrl }} />}
          <h2 dir="auto">{title}</h2>
        </div>
      )}
      {pay && <p>{formatPay(pay)}</p>}
      <Writing text={body} />
      {state === 'removed' ? (
        <ActionForm action={`${path}/restore`} verb="Restore" noun={noun}>
          It comes back with its votes and Knots, unless its author is
          suspended.
        </ActionForm>
      ) : (
        <ActionForm
          action={`${path}/remove`}
          verb="Remove"
          noun={noun}
          isDestructive>
          It leaves the app and the website, and the Knots it earned are
          withheld. You can restore it later.
        </ActionForm>
      )}
    </Card>
  );
};
