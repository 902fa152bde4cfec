import { faChartLine, faPlus } from '@fortawesome/free-solid-svg-icons';
import type { ProductSummary } from '@knotyard/contract/api/products';
import type React from 'react';
import type { Connection } from '../../../services/revenue/connections';
import { Callout } from '../../components/Callout';
import { Form } from '../../components/Form';
import { IconDisc } from '../../components/Icon';
import { Row, Rows } from '../../components/Rows';
import { Tag } from '../../components/Tag';
import { writeAgo } from '../../format';
import { paths } from '../../paths';

export const disconnectPath = (id: string): string =>
  `${paths.revenueSources}/${id}/disconnect`;

const STATES: Record<Connection['state'], React.ReactNode> = {
  waiting: <Tag tone="note">History arriving</Tag>,
  counting: <Tag tone="good">Verified</Tag>,
  silent: <Tag tone="bad">Silent, not counted</Tag>,
};

interface ConnectionsProps {
  product: ProductSummary;
  /** All of its owner's. */
  among: Connection[];
  now: Date;
}

export const Connections: React.FC<ConnectionsProps> = ({
  product,
  among,
  now,
}) => {
  const own = among.filter(({ productId }) => productId === product.id);
  return (
    <Rows>
      {own.map(({ id, sourceName, account, state, lastHeardAt }) => (
        <Row
          key={id}
          title={sourceName}
          tag={STATES[state]}
          detail={
            <>
              <p>{account}</p>
              <p>
                {lastHeardAt
                  ? `Last heard ${writeAgo(lastHeardAt, now)}`
                  : 'Figures show once all of it is here'}
              </p>
            </>
          }>
          <Form
            action={disconnectPath(id)}
            behind="Disconnect"
            subject={sourceName}
            submit={`Disconnect ${sourceName}`}
            look="danger">
            <Callout tone="bad">
              Its revenue leaves <bdi>{product.name}</bdi>’s page and the
              rankings at once.
            </Callout>
          </Form>
        </Row>
      ))}
      <Row
        picture={<IconDisc of={own.length > 0 ? faPlus : faChartLine} />}
        title={
          own.length > 0 ? 'Connect another source' : 'Connect a revenue source'
        }
        href={paths.connectRevenue(product.id)}
        detail={
          own.length > 0
            ? 'A product’s sources add up.'
            : 'Its MRR becomes public, and enters the rankings.'
        }
      />
    </Rows>
  );
};
