import type { Mail } from '@knotyard/server/services/mail/mailer';
import { renderPage } from './renderPage';

export const renderMailboxPage = (received: Mail[]): string =>
  renderPage(
    'Local mailbox',
    <>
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
    </>,
  );
