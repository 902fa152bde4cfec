import { renderPage } from './renderPage';

export const renderLoginPage = (providerName: string): string =>
  renderPage(
    providerName,
    <>
      <p>
        A local identity provider, for development. Any username will do, and
        the same one is the same person each time.
      </p>
      <form method="post">
        <label>
          Username
          <input name="username" required autoFocus autoCapitalize="none" />
        </label>
        <button>Continue to Knotyard</button>
        <button name="cancel" value="yes" formNoValidate>
          Cancel
        </button>
      </form>
    </>,
  );
