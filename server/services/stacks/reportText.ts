import type { StackReport } from '@knotyard/contract/api/stackReports';
import type { StackPriceChange } from '@knotyard/contract/api/tools';
import type {
  StackMonth,
  SwitchInMonth,
  ToolInMonth,
} from '../../db/queries/stackReports';
import { UNSORTED_CATEGORY } from '../listings/stack';
import { type Column, heading, paragraph, table } from './markdown';
import { counted, dated, figure, percent, price, signed } from './reportWords';

const MAX_PRICE_ROWS = 20;

const TOOL: Column<ToolInMonth> = { title: 'Tool', cell: tool => tool.name };
const PRODUCTS: Column<{ products: number }> = {
  title: 'Products',
  cell: row => figure(row.products),
  isFigure: true,
};

const MOVER_COLUMNS: Column<ToolInMonth>[] = [
  TOOL,
  { title: 'Change', cell: tool => signed(tool.change), isFigure: true },
  PRODUCTS,
];

const SWITCH_COLUMNS: Column<SwitchInMonth>[] = [
  { title: 'From', cell: move => move.from },
  { title: 'To', cell: move => move.to },
  PRODUCTS,
];

const PRICE_COLUMNS: Column<StackPriceChange>[] = [
  { title: 'Tool', cell: change => change.toolName },
  {
    title: 'Price',
    cell: change => `${price(change.oldPrice)} → ${price(change.newPrice)}`,
  },
  {
    title: 'Change',
    cell: ({ changePct }) =>
      changePct === null ? 'Now paid' : signed(changePct, percent),
    isFigure: true,
  },
  { title: 'Date', cell: change => dated(change.date, 'MMM d') },
];

/** The first row is never called the winner when the second equals it. */
const theOrJoint = <Row>([first, second]: Row[], by: keyof Row): string =>
  first?.[by] === second?.[by] ? 'the joint' : 'the';

const topMover = (movers: ToolInMonth[], kind: 'gain' | 'loss'): string[] =>
  movers
    .slice(0, 1)
    .map(
      ({ name, change }) =>
        `${name} had ${theOrJoint(movers, 'change')} biggest ${kind}, ${change > 0 ? 'up' : 'down'} ${counted(Math.abs(change), 'product')}.`,
    );

const overview = ({
  month,
  productCount,
  toolCount,
  leaders,
}: StackMonth): string[] => {
  const [top] = leaders;
  const atEnd = `At the end of ${dated(month, 'MMMM')}`;
  if (!top) {
    return [paragraph(`${atEnd}, no product listed a stack.`)];
  }
  const size = `${counted(productCount, 'product')} on Knotyard listed ${counted(toolCount, 'tool')}`;
  const share = percent((100 * top.products) / productCount);
  return [
    paragraph(
      `${atEnd}, ${size}. ${top.name} was ${theOrJoint(leaders, 'products')} most used, in ${share} of stacks.`,
    ),
  ];
};

const movers = (
  title: string,
  tools: ToolInMonth[],
  kind: 'gain' | 'loss',
): string[] =>
  topMover(tools, kind).flatMap(lead => [
    heading(2, title),
    paragraph(lead),
    table(MOVER_COLUMNS, tools),
  ]);

const commonestSwitches = ({ switches, switchCount }: StackMonth): string[] =>
  switches
    .slice(0, 1)
    .flatMap(({ from, to }) => [
      heading(2, 'Commonest switches'),
      paragraph(
        switches.length === 1
          ? `Founders made ${counted(switchCount, 'switch', 'switches')}, from ${from} to ${to}.`
          : `Founders made ${figure(switchCount)} switches between tools of one category. The move from ${from} to ${to} was ${theOrJoint(switches, 'products')} commonest.`,
      ),
      table(SWITCH_COLUMNS, switches),
    ]);

// A free tool that starts to charge has no percentage, and ranks first.
const getChangeSize = ({ changePct }: StackPriceChange): number =>
  Math.abs(changePct ?? Number.MAX_VALUE);

const prices = ({ priceChanges }: StackMonth): string[] => {
  if (priceChanges.length === 0) {
    return [];
  }
  const rises = priceChanges.filter(
    change => change.newPrice > change.oldPrice,
  ).length;
  const cuts = priceChanges.length - rises;
  const moves = [
    rises && counted(rises, 'price rise'),
    cuts && counted(cuts, 'price cut'),
  ];
  const largest = priceChanges
    .toSorted((a, b) => getChangeSize(b) - getChangeSize(a))
    .slice(0, MAX_PRICE_ROWS);
  const omissionNote =
    largest.length < priceChanges.length
      ? ` These are the ${MAX_PRICE_ROWS} largest; a tool’s page has all of its own.`
      : '';
  return [
    heading(2, 'Price changes'),
    paragraph(
      `The month brought ${moves.filter(Boolean).join(' and ')}.${omissionNote}`,
    ),
    table(PRICE_COLUMNS, largest),
  ];
};

const mostUsed = ({ leaders, productCount }: StackMonth): string[] => {
  const categories = new Set(leaders.map(tool => tool.category));
  categories.delete(UNSORTED_CATEGORY);
  if (categories.size === 0) {
    return [];
  }
  const share: Column<ToolInMonth> = {
    title: 'Share',
    cell: tool => percent((100 * tool.products) / productCount),
    isFigure: true,
  };
  return [
    heading(2, 'Most used by category'),
    paragraph('A tool’s share is out of all the products that listed a stack.'),
    ...[...categories].flatMap(category => [
      heading(3, category),
      table(
        [TOOL, PRODUCTS, share],
        leaders.filter(tool => tool.category === category),
      ),
    ]),
  ];
};

const METHOD = [
  heading(2, 'How this is counted'),
  paragraph(
    'Founders list their own stacks, with the month in which each tool was taken up or dropped. A switch is one product dropping a tool and taking up another of the same category, in the same or a neighbouring month. A report is written once, after its month ends, and later edits don’t change it.',
  ),
];

export const composeReport = (figures: StackMonth): Omit<StackReport, 'id'> => {
  const { month, risers, fallers } = figures;
  const news = [...topMover(risers, 'gain'), ...topMover(fallers, 'loss')];
  return {
    month,
    title: `The state of indie stacks, ${dated(month, 'MMMM yyyy')}`,
    summary: news.join(' ') || 'A steady month: no tool rose or fell.',
    body: [
      ...overview(figures),
      ...movers('Risers', risers, 'gain'),
      ...movers('Fallers', fallers, 'loss'),
      ...commonestSwitches(figures),
      ...prices(figures),
      ...mostUsed(figures),
      ...METHOD,
    ].join('\n\n'),
  };
};
