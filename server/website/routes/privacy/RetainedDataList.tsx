import type React from 'react';
import { FAILURE_WINDOW_HOURS } from '../../../services/accounts/codes';

/** The data retained after account deletion. */
export const RetainedDataList: React.FC = () => (
  <ul>
    <li>
      <strong>Other people’s messages to you,</strong> in their own inbox. Those
      keep your account’s number, which then leads nowhere.
    </li>
    <li>
      <strong>Open reports</strong> by you or about you, and your messages in a
      reported conversation, until an operator has reviewed them.
    </li>
    <li>
      <strong>Figures with no name on them:</strong> the views you added to
      products, tool names in the shared catalog, past stack reports, and the
      fact that an operator took an action.
    </li>
    <li>
      <strong>A keyed hash of a billing account</strong> that reached a
      milestone, so that it can’t earn the same Knots twice.
    </li>
    <li>
      <strong>If you are suspended,</strong> keyed hashes of your email address
      and provider sign-ins, which stay barred.
    </li>
    <li>
      <strong>If you were an operator,</strong> your address beside your
      actions.
    </li>
    <li>
      <strong>For up to {FAILURE_WINDOW_HOURS} hours,</strong> the sign-in
      attempts, rate limits and form receipts that guard against abuse.
    </li>
  </ul>
);
