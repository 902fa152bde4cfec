import Bowser from 'bowser';

/** Where a request to sign in comes from. */
export interface Client {
  kind: 'app' | 'website';
  /** Its network address, which is only counted against the rate limits. */
  address: string;
  userAgent: string;
}

const MAX_USER_AGENT = 300;

// The app names no system, but each system's HTTP library names itself.
const APP_SYSTEMS = { iOS: /CFNetwork/, Android: /okhttp/ };

/** Such as "Firefox on Linux" or "Knotyard app on Android". */
export const nameDevice = ({ kind, userAgent }: Client): string => {
  const seen = userAgent
    ? Bowser.parse(userAgent.slice(0, MAX_USER_AGENT))
    : undefined;
  const program =
    kind === 'app' ? 'Knotyard app' : seen?.browser.name || 'A browser';
  const [system = seen?.os.name] =
    Object.entries(APP_SYSTEMS).find(([, mark]) => mark.test(userAgent)) ?? [];
  return system ? `${program} on ${system}` : program;
};
