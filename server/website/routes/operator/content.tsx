import {
  CONTENT_KINDS,
  type ContentKind,
  getContent,
  moderateContent,
} from '../../../services/moderation/content';
import { text } from '../../kit/fields';
import { form, page, type WebsiteRoute } from '../../kit/route';
import { ContentCard } from './ContentCard';
import { OperatorPage } from './OperatorPage';
import { operatorPaths } from './operatorPaths';
import { getSubjectLabel } from './labels';

const createContentPage = (kind: ContentKind): WebsiteRoute =>
  page({
    path: operatorPaths.content(kind, ':id'),
    access: 'operator',
    show: async ({ context, id }) => {
      const content = await getContent(context, { kind, id });
      const { author } = content;
      return (
        <OperatorPage
          title={getSubjectLabel(kind)}
          lead={`By @${author.handle}`}
          back={{
            label: author.displayName,
            href: operatorPaths.person(author.id),
          }}>
          <ContentCard content={content} />
        </OperatorPage>
      );
    },
  });

const createActionRoute = (
  kind: ContentKind,
  action: 'remove' | 'restore',
  notice: string,
): WebsiteRoute =>
  form({
    path: `${operatorPaths.content(kind, ':id')}/${action}`,
    access: 'operator',
    fields: { note: text },
    submit: async ({ context, id, user }, { note }) => {
      await moderateContent(context, { ...user, note }, action, { kind, id });
      return { notice };
    },
  });

export const contentRoutes = CONTENT_KINDS.flatMap(kind => [
  createContentPage(kind),
  createActionRoute(kind, 'remove', 'Removed.'),
  createActionRoute(kind, 'restore', 'Restored.'),
]);
