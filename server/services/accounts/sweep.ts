import { subHours } from 'date-fns/subHours';
import { Op } from 'sequelize';
import { deleteLapsedRateLimits } from '../../db/queries/accounts';
import { deleteLapsedSessions } from '../../db/queries/sessions';
import type { Context } from '../context';
import { FAILURE_WINDOW_HOURS } from './codes';

export const deleteLapsedSignIns = async ({
  db,
  clock,
}: Context): Promise<void> => {
  // An attempt is kept for as long as its wrong tries count.
  const forgotten = subHours(clock(), FAILURE_WINDOW_HOURS);
  await db.models.Attempt.destroy({
    where: { createdAt: { [Op.lte]: forgotten } },
  });
  await db.models.Ticket.destroy({
    where: { expiresAt: { [Op.lte]: clock() } },
  });
  await db.query(deleteLapsedSessions, {});
  await db.query(deleteLapsedRateLimits, {});
};
