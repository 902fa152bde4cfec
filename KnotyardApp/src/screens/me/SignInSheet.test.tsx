import { screen } from '@testing-library/react-native';
import { ada, aUser, page, tokenOf } from '../../../test/fixtures/basics';
import { renderApp, settle } from '../../../test/renderApp';
import { askForCode, completeSignIn, fillIn } from '../../../test/signIn';
import { tap } from '../../../test/tap';

const REASON = 'Sign in to upvote Postloom';
const CODE_STEP = 'Check your email';
const RETURN = 'app.knotyard://signin/return';
const NOT_SENT = 'We couldn’t send the code.';
const ONE_VOTE = [{ targetType: 'launch', targetId: '101' }];

const openByVoting = async (answers?) => {
  const app = await renderApp({ answers });
  await tap(/^Upvote Postloom/);
  return app;
};

const openAtCode = async () => {
  const app = await openByVoting();
  await askForCode(ada.email);
  return app;
};

describe('by mailed code', () => {
  it('gives its reason, takes a pasted code, and casts the waiting vote', async () => {
    const { api } = await openByVoting();
    expect(screen.getByRole('heading', { name: REASON })).toBeOnTheScreen();

    await askForCode(' Ada@Example.com ');
    await fillIn('Code', '123 456');

    expect(api.inputsTo('signIn')).toEqual([
      { attempt: 'code-attempt', email: ada.email, code: '123456' },
    ]);
    expect(api.inputsTo('castVote')).toEqual(ONE_VOTE);
    expect(screen.queryByText(CODE_STEP)).toBeNull();
  });

  it('keeps a mistyped address, and says what is wrong with it', async () => {
    const { api } = await openByVoting();

    await askForCode('ada@');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Enter an email address/,
    );
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('ada@');
    expect(api.inputsTo('requestCode')).toEqual([]);
  });

  it('is still at the code after the app was ended, until the code is used', async () => {
    const { api, restart } = await openAtCode();

    await restart();
    await fillIn('Code', '123 456');
    await restart();

    expect(api.inputsTo('signIn')).toMatchObject([{ attempt: 'code-attempt' }]);
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });

  it('doesn’t come back for a code that has lapsed', async () => {
    const { restart } = await openAtCode();

    jest.setSystemTime(Date.now() + 10 * 60_000);
    await restart();

    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });

  it('returns to the code after a stray tap outside, but never unasked', async () => {
    const { restart } = await openAtCode();

    await tap('Close');
    await tap(/^Upvote Postloom/);
    expect(screen.getByText(CODE_STEP)).toBeOnTheScreen();

    await tap('Close');
    await restart();
    expect(screen.queryByText(CODE_STEP)).toBeNull();
  });

  it('shows a wrong code, and takes a new one for the new attempt', async () => {
    const { api } = await openAtCode();
    api.fail('signIn', 'wrong_code', {
      field: 'code',
      sentence: 'That code isn’t right.',
    });
    await fillIn('Code', '111111');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'That code isn’t right.',
    );

    api.answer('requestCode', { attempt: 'second' });
    await tap('Send a new code');
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
    await fillIn('Code', '222222');

    expect(api.inputsTo('signIn').at(-1)).toMatchObject({
      attempt: 'second',
      code: '222222',
    });
  });

  it('goes back to change the address', async () => {
    await openAtCode();

    await tap('Change address');

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(
      ada.email,
    );
  });

  it('offers to send again or use a provider when the mail is refused', async () => {
    const { api } = await openByVoting();
    api.fail('requestCode', 'mail_refused', { sentence: NOT_SENT });

    await askForCode(ada.email);
    expect(screen.getByRole('alert')).toHaveTextContent(NOT_SENT);
    expect(
      screen.getByRole('button', { name: 'Continue with Gangway' }),
    ).toBeEnabled();

    api.answer('requestCode', { attempt: 'second' });
    await tap('Send it again');
    expect(screen.getByText(CODE_STEP)).toBeOnTheScreen();
  });

  it('offers a provider when a second code is refused', async () => {
    const { api } = await openAtCode();
    api.fail('requestCode', 'mail_refused', { sentence: NOT_SENT });

    await tap('Send a new code');

    expect(screen.getByRole('alert')).toHaveTextContent(NOT_SENT);
    expect(
      screen.getByRole('button', { name: 'Continue with Gangway' }),
    ).toBeEnabled();
  });
});

