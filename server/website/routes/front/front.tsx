import type { ReactElement } from 'react';
import { parseJson } from '../../../services/json';
import { readBoard } from '../../../services/launches/board';
import { readProduct } from '../../../services/products';
import { readRanking } from '../../../services/revenue/rankings';
import { OpenInApp } from '../../components/OpenInApp';
import { Page } from '../../components/Page';
import { page, type Visit } from '../../kit/route';
import { paths } from '../../paths';
import { AppFeatures } from './AppFeatures';
import { FeaturedLaunch } from './FeaturedLaunch';
import { LaunchBoard } from './LaunchBoard';
import { TopRevenue } from './TopRevenue';

const PITCH =
  'See what independent founders launch each day, what it’s built with and what it really earns.';

const showFrontPage = async ({
  context,
  query: { cursor },
}: Visit): Promise<ReactElement> => {
  const [board, ranking] = await Promise.all([
    readBoard(context, { sort: 'rank', cursor }).then(parseJson),
    readRanking(context, { metric: 'mrr', minMrr: 0 }).then(parseJson),
  ]);
  const featured = board.items.find(({ product }) => product.verifiedMrr);
  return (
    <Page
      title="Indie launches, with the revenue to prove it"
      lead={PITCH}
      preview={{ description: PITCH }}
      actions={
        <>
          <a className="chip filled" href={paths.newProduct}>
            List a product
          </a>
          <OpenInApp path={paths.front} />
        </>
      }
      landing={{
        feature: featured && (
          <FeaturedLaunch
            product={parseJson(await readProduct(context, featured.productId))}
            rank={featured.rank}
            now={context.clock()}
          />
        ),
        sidebar: (
          <>
            <TopRevenue entries={ranking.items} />
            <AppFeatures />
          </>
        ),
      }}>
      <LaunchBoard board={board} />
    </Page>
  );
};

export const frontRoutes = [
  page({ path: paths.front, access: 'public', show: showFrontPage }),
];
