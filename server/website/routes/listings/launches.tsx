import type { Launch } from '@knotyard/contract/api/products';
import { dayOf, shiftDay } from '@knotyard/contract/calendar';
import { id } from '@knotyard/contract/fields';
import type React from 'react';
import {
  cancelLaunch,
  DAYS_BETWEEN_LAUNCHES,
  scheduleLaunch,
} from '../../../services/launches/schedule';
import { counted } from '../../../services/stacks/reportWords';
import { Card } from '../../components/Card';
import { DateTile } from '../../components/DateTile';
import { Form } from '../../components/Form';
import { Row, Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { Tag } from '../../components/Tag';
import { TextField } from '../../components/TextField';
import { writeDay } from '../../format';
import { typedDay } from '../../kit/fields';
import { form } from '../../kit/route';
import { paths } from '../../paths';
import { listingOf, listingPage } from './listingPage';

const cancelPath = (productId: string): string =>
  `${paths.launches(productId)}/cancel`;

/** The first day after `today` that is far enough from every other launch. */
const suggestLaunchDate = (launches: Launch[], today: string): string => {
  let suggestion = shiftDay(today, 1);
  for (const date of launches.map(launch => launch.launchDate).sort()) {
    const nextAllowed = shiftDay(date, DAYS_BETWEEN_LAUNCHES);
    const lastAllowed = shiftDay(date, -DAYS_BETWEEN_LAUNCHES);
    if (suggestion > lastAllowed && suggestion < nextAllowed) {
      suggestion = nextAllowed;
    }
  }
  return suggestion;
};

interface LaunchRowProps {
  launch: Launch;
}

const LaunchRow: React.FC<LaunchRowProps> = ({ launch }) => {
  const isScheduled = launch.status === 'scheduled';
  const day = writeDay(launch.launchDate);
  return (
    <Row
      picture={<DateTile day={launch.launchDate} />}
      title={day}
      tag={launch.status === 'live' && <Tag tone="good">Live</Tag>}
      detail={
        isScheduled
          ? 'Scheduled'
          : `#${launch.rank} · ${counted(launch.upvotes, 'upvote')}`
      }>
      {isScheduled && (
        <Form
          action={cancelPath(launch.productId)}
          hidden={{ launchId: launch.id }}
          behind="Cancel"
          subject={day}
          submit="Cancel this launch"
          look="danger"
        />
      )}
    </Row>
  );
};

export const launchRoutes = [
  listingPage(paths.launches, async ({ context }, listing) => {
    const today = dayOf(context.clock());
    return (
      <>
        <Section
          title="Schedule a launch"
          hint={`Only you can see it until its day comes. A product’s launches are at least ${DAYS_BETWEEN_LAUNCHES} days apart.`}>
          <Card>
            <Form
              action={paths.launches(listing.id)}
              submit="Schedule launch"
              values={{
                launchDate: suggestLaunchDate(listing.launches, today),
              }}>
              <TextField
                name="launchDate"
                label="Launch day"
                hint="It goes live at 00:00 UTC, or at once if that day is today."
                type="date"
                min={today}
              />
            </Form>
          </Card>
        </Section>
        <Rows>
          {listing.launches.map(launch => (
            <LaunchRow key={launch.id} launch={launch} />
          ))}
        </Rows>
      </>
    );
  }),
  form({
    path: paths.launches(':id'),
    access: 'member',
    fields: { launchDate: typedDay },
    submit: async (visit, plan) => {
      const { announced, launchDate } = await scheduleLaunch(
        visit.context,
        listingOf(visit),
        plan,
      );
      return {
        notice: announced
          ? 'You’re live on today’s board.'
          : `Launch scheduled for ${writeDay(launchDate)}.`,
      };
    },
  }),
  form({
    path: cancelPath(':id'),
    access: 'member',
    fields: { launchId: id },
    submit: async (visit, { launchId }) => {
      await cancelLaunch(visit.context, listingOf(visit), launchId);
      return { notice: 'Launch cancelled.' };
    },
  }),
];
