interface Cause {
  type: string;
  /** Tables that lead from the cause, named `cause`, to what can hide it. */
  from: string;
  /** The alias in `from` of each table whose `hidden_by` hides the cause. */
  hiddenWith: Record<string, string>;
}

const OF_PRODUCT = 'join products product on product.id = product_id';

const CAUSES: Cause[] = [
  {
    type: 'article',
    from: 'articles cause',
    hiddenWith: { articles: 'cause' },
  },
  {
    type: 'ship_event',
    from: `ship_events cause ${OF_PRODUCT}`,
    hiddenWith: { ship_events: 'cause', products: 'product' },
  },
  {
    type: 'launch',
    from: `launches cause ${OF_PRODUCT}`,
    hiddenWith: { products: 'product' },
  },
  {
    type: 'milestone',
    from: `milestones cause ${OF_PRODUCT}`,
    hiddenWith: { products: 'product' },
  },
  {
    type: 'vote',
    from: `votes cause join launches on launches.id = launch_id ${OF_PRODUCT}`,
    hiddenWith: { products: 'product' },
  },
  {
    type: 'vote',
    from: 'votes cause join threads thread on thread.id = thread_id',
    hiddenWith: { threads: 'thread' },
  },
  {
    type: 'vote',
    from: `votes cause join posts post on post.id = post_id
      join threads thread on thread.id = post.thread_id`,
    hiddenWith: { posts: 'post', threads: 'thread' },
  },
];

const review = ({ type, from, hiddenWith }: Cause, table: string): string => {
  const reasons = Object.values(hiddenWith).map(alias => `${alias}.hidden_by`);
  return `
    update knot_entries set withheld = not withheld
    from ${from}
    where ${hiddenWith[table]}.id = new.id
      and cause_type = '${type}' and cause_id = cause.id
      and withheld = (coalesce(${reasons}) is null);`;
};

const triggerOn = (table: string): string => {
  const causes = CAUSES.filter(({ hiddenWith }) => table in hiddenWith);
  return `
    create function withhold_knots_of_${table}() returns trigger language plpgsql as $$
    begin
      ${causes.map(cause => review(cause, table)).join('')}
      return null;
    end $$;

    create trigger withhold_knots after update of hidden_by on ${table}
      for each row execute function withhold_knots_of_${table}();`;
};

/** Knots don't count while what earned them is out of public view. */
export const withheldKnots = [
  ...new Set(CAUSES.flatMap(({ hiddenWith }) => Object.keys(hiddenWith))),
]
  .map(triggerOn)
  .join('\n');
