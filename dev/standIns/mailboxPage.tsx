import { palettes } from '@knotyard/contract/tokens';
import type { Mail } from '@knotyard/server/services/mail/mailer';
import { renderToStaticMarkup } from 'react-dom/server';

const { ink, muted, hairline, link } = palettes.light;

const STYLES = `
  body { font: 16px/24px system-ui; color: ${ink}; max-width: 640px; margin: auto; padding: 20px }
  details { border-top: 1px solid ${hairline}; padding: 12px 0 }
  summary { cursor: pointer; font-weight: 600 }
  small { color: ${muted}; display: block; font-weight: 400 }
  iframe { border: 0; width: 100%; height: 480px }
  a { color: ${link} }`;

export const renderMailboxPage = (received: Mail[]): string =>
  '<!doctype html>' +
  renderToStaticMarkup(
    <html lang="en">
      <head>
        <title>Knotyard’s local mailbox</title>
        <meta name="viewport" content="width=device-width" />
        <style>{STYLES}</style>
      </head>
      <body>
        <h1>Local mailbox</h1>
        <p>
          All mail from the dev server arrives here, newest first.{' '}
          <a href="/">Check for new mail</a>
        </p>
        {received.toReversed().map(({ to, subject, html }, index) => (
          <details key={index} open={index === 0}>
            <summary>
              {subject} <small>To {to}</small>
            </summary>
            <iframe
              title={subject}
              sandbox="allow-popups allow-popups-to-escape-sandbox"
              srcDoc={`<base target="_blank">${html}`}
            />
          </details>
        ))}
      </body>
    </html>,
  );
