import Config from 'react-native-config';

const ORIGIN = /^(https?:\/\/[^/\s]+)\/?$/;

export const readServerUrl = (): string => {
  const origin = Config.SERVER_URL?.trim().match(ORIGIN)?.[1];
  if (!origin) {
    throw new Error(
      'Set SERVER_URL in KnotyardApp/.env to the server’s origin, such as https://knotyard.example.',
    );
  }
  return origin;
};
