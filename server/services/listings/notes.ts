import { dayOf, shiftDay } from '@knotyard/contract/calendar';
import { day, line } from '@knotyard/contract/fields';
import { MAX_LENGTH } from '@knotyard/contract/limits';
import { z } from 'zod';
import type { TimelineNoteRow } from '../../db/models/timelineNote';
import type { Context } from '../context';
import { parseInput, refuseField } from '../refusal';
import { assertOwnListing, changeListing, type ListingRef } from './ownership';

// The product page carries its whole timeline.
const MAX_NOTES = 100;

const noteInput = z.object({ date: day, text: line(MAX_LENGTH.note) });

/** Newest first. */
export const listOwnNotes = async (
  context: Context,
  listing: ListingRef,
): Promise<TimelineNoteRow[]> => {
  await assertOwnListing(context, listing);
  return context.db.models.TimelineNote.findAll({
    where: { productId: listing.productId },
    order: [
      ['date', 'desc'],
      ['id', 'desc'],
    ],
  });
};

export const addTimelineNote = (
  context: Context,
  listing: ListingRef,
  input: z.input<typeof noteInput>,
): Promise<TimelineNoteRow> =>
  changeListing(context, listing, async ({ id: productId }) => {
    const { TimelineNote } = context.db.models;
    const note = parseInput(noteInput, input);
    // East of Greenwich, the founder's today is UTC's tomorrow.
    if (note.date > shiftDay(dayOf(context.clock()), 1)) {
      throw refuseField('date', 'That day hasn’t come yet.');
    }
    if ((await TimelineNote.count({ where: { productId } })) >= MAX_NOTES) {
      throw refuseField(
        'text',
        `A timeline holds ${MAX_NOTES} notes. Remove one first.`,
      );
    }
    return TimelineNote.create({ ...note, productId });
  });

export const removeTimelineNote = (
  context: Context,
  listing: ListingRef,
  noteId: string,
): Promise<void> =>
  changeListing(context, listing, async ({ id: productId }) => {
    await context.db.models.TimelineNote.destroy({
      where: { id: noteId, productId },
    });
  });
