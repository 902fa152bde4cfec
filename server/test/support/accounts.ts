import { startIdentityProviders } from '@knotyard/dev/standIns/identityProviders';
import request from 'supertest';
import { findCaller } from '../../services/accounts/sessions';

export const BROWSER = {
  kind: 'website',
  address: '127.0.0.1',
  userAgent:
    'Mozilla/5.0 (X11; Linux x86_64; rv:128.0) Gecko/20100101 Firefox/128.0',
};

/** The code in the newest mail, to `email` if one is given. */
export const mailedCode = (server, email?) =>
  server.mail.sent
    .filter(({ to }) => !email || to === email)
    .flatMap(({ subject }) => subject.match(/^\d{6}\b/) ?? [])
    .at(-1);

export const askForCode = async (server, email) => ({
  ...(await server.visitor.requestCode({ email })),
  email,
  code: mailedCode(server),
});

export const withWrongCode = proof => ({
  ...proof,
  code: proof.code === '000000' ? '000001' : '000000',
});

/** Logs in at a provider as a browser does, and gives where it ends up. */
export const visitProvider = async (url, form) => {
  const { origin } = new URL(url);
  const browser = request.agent(origin);
  const onward = ({ headers }) => headers.location.replace(origin, '');

  const asked = await browser.get(url.replace(origin, ''));
  const loggedIn = await browser.post(onward(asked)).type('form').send(form);
  const { headers, text } = await browser.get(onward(loggedIn));

  const fields = [...text.matchAll(/name="(\w+)" value="(.*?)"/g)];
  const callback = headers.location
    ? request(headers.location).get('')
    : request(text.match(/action="(.*?)"/)[1])
        .post('')
        .type('form')
        .send(Object.fromEntries(fields.map(field => field.slice(1))));
  return {
    method: callback.method,
    link: (await callback.expect(303)).headers.location,
  };
};

export const finishTrip = async ({ attempt, url }, provider, form) => {
  const { link } = await visitProvider(url, form);
  return { attempt, provider, token: link.split('?')[1] };
};

export const askProvider = async (server, provider, username) =>
  finishTrip(await server.visitor.startProviderSignIn({ provider }), provider, {
    username,
  });

export const signInWith = async (server, proof) => {
  const signedIn = await server.visitor.signIn(await proof);
  return {
    ...signedIn,
    caller: await findCaller(server.context, signedIn.token),
  };
};

/** Both local issuers. Pass its `environment` to `serverForEachTest`. */
export const providersForEachTest = () => {
  const running = {};
  afterEach(() =>
    Promise.all(Object.values(running).map(({ close }) => close())),
  );
  return {
    running,
    environment: async url => {
      const started = await startIdentityProviders(url);
      for (const provider of started) {
        running[provider.settings.id] = provider;
        await provider.load();
      }
      return {
        IDENTITY_PROVIDERS: JSON.stringify(
          started.map(({ settings }) => settings),
        ),
      };
    },
  };
};
