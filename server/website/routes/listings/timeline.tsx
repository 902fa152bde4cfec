import { id } from '@knotyard/contract/fields';
import type React from 'react';
import { removeTimelineNote } from '../../../services/listings/notes';
import { Form } from '../../components/Form';
import { Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { TextArea } from '../../components/TextArea';
import { TextField } from '../../components/TextField';
import { writeDay } from '../../format';
import { form } from '../../kit/route';
import { EditorCard } from './EditorCard';
import { listingOf } from './listingPage';

const removePath = (productId: string): string =>
  `/products/${productId}/notes/delete`;

export const NewNoteSection: React.FC = () => (
  <Section
    id="timeline"
    title="Add to your timeline"
    hint="Launches, milestones and stack changes appear by themselves. Add the rest of your story.">
    <EditorCard>
      <TextArea
        name="text"
        label="What happened?"
        placeholder="First paying customer"
        rows={2}
        isOptional
      />
      <TextField name="date" label="When" type="date" />
    </EditorCard>
  </Section>
);

interface NotesSectionProps {
  productId: string;
  notes: { id: string; date: string; text: string }[];
}

export const NotesSection: React.FC<NotesSectionProps> = ({
  productId,
  notes,
}) =>
  notes.length > 0 && (
    <Section id="notes" title="Your timeline entries">
      <Rows>
        {notes.map(note => (
          <li key={note.id} className="row">
            <p className="whole" dir="auto">
              {note.text}
            </p>
            <p className="row-text muted">{writeDay(note.date)}</p>
            <Form
              action={removePath(productId)}
              hidden={{ noteId: note.id }}
              behind="Remove"
              subject={note.text}
              submit="Remove this entry"
              look="danger"
            />
          </li>
        ))}
      </Rows>
    </Section>
  );

export const timelineRoutes = [
  form({
    path: removePath(':id'),
    access: 'member',
    fields: { noteId: id },
    submit: async (visit, { noteId }) => {
      await removeTimelineNote(visit.context, listingOf(visit), noteId);
      return { to: '#notes', notice: 'Entry removed.' };
    },
  }),
];
