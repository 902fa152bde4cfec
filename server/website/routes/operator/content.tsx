import {
  CONTENT_KINDS,
  type ContentKind,
  findContent,
  moderateContent,
} from '../../../services/moderation/content';
import { text } from '../../kit/fields';
import { form, page, type WebsiteRoute } from '../../kit/route';
import { ContentCard } from './ContentCard';
import { OperatorPage } from './OperatorPage';
import { operatorPaths } from './operatorPaths';
import { labelOf } from './wording';

const contentPage = (kind: ContentKind): WebsiteRoute =>
  page({
    path: operatorPaths.content(kind, ':id'),
    access: 'operator',
    show: async ({ context, id }) => {
      const content = await findContent(context, { kind, id });
      const { author } = content;
      return (
        <OperatorPage
          title={labelOf(kind)}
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

const decision = (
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
  contentPage(kind),
  decision(kind, 'remove', 'Removed.'),
  decision(kind, 'restore', 'Restored.'),
]);
