import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { appLink } from '@knotyard/contract/website';

type UrlListener = (event: { url: string }) => void;

const listeners = new Set<UrlListener>();

jest.mocked(Linking.addEventListener).mockImplementation((_, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

/** Delivers a deep link to the running app, as the operating system does. */
export const emitDeepLink = async (path: string) => {
  await act(async () => {
    listeners.forEach(listener => listener({ url: appLink(path) }));
  });
};
