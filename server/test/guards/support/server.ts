import { startIdentityProviders } from '@knotyard/dev/standIns/identityProviders';
import { OPERATOR_EMAIL } from '../../support/fixture';
import { serverForEachTest } from '../../support/server';

/** A test server with the operator and providers that some routes require. */
export const setUpServer = () => {
  let providers;
  beforeAll(async () => {
    // These tests never follow a provider's redirect, so any URL will do.
    providers = await startIdentityProviders('http://127.0.0.1');
    await Promise.all(providers.map(({ load }) => load()));
  });
  afterAll(() => Promise.all(providers.map(({ close }) => close())));

  return serverForEachTest(() => ({
    OPERATOR_EMAILS: OPERATOR_EMAIL,
    IDENTITY_PROVIDERS: JSON.stringify(
      providers.map(({ settings }) => settings),
    ),
  }));
};
