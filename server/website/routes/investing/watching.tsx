import { faBinoculars } from '@fortawesome/free-solid-svg-icons';
import type { ProductSummary } from '@knotyard/contract/api/products';
import type React from 'react';
import { isWatching, listWatches } from '../../../services/directory/watches';
import { lookUp } from '../../../services/lookUp';
import { Empty } from '../../components/Empty';
import { Form } from '../../components/Form';
import { LookUp } from '../../components/LookUp';
import { MoreLink } from '../../components/MoreLink';
import { ProductRow } from '../../components/ProductRow';
import { Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { writeDay } from '../../format';
import type { MemberVisit } from '../../kit/route';
import { paths } from '../../paths';

interface WatchButtonProps {
  product: ProductSummary;
  isWatched: boolean;
}

export const WatchButton: React.FC<WatchButtonProps> = ({
  product: { id, name },
  isWatched,
}) => (
  <Form
    action={isWatched ? paths.unwatch(id) : paths.watch(id)}
    submit={isWatched ? 'Unwatch' : 'Watch'}
    subject={name}
    look="chip"
  />
);

export const showWatching = async ({
  context,
  user,
  query,
}: MemberVisit): Promise<React.ReactElement> => {
  const watches = await listWatches(context, user.id, query.cursor);
  const matches = await Promise.all(
    (await lookUp(context, 'products', query.q)).map(async product => ({
      product,
      isWatched: await isWatching(context, {
        productId: product.id,
        userId: user.id,
      }),
    })),
  );
  return (
    <>
      <LookUp
        action={paths.investing}
        label="A product to watch"
        typed={query.q}>
        {matches.map(match => (
          <ProductRow key={match.product.id} product={match.product}>
            {match.product.ownerId !== user.id && <WatchButton {...match} />}
          </ProductRow>
        ))}
      </LookUp>
      <Section title="Watching">
        <Rows
          empty={
            <Empty
              icon={faBinoculars}
              title="You aren’t watching anything"
              detail="Find a product by its name, and choose Watch."
            />
          }>
          {watches.items.map(({ product, since }) => (
            <ProductRow
              key={product.id}
              product={product}
              detail={`Since ${writeDay(since)}`}>
              <WatchButton product={product} isWatched />
            </ProductRow>
          ))}
        </Rows>
        <MoreLink cursor={watches.nextCursor} />
      </Section>
    </>
  );
};
