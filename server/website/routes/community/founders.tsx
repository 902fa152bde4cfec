import { faSailboat } from '@fortawesome/free-solid-svg-icons';
import type { Page as List } from '@knotyard/contract/fields';
import type React from 'react';
import { readFounder } from '../../../services/community/founders';
import { parseJson } from '../../../services/json';
import { counted } from '../../../services/stacks/reportWords';
import { Empty } from '../../components/Empty';
import { OpenInApp } from '../../components/OpenInApp';
import { Page } from '../../components/Page';
import { Avatar } from '../../components/Picture';
import { ProductRow } from '../../components/ProductRow';
import { Row, Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { writeDay } from '../../format';
import { page } from '../../kit/route';
import { paths } from '../../paths';
import { blockedBy, BlockedPage } from './blocked';
import { THREAD_KINDS } from './threads';

const latest = <Item,>(
  title: string,
  { items, nextCursor }: List<Item>,
  row: (item: Item) => React.ReactNode,
): React.ReactNode =>
  items.length > 0 && (
    <Section
      title={title}
      hint={nextCursor && 'The latest. The rest are in the app.'}>
      <Rows>{items.map(row)}</Rows>
    </Section>
  );

export const founderRoutes = [
  page({
    path: paths.founder(':id'),
    access: 'public',
    show: async visit => {
      const { context, id, user } = visit;
      const founder = parseJson(await readFounder(context, id));
      if ((await blockedBy(visit)).includes(id)) {
        return <BlockedPage />;
      }
      const { products, articles, threads } = founder;
      const lead = `@${founder.handle} · ${counted(founder.knots, 'Knot')}`;
      return (
        <Page
          title={founder.displayName}
          lead={lead}
          picture={<Avatar of={founder} />}
          preview={{
            type: 'profile',
            description: `${lead} · ${counted(founder.productCount, 'product')} on Knotyard`,
            imageUrl: founder.avatarUrl,
          }}
          actions={
            <>
              <a
                className="chip filled"
                href={
                  user?.id === id ? paths.profile : paths.newConversation(id)
                }>
                {user?.id === id ? 'Edit profile' : 'Message'}
              </a>
              <OpenInApp path={paths.founder(id)} />
            </>
          }>
          {latest('Products', products, product => (
            <ProductRow key={product.id} product={product} />
          ))}
          {latest('Articles', articles, article => (
            <Row
              key={article.id}
              title={article.title}
              href={paths.article(article.id)}
              detail={writeDay(article.publishedAt)}
            />
          ))}
          {latest('Threads', threads, thread => (
            <Row
              key={thread.id}
              title={thread.title}
              href={paths.thread(thread.id)}
              detail={`${THREAD_KINDS[thread.kind]} · ${counted(thread.replyCount, 'reply', 'replies')}`}
            />
          ))}
          {[products, articles, threads].every(
            ({ items }) => items.length === 0,
          ) && (
            <Empty
              icon={faSailboat}
              title="Nothing here yet"
              detail="Products, articles and threads will show here."
            />
          )}
        </Page>
      );
    },
  }),
];
