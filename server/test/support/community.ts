import { publishArticle } from '../../services/community/articles';
import { replyToThread } from '../../services/community/posts';
import { postShipUpdate } from '../../services/community/shipping';
import { startThread } from '../../services/community/threads';
import { asOwner } from './builders';

export const writeArticle = ({ context }, author, fields = {}) =>
  publishArticle(context, author.id, {
    title: 'What churn taught me',
    body: 'Ask the people who leave.',
    ...fields,
  });

export const openThread = ({ context }, author, fields = {}) =>
  startThread(context, author.id, {
    kind: 'question',
    title: 'How do you price an API?',
    body: 'By call or by seat?',
    ...fields,
  });

export const reply = ({ context }, author, thread, body = 'By call.') =>
  replyToThread(context, { id: thread.id, userId: author.id }, { body });

export const ship = ({ context }, product, text = 'Added dark mode') =>
  postShipUpdate(context, asOwner(product), { text });

export const asAuthor = ({ id, authorId }) => ({ id, userId: authorId });

export const setHidden = ({ sql }, table, { id }, isHidden = true) =>
  sql(`update ${table} set hidden_by = $2 where id = $1`, [
    id,
    isHidden ? 'operator' : null,
  ]);

export const markSuspended = ({ sql }, { id }) =>
  sql('update users set suspended_at = now() where id = $1', [id]);
