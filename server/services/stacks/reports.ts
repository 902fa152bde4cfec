import type { StackReport } from '@knotyard/contract/api/stackReports';
import { monthOf, shiftMonth } from '@knotyard/contract/calendar';
import type { AnswerOf } from '@knotyard/contract/endpoints';
import {
  firstStackMonth,
  stackMonth,
  stackReportById,
  stackReportPages,
} from '../../db/queries/stackReports';
import type { JsonText } from '../../db/statement';
import type { Context } from '../context';
import { UNSORTED_CATEGORY } from '../listings/stack';
import { readPage } from '../paging';
import { found } from '../refusal';
import { composeReport } from './reportText';

export const readStackReports = (
  context: Context,
  cursor?: string,
): Promise<JsonText<AnswerOf<'listStackReports'>>> =>
  readPage(context, stackReportPages, { cursor });

export const readStackReport = async (
  { db }: Context,
  id: string,
): Promise<JsonText<StackReport>> =>
  found(await db.read(stackReportById, { id }), 'report');

const firstUnreportedMonth = async ({
  db,
}: Context): Promise<string | undefined> => {
  const latest: string | null = await db.models.StackReport.max('month');
  return latest
    ? shiftMonth(latest, 1)
    : (await db.query(firstStackMonth, {}))[0]?.month;
};

/** Writes the report of each month that has ended since the latest one. */
export const writeDueReports = async (context: Context): Promise<void> => {
  const { db, clock } = context;
  let month = await firstUnreportedMonth(context);
  while (month && month < monthOf(clock())) {
    const rows = await db.query(stackMonth, {
      month,
      unsorted: UNSORTED_CATEGORY,
    });
    // Of two processes that write one month at once, the first stands.
    await db.models.StackReport.bulkCreate(
      rows.map(({ figures }) => composeReport(figures)),
      { ignoreDuplicates: true },
    );
    month = shiftMonth(month, 1);
  }
};
