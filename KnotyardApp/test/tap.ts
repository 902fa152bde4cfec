import { screen, userEvent } from '@testing-library/react-native';
import { settle } from './renderApp';

/** Presses a control, and lets what follows from it happen. */
export const tap = async (name, role = 'button') => {
  await userEvent.press(screen.getByRole(role, { name }));
  await settle();
};
