import { faBan } from '@fortawesome/free-solid-svg-icons';
import type React from 'react';
import { readBlockedIds } from '../../../services/inbox/blocks';
import { parseJson } from '../../../services/json';
import { Empty } from '../../components/Empty';
import { Page } from '../../components/Page';
import type { Visit } from '../../kit/route';

/** The people whose writing the reader has chosen not to see. */
export const blockedBy = async ({ context, user }: Visit): Promise<string[]> =>
  user ? parseJson(await readBlockedIds(context, user.id)).ids : [];

export const BlockedPage: React.FC = () => (
  <Page title="Hidden from you" isNarrow>
    <Empty
      icon={faBan}
      title="You’ve blocked this person"
      detail="You can undo that in the app, under Blocked users."
    />
  </Page>
);
