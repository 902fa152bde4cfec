import { screen } from '@testing-library/react-native';
import { settle } from './renderApp';

export const press = async (user, name) => {
  await user.press(screen.getByRole('button', { name }));
  await settle();
};

export const fillIn = async (user, label, text) => {
  await user.paste(screen.getByLabelText(label), text);
  await settle();
};

export const askForCode = async (user, email) => {
  await fillIn(user, 'Email address', email);
  await press(user, 'Email me a code');
};

/** Goes through the open sign-in sheet, as `ada` or `ben`. */
export const completeSignIn = async (user, { email }) => {
  await askForCode(user, email);
  await fillIn(user, 'Code', '123456');
};
