import { type JsonText, NOW, statement } from '../statement';
import { eitherBlocks } from './blocks';
import { isoInstant, jsonArray, jsonObject } from './json';

const OWN = 'user_id = $userId';
const WRITTEN = 'author_id = $userId';
const OWNED = 'owner_id = $userId';
const OF_PRODUCT = `product_id in (select id from products where ${OWNED})`;
const OF_INVESTOR = `investor_id in (select id from investors where ${OWN})`;

const isNotBlocked = (other: string): string =>
  `(${eitherBlocks('$userId', other)}) is not true`;

// Columns are allowlisted, so a new column is never exported by accident.
const SECTIONS: Record<string, [where: string, columns: string]> = {
  users: [
    'id = $userId',
    'id, auth_id, email, handle, display_name, avatar_id, profile_chosen, knots, suspended_at, created_at',
  ],
  identities: [OWN, 'id, issuer, subject'],
  sessions: [
    OWN,
    'id, parent_id, device, confirmed_at, created_at, last_used_at',
  ],
  devices: [
    `session_id in (select id from sessions where ${OWN})`,
    'id, session_id, platform',
  ],

  products: [
    OWNED,
    `id, name, tagline, logo_id, website_url, pricing, completed_items, completeness,
    verified_mrr, mrr_growth_pct, reported_cloud_cost, stated_cloud_cost, cloud_cost,
    efficiency, hidden_by, created_at`,
  ],
  launches: [
    OF_PRODUCT,
    'id, product_id, launch_date, upvotes, final_rank, mrr_at_launch',
  ],
  timeline_notes: [OF_PRODUCT, 'id, product_id, date, text'],
  tool_usages: [
    OF_PRODUCT,
    'id, product_id, tool_id, (select name from tools where id = tool_id) as tool, since, until',
  ],
  ship_events: [OF_PRODUCT, 'id, product_id, text, hidden_by, created_at'],
  jobs: [
    OF_PRODUCT,
    `id, product_id, title, pay_min_cents, pay_max_cents, currency, currency_digits,
    period, location, remote, apply_url, hidden_by, posted_at`,
  ],
  daily_views: [OF_PRODUCT, 'product_id, day, views, investor_views'],

  billing_accounts: [
    OWNED,
    `id, product_id, disconnected_product_id, source_id, account, linked_at,
    synced_at, counting`,
  ],
  billing_links: [
    OF_PRODUCT,
    'product_id, source_id, account, webhook_id, linked_at, finished, expires_at',
  ],
  billing_events: [
    `account_id in (select id from billing_accounts where ${OWNED})`,
    `account_id, effective_at, webhook_id, type, subject, monthly_cents,
    discounted_cents, discount_until, ends_at, reported`,
  ],
  mrr_points: [OF_PRODUCT, 'product_id, month, mrr_cents'],
  milestones: [OF_PRODUCT, 'id, product_id, threshold, reached_at'],

  articles: [WRITTEN, 'id, title, body, hidden_by, published_at'],
  threads: [
    WRITTEN,
    'id, kind, title, body, upvotes, reply_count, hidden_by, created_at',
  ],
  posts: [WRITTEN, 'id, thread_id, body, upvotes, hidden_by, created_at'],
  votes: [OWN, 'id, target_type, target_id, created_at'],
  knot_entries: [OWN, 'earned_on, cause_type, cause_id, amount, withheld'],
  product_views: ['viewer_id = $userId', 'day, product_id, viewer_is_investor'],

  investors: [
    OWN,
    'id, name, type, check_min_cents, check_max_cents, evidence, approved_at',
  ],
  holdings: [OF_INVESTOR, 'investor_id, product_id'],
  watches: [OF_INVESTOR, 'investor_id, product_id, since'],

  conversations: [
    `id in (select conversation_id from inbox_entries where ${OWN})`,
    'id, product_id',
  ],
  inbox_entries: [OWN, 'conversation_id, other_id, last_message_at'],
  messages: [
    `conversation_id in (select conversation_id from inbox_entries where ${OWN})
    and ${isNotBlocked('sender_id')}`,
    'conversation_id, id, sender_id, recipient_id, body, sent_at, read_at',
  ],
  notifications: [
    `${OWN} and ${isNotBlocked('actor_id')}`,
    'id, kind, title, detail, target_ref, created_at, read_at',
  ],
  notification_prefs: [OWN, 'kind, push, email'],

  blocks: ['blocker_id = $userId', 'created_at, blocked_id'],
  reports: [
    'reporter_id = $userId',
    'id, target_type, target_id, reason, note, status, created_at',
  ],
  // 'review' and 'read' entries would disclose that the user was reported.
  operator_actions: [
    "person_id = $userId and action not in ('review', 'read')",
    'created_at, action, subject_type, subject_id, subject',
  ],

  pictures: [
    `id in (select avatar_id from users where id = $userId
      union all select logo_id from products where ${OWNED})`,
    "id, translate(encode(webp, 'base64'), E'\\n', '') as webp",
  ],
};

const sections = Object.entries(SECTIONS).map(([table, [where, columns]]) => [
  table,
  jsonArray(
    'entry',
    `from (select ${columns} from ${table} where ${where} order by 1, 2) entry`,
  ),
]);

/** A single statement, so all sections come from one database snapshot. */
export const personalData = statement<{ userId: string }, JsonText<object>>(
  `select ${jsonObject({ exported_at: isoInstant(NOW), ...Object.fromEntries(sections) })}`,
);

export const deleteRateLimits = statement<{ keys: string[] }>(
  'delete from rate_limits where key = any($keys::text[])',
);
