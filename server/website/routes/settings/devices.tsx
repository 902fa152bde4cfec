import type React from 'react';
import {
  type SignedInDevice,
  signOutDevice,
  signOutEverywhere,
} from '../../../services/accounts/devices';
import { Callout } from '../../components/Callout';
import { Form } from '../../components/Form';
import { Row, Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { Tag } from '../../components/Tag';
import { writeAgo, writeDay } from '../../format';
import { form } from '../../kit/route';
import { paths } from '../../paths';

const END_ALL = '/settings/devices/end';
const endPath = (id: string): string => `/settings/devices/${id}/end`;

interface DevicesSectionProps {
  devices: SignedInDevice[];
  now: Date;
}

export const DevicesSection: React.FC<DevicesSectionProps> = ({
  devices,
  now,
}) => (
  <Section
    title="Signed-in devices"
    hint="Signing out an app also signs out the browser that it opened.">
    <Rows>
      {devices.map(device => (
        <Row
          key={device.sessionId}
          title={device.name}
          tag={device.isCurrent && <Tag tone="good">This one</Tag>}
          detail={
            <>
              <p>
                {device.isFromApp ? 'Opened from the app' : 'Signed in'}{' '}
                {writeDay(device.signedInAt.toISOString())}
              </p>
              {!device.isCurrent && (
                <p>Last used {writeAgo(device.lastUsedAt, now)}</p>
              )}
            </>
          }>
          {!device.isCurrent && (
            <Form
              action={endPath(device.sessionId)}
              submit="Sign out"
              subject={device.name}
              look="chip"
            />
          )}
        </Row>
      ))}
    </Rows>
    <Form
      action={END_ALL}
      behind="Sign out everywhere"
      submit="Sign out of all devices"
      look="danger">
      <Callout>That includes this browser and the app on your phone.</Callout>
    </Form>
  </Section>
);

export const deviceRoutes = [
  form({
    path: endPath(':id'),
    access: 'member',
    fields: {},
    submit: async ({ context, caller, id }) => {
      await signOutDevice(context, caller, id);
      return { notice: 'That device is signed out.' };
    },
  }),
  form({
    path: END_ALL,
    access: 'member',
    fields: {},
    submit: async ({ context, user }) => {
      await signOutEverywhere(context, user.id);
      return {
        to: paths.signIn,
        notice: 'You’re signed out everywhere.',
        cookies: { session: null },
      };
    },
  }),
];
