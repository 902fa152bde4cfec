import { faCaretUp, faRocket } from '@fortawesome/free-solid-svg-icons';
import type { AnswerOf } from '@knotyard/contract/endpoints';
import type React from 'react';
import { counted, figure } from '../../../services/stacks/reportWords';
import { DateTile } from '../../components/DateTile';
import { Empty } from '../../components/Empty';
import { Icon } from '../../components/Icon';
import { MoreLink } from '../../components/MoreLink';
import { ProductRow } from '../../components/ProductRow';
import { Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { paths } from '../../paths';

interface LaunchBoardProps {
  board: AnswerOf<'listLaunches'>;
}

export const LaunchBoard: React.FC<LaunchBoardProps> = ({ board }) => (
  <Section
    title={
      board.total > 0
        ? `${counted(board.total, 'launch', 'launches')} today`
        : 'Today’s launches'
    }
    hint="Upvote in the app until midnight UTC."
    aside={<DateTile day={board.date} />}>
    <Rows
      empty={
        <Empty
          icon={faRocket}
          title="Nothing has launched yet today"
          detail="List your product, and take the top of the board.">
          <a className="button" href={paths.home}>
            Launch yours
          </a>
        </Empty>
      }>
      {board.items.map(({ id, rank, product, upvotes }) => (
        <ProductRow key={id} rank={rank} product={product}>
          <span
            className="tally"
            role="img"
            aria-label={counted(upvotes, 'upvote')}>
            <Icon of={faCaretUp} />
            {figure(upvotes)}
          </span>
        </ProductRow>
      ))}
    </Rows>
    <MoreLink cursor={board.nextCursor} />
  </Section>
);