describe('by provider', () => {
  it('posts the provider’s answer with its own attempt', async () => {
    const { api, browser } = await openByVoting();
    browser.openAuth.mockResolvedValue(`${RETURN}?code=abc&state=xyz#_=_`);

    await tap('Continue with Gangway');

    expect(browser.openAuth).toHaveBeenCalledWith(
      'https://gangway.example/auth',
      RETURN,
    );
    expect(api.inputsTo('signIn')).toEqual([
      {
        attempt: 'provider-attempt',
        provider: 'gangway',
        token: 'code=abc&state=xyz',
      },
    ]);
    expect(api.inputsTo('castVote')).toEqual(ONE_VOTE);
  });

  it.each([null, `${RETURN}?state=xyz&error=access_denied`])(
    'takes %s as a cancel',
    async link => {
      const { api, browser } = await openByVoting();
      browser.openAuth.mockResolvedValue(link);

      await tap('Continue with Gangway');

      expect(api.inputsTo('signIn')).toEqual([]);
      expect(screen.queryByRole('alert')).toBeNull();
      expect(
        screen.getByRole('button', { name: 'Continue with Gangway' }),
      ).toBeEnabled();
    },
  );

  it('says when the provider is down', async () => {
    const { api } = await openByVoting();
    api.fail('startProviderSignIn', 'provider_unreachable', {
      sentence: 'Gangway isn’t answering.',
    });

    await tap('Continue with Gangway');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Gangway isn’t answering.',
    );
  });

  it('isn’t offered when none is set up', async () => {
    await openByVoting({ listProviders: page([]) });

    expect(screen.queryByText(/^(or|Continue with .*)$/)).toBeNull();
  });
});

describe('a newcomer', () => {
  const newcomer = aUser({ profileChosen: false });
  const answers = {
    signIn: { token: tokenOf(newcomer), user: newcomer },
    updateProfile: aUser,
  };

  it('picks a name and handle before their vote is cast', async () => {
    const { api } = await openByVoting(answers);
    await completeSignIn(newcomer);
    expect(screen.getByLabelText('Handle')).toHaveDisplayValue('');
    expect(api.inputsTo('castVote')).toEqual([]);

    await fillIn('Name', 'Zoë O’Hara');
    await tap('Save and continue');

    expect(api.inputsTo('updateProfile')).toEqual([
      { displayName: 'Zoë O’Hara', handle: 'zoeohara' },
    ]);
    expect(api.inputsTo('castVote')).toEqual(ONE_VOTE);
  });

  it('may leave that for later, and is reminded under Me', async () => {
    const { user, api } = await openByVoting(answers);
    await completeSignIn(newcomer);

    await tap('Not now');
    await user.press(screen.getByRole('tab', { name: 'Me' }));
    await settle();
    await tap(/Choose your name/);

    expect(api.inputsTo('castVote')).toEqual(ONE_VOTE);
    expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  });

  it('keeps a typed name when the sheet is dismissed', async () => {
    await openByVoting(answers);
    await completeSignIn(newcomer);
    await fillIn('Name', 'Zoë');

    await tap('Close');
    await tap('Me', 'tab');
    await tap(/Choose your name/);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Zoë');
  });
});

it('waits for a connection', async () => {
  const { setOnline } = await openByVoting();

  await setOnline(false);

  expect(screen.getByText('Connect to continue.')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Email me a code' }),
  ).toBeDisabled();
});

it('links to the privacy policy', async () => {
  const { user, browser } = await openByVoting();

  await user.press(screen.getByRole('link', { name: 'Privacy Policy' }));

  expect(browser.opened).toEqual(['https://knotyard.example/privacy']);
});
