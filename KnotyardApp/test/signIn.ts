import { fireEvent, screen } from '@testing-library/react-native';
import { settle } from './renderApp';
import { tap } from './tap';

// Not `user.paste`, which would blur a code field that has already gone.
export const fillIn = async (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
};

export const askForCode = async email => {
  await fillIn('Email address', email);
  await tap('Email me a code');
};

/** Goes through the open sign-in sheet, as `ada` or `ben`. */
export const completeSignIn = async ({ email }) => {
  await askForCode(email);
  await fillIn('Code', '123456');
};
