import { palettes, radius, size } from '@knotyard/contract/tokens';
import { renderToStaticMarkup } from 'react-dom/server';

const { ink, onInk, muted, outline } = palettes.light;

const STYLES = `
  body { font: 16px/24px system-ui; color: ${ink}; max-width: 360px; margin: auto; padding: 48px 20px }
  p { color: ${muted} }
  form, label { display: grid; gap: 12px; font-weight: 600 }
  input, button { font: inherit; min-width: 0; height: ${size.button}px; padding: 0 16px; border: 1px solid ${outline}; border-radius: ${radius.control}px }
  input { font-weight: 400 }
  button { cursor: pointer; color: ${onInk}; background: ${ink} }
  button[name=cancel] { color: ${ink}; background: none }`;

export const renderLoginPage = (providerName: string): string =>
  '<!doctype html>' +
  renderToStaticMarkup(
    <html lang="en">
      <head>
        <title>{`Log in to ${providerName}`}</title>
        <meta name="viewport" content="width=device-width" />
        <style>{STYLES}</style>
      </head>
      <body>
        <h1>{providerName}</h1>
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
      </body>
    </html>,
  );
