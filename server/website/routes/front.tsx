import {
  faCaretUp,
  faCircleCheck,
  faComments,
  faLayerGroup,
  faRocket,
} from '@fortawesome/free-solid-svg-icons';
import { parseJson } from '../../services/json';
import { readBoard } from '../../services/launches/board';
import { counted, figure } from '../../services/stacks/reportWords';
import { DateTile } from '../components/DateTile';
import { Empty } from '../components/Empty';
import { Icon, IconDisc } from '../components/Icon';
import { MoreLink } from '../components/MoreLink';
import { OpenInApp } from '../components/OpenInApp';
import { Page } from '../components/Page';
import { ProductRow } from '../components/ProductRow';
import { Row, Rows } from '../components/Rows';
import { Section } from '../components/Section';
import { page } from '../kit/route';
import { paths } from '../paths';

const PITCH =
  'See what independent founders launch each day, what it’s built with and what it really earns.';

const IN_THE_APP = [
  {
    icon: faCircleCheck,
    title: 'Verified rankings',
    detail:
      'MRR, growth and efficiency, from billing sources and never typed in.',
  },
  {
    icon: faLayerGroup,
    title: 'Real stacks',
    detail:
      'Which tools founders use, what they switch to, and when prices move.',
  },
  {
    icon: faComments,
    title: 'People who build',
    detail: 'Threads, articles, investors, and jobs that always show the pay.',
  },
];

export const frontRoutes = [
  page({
    path: paths.front,
    access: 'public',
    show: async ({ context, query: { cursor } }) => {
      const board = parseJson(
        await readBoard(context, { sort: 'rank', cursor }),
      );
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
          }>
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
          <Section title="More in the app">
            <Rows>
              {IN_THE_APP.map(({ icon, ...words }) => (
                <Row
                  key={words.title}
                  picture={<IconDisc of={icon} />}
                  {...words}
                />
              ))}
            </Rows>
          </Section>
        </Page>
      );
    },
  }),
];
