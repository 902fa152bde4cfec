import { dayOf } from '@knotyard/contract/calendar';
import { id } from '@knotyard/contract/fields';
import type React from 'react';
import {
  addTimelineNote,
  removeTimelineNote,
} from '../../../services/listings/notes';
import { Card } from '../../components/Card';
import { Form } from '../../components/Form';
import { Row, Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { TextArea } from '../../components/TextArea';
import { TextField } from '../../components/TextField';
import { writeDay } from '../../format';
import { text, typedDay } from '../../kit/fields';
import { form } from '../../kit/route';
import { listingOf } from './listingPage';

const addPath = (productId: string): string => `/products/${productId}/notes`;
const removePath = (productId: string): string =>
  `${addPath(productId)}/delete`;

interface TimelineSectionProps {
  productId: string;
  notes: { id: string; date: string; text: string }[];
  now: Date;
}

export const TimelineSection: React.FC<TimelineSectionProps> = ({
  productId,
  notes,
  now,
}) => (
  <Section
    id="timeline"
    title="Timeline"
    hint="Launches, milestones and stack changes appear by themselves. Add the rest of your story.">
    <Card>
      <Form
        action={addPath(productId)}
        submit="Add to timeline"
        values={{ date: dayOf(now) }}>
        <TextArea
          name="text"
          label="What happened?"
          placeholder="First paying customer"
          rows={2}
        />
        <TextField name="date" label="When" type="date" />
      </Form>
    </Card>
    <Rows>
      {notes.map(note => (
        <Row key={note.id} title={note.text} detail={writeDay(note.date)}>
          <Form
            action={removePath(productId)}
            hidden={{ noteId: note.id }}
            behind="Remove"
            subject={note.text}
            submit="Remove this entry"
            look="danger"
          />
        </Row>
      ))}
    </Rows>
  </Section>
);

export const timelineRoutes = [
  form({
    path: addPath(':id'),
    access: 'member',
    fields: { text, date: typedDay },
    submit: async (visit, note) => {
      await addTimelineNote(visit.context, listingOf(visit), note);
      return { to: '#timeline', notice: 'Added to your timeline.' };
    },
  }),
  form({
    path: removePath(':id'),
    access: 'member',
    fields: { noteId: id },
    submit: async (visit, { noteId }) => {
      await removeTimelineNote(visit.context, listingOf(visit), noteId);
      return { to: '#timeline', notice: 'Entry removed.' };
    },
  }),
];
