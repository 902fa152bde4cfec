import { statement, TODAY } from '../statement';

export const insertKnotEntry = statement<{
  userId: string;
  cause: string;
  causeId: string;
  amount: number;
}>(`
  insert into knot_entries (cause_type, cause_id, user_id, amount, earned_on)
  values ($cause, $causeId, $userId, $amount, ${TODAY})
  on conflict do nothing`);
