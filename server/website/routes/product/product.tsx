import { faBinoculars, faRocket } from '@fortawesome/free-solid-svg-icons';
import type { Product } from '@knotyard/contract/api/products';
import { appLink } from '@knotyard/contract/website';
import type { ReactElement } from 'react';
import { recordView } from '../../../services/dashboard/views';
import { isWatching } from '../../../services/directory/watches';
import { parseJson } from '../../../services/json';
import { readProduct } from '../../../services/products';
import { counted } from '../../../services/stacks/reportWords';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { OpenInApp } from '../../components/OpenInApp';
import { Page } from '../../components/Page';
import { Avatar, Logo } from '../../components/Picture';
import { Row, Rows } from '../../components/Rows';
import { writeShortDollars } from '../../format';
import { page, type Visit } from '../../kit/route';
import { paths } from '../../paths';
import { WatchButton } from '../investing/watching';
import { ProductStory } from './ProductStory';
import { RevenueSummary } from './RevenueSummary';

const summarise = ({ tagline, verifiedMrr, owner }: Product): string =>
  [
    tagline || `An indie product by ${owner.displayName}`,
    verifiedMrr !== null && `${writeShortDollars(verifiedMrr)} verified MRR`,
  ]
    .filter(Boolean)
    .join(' · ');

const offerToWatch = async (
  { context, user }: Visit,
  product: Product,
): Promise<ReactElement | null> => {
  if (!user || user.role === 'founder' || user.id === product.ownerId) {
    return null;
  }
  const watching = await isWatching(context, {
    productId: product.id,
    userId: user.id,
  });
  return (
    <Row
      picture={<IconDisc of={faBinoculars} />}
      title={watching ? 'You’re watching' : 'Follow its progress'}
      detail="Its founder sees who watches.">
      <WatchButton product={product} isWatched={watching} />
    </Row>
  );
};

export const productRoutes = [
  page({
    path: paths.product(':id'),
    access: 'public',
    show: async visit => {
      const { context, id, user } = visit;
      const product = parseJson(await readProduct(context, id));
      if (user) {
        await recordView(context, id, { userId: user.id });
      }
      const { owner, launches } = product;
      const liveLaunch = launches.find(({ status }) => status === 'live');
      return (
        <Page
          title={product.name}
          lead={product.tagline}
          picture={<Logo of={product} />}
          preview={{
            description: summarise(product),
            imageUrl: product.logoUrl,
          }}
          actions={
            <>
              <a
                className="chip filled"
                href={product.websiteUrl}
                rel="nofollow ugc">
                Visit website
              </a>
              <OpenInApp path={paths.product(id)} />
            </>
          }>
          {product.revenueVerified && (
            <Card>
              <RevenueSummary product={product} now={context.clock()} />
            </Card>
          )}
          <Rows>
            {liveLaunch && (
              <Row
                picture={<IconDisc of={faRocket} />}
                title={`#${liveLaunch.rank} on today’s board`}
                href={appLink(paths.product(id))}
                detail={`${counted(liveLaunch.upvotes, 'upvote')} in the app`}
              />
            )}
            <Row
              picture={<Avatar of={owner} />}
              title={owner.displayName}
              href={paths.founder(owner.id)}
              detail="Founder">
              {user?.id === owner.id ? (
                <a className="chip" href={paths.editProduct(id)}>
                  Edit listing
                </a>
              ) : (
                <a className="chip" href={paths.newConversation(owner.id, id)}>
                  Message
                </a>
              )}
            </Row>
            {await offerToWatch(visit, product)}
          </Rows>
          <ProductStory product={product} />
        </Page>
      );
    },
  }),
];
