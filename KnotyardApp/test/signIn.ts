import { fireEvent, screen } from '@testing-library/react-native';
import { settle } from './renderApp';

export const press = async (user, name) => {
  await user.press(screen.getByRole('button', { name }));
  await settle();
};

// Not `user.paste`, which would blur a code field that has already gone.
export const fillIn = async (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
};

export const askForCode = async (user, email) => {
  await fillIn('Email address', email);
  await press(user, 'Email me a code');
};

/** Goes through the open sign-in sheet, as `ada` or `ben`. */
export const completeSignIn = async (user, { email }) => {
  await askForCode(user, email);
  await fillIn('Code', '123456');
};
