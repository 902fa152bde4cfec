import type { Context } from '../context';
import { type ListingInput, updateListing } from './listings';
import { addTimelineNote } from './notes';
import type { ListingRef } from './ownership';
import { setStack, type UsageInput } from './stack';

interface ListingEdits extends ListingInput {
  stack: UsageInput[];
  newNote?: { date: string; text: string };
}

/** Saves all of the listing editor's fields in one transaction. */
export const saveListingEdits = (
  context: Context,
  listing: ListingRef,
  { stack, newNote, ...changes }: ListingEdits,
): Promise<void> =>
  context.db.transaction(async () => {
    await updateListing(context, listing, changes);
    await setStack(context, listing, stack);
    if (newNote) {
      await addTimelineNote(context, listing, newNote);
    }
  });
