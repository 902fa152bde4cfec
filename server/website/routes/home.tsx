import { faBriefcase, faPenNib } from '@fortawesome/free-solid-svg-icons';
import { isOperator } from '../../services/accounts/profile';
import { listOwnArticles } from '../../services/community/articles';
import { readListingsOf } from '../../services/dashboard/dashboard';
import { listOwnJobs } from '../../services/directory/jobs';
import { parseJson } from '../../services/json';
import { counted } from '../../services/stacks/reportWords';
import { Empty } from '../components/Empty';
import { MoreLink } from '../components/MoreLink';
import { Page } from '../components/Page';
import { ProductRow } from '../components/ProductRow';
import { Row, Rows } from '../components/Rows';
import { Section } from '../components/Section';
import { Tag } from '../components/Tag';
import { writeDay } from '../format';
import { page } from '../kit/route';
import { paths } from '../paths';
import { JobRow } from './listings/JobRow';
import { NoListings } from './listings/NoListings';

export const homeRoutes = [
  page({
    path: paths.home,
    access: 'member',
    show: async ({ context, user, query }) => {
      const [listings, articles, jobs] = await Promise.all([
        readListingsOf(context, user.id, query.listings).then(parseJson),
        listOwnArticles(context, user.id, query.articles),
        listOwnJobs(context, user.id),
      ]);
      return (
        <Page
          title="Your yard"
          lead="All that you’ve listed, written and posted."
          actions={
            <>
              {isOperator(context, user) && (
                <a className="chip filled" href={paths.operator}>
                  Review reports
                </a>
              )}
              {user.role !== 'founder' && (
                <a className="chip filled" href={paths.investing}>
                  Products you watch
                </a>
              )}
              <a className="chip" href={paths.newThread}>
                Start a thread
              </a>
              <a className="chip" href={paths.newConversation()}>
                New conversation
              </a>
            </>
          }>
          <Section
            title="Listings"
            aside={
              listings.items.length > 0 && (
                <a className="chip" href={paths.newProduct}>
                  List a product
                </a>
              )
            }>
            <Rows empty={<NoListings />}>
              {listings.items.map(listing => (
                <ProductRow
                  key={listing.id}
                  product={listing}
                  href={paths.editProduct(listing.id)}
                  detail={
                    listing.hidden ? (
                      <Tag tone="bad">Hidden</Tag>
                    ) : (
                      `${listing.completeness}% complete · ${counted(listing.views7Days.count, 'view')} this week`
                    )
                  }
                />
              ))}
            </Rows>
            <MoreLink name="listings" cursor={listings.nextCursor} />
          </Section>
          <Section
            title="Articles"
            aside={
              <a className="chip" href={paths.newArticle}>
                Write an article
              </a>
            }>
            <Rows
              empty={
                <Empty
                  icon={faPenNib}
                  title="No articles yet"
                  detail="Share one thing that building has taught you."
                />
              }>
              {articles.items.map(({ id, title, publishedAt, hidden }) => (
                <Row
                  key={id}
                  title={title}
                  href={paths.editArticle(id)}
                  tag={hidden && <Tag tone="bad">Hidden</Tag>}
                  detail={writeDay(publishedAt)}
                />
              ))}
            </Rows>
            <MoreLink name="articles" cursor={articles.nextCursor} />
          </Section>
          <Section title="Jobs">
            <Rows
              empty={
                <Empty
                  icon={faBriefcase}
                  title="No jobs posted"
                  detail="To post one, open a listing and choose Jobs."
                />
              }>
              {jobs.map(job => (
                <JobRow key={job.id} job={job} />
              ))}
            </Rows>
          </Section>
        </Page>
      );
    },
  }),
];
