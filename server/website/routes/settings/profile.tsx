import type React from 'react';
import { updateProfile } from '../../../services/accounts/profile';
import { Card } from '../../components/Card';
import { Form } from '../../components/Form';
import { Page } from '../../components/Page';
import { Avatar } from '../../components/Picture';
import { PictureField } from '../../components/PictureField';
import { SettingsPage } from '../../components/SettingsPage';
import { TextField } from '../../components/TextField';
import { checkbox, pictureChange, text, upload } from '../../kit/fields';
import { form, page } from '../../kit/route';
import { nextOf } from '../../kit/visit';
import { paths } from '../../paths';

const NAMES = { displayName: text, handle: text };

const NameFields: React.FC = () => (
  <>
    <TextField name="displayName" label="Name" autoComplete="name" />
    <TextField
      name="handle"
      label="Handle"
      hint="Letters, digits, hyphens and underscores. People can find you by it."
      autoCapitalize="none"
      spellCheck={false}
    />
  </>
);

export const profileRoutes = [
  page({
    path: paths.profile,
    access: 'member',
    show: ({ user }) => (
      <SettingsPage title="Profile" lead="How you appear on Knotyard.">
        <Card>
          <Form
            action={paths.profile}
            submit="Save profile"
            values={{ displayName: user.displayName, handle: user.handle }}
            hasUpload>
            <NameFields />
            <PictureField
              name="avatar"
              label="Picture"
              current={user.avatarUrl && <Avatar of={user} />}
            />
          </Form>
        </Card>
        <p>
          <a className="chip" href={paths.founder(user.id)}>
            View public page
          </a>
        </p>
      </SettingsPage>
    ),
  }),
  form({
    path: paths.profile,
    access: 'member',
    fields: { ...NAMES, avatar: upload, dropPicture: checkbox },
    submit: async ({ context, user }, { avatar, dropPicture, ...names }) => {
      await updateProfile(context, user.id, {
        ...names,
        avatar: pictureChange(avatar, dropPicture),
      });
      return { notice: 'Profile saved.' };
    },
  }),
  page({
    path: paths.welcome,
    access: 'member',
    show: visit => (
      <Page title="Welcome aboard" lead="What should people call you?" isNarrow>
        <Card>
          <Form
            action={paths.welcome}
            hidden={{ next: nextOf(visit) }}
            submit="Continue">
            <NameFields />
          </Form>
          <a className="button outlined" href={nextOf(visit)}>
            Not now
          </a>
        </Card>
      </Page>
    ),
  }),
  form({
    path: paths.welcome,
    access: 'member',
    fields: { ...NAMES, next: text },
    submit: async ({ context, user }, { next, ...names }) => {
      await updateProfile(context, user.id, names);
      return { to: next };
    },
  }),
];
