import { faCircleCheck } from '@fortawesome/free-solid-svg-icons';
import { mark } from '@knotyard/contract/mark';
import type React from 'react';
import { describeRefusal } from '../format';
import { useFrame } from '../kit/frame';
import { paths } from '../paths';
import { AccountMenu } from './AccountMenu';
import { Callout } from './Callout';
import { Head, type Preview } from './Head';
import { Icon } from './Icon';

// Beyond these, a title at full size takes more than three lines on a phone.
const LONG_TITLE_LENGTH = { withPicture: 36, alone: 66 };

interface PageProps {
  title: string;
  lead?: React.ReactNode;
  /** A logo or an avatar, beside the title. */
  picture?: React.ReactNode;
  /** Buttons under the title. */
  actions?: React.ReactNode;
  /** Without one, search engines are asked to leave the page out. */
  preview?: Preview;
  /** For a page that is one short form or message. */
  isNarrow?: boolean;
  /** Makes it a landing page, with a second column on a wide screen. */
  landing?: {
    /** Beside the title. A narrow screen omits it. */
    feature: React.ReactNode;
    sidebar: React.ReactNode;
  };
  children: React.ReactNode;
}

export const Page: React.FC<PageProps> = ({
  title,
  lead,
  picture,
  actions,
  preview,
  isNarrow,
  landing,
  children,
}) => {
  const { notice, refused } = useFrame();
  const isTitleLong =
    title.length > LONG_TITLE_LENGTH[picture ? 'withPicture' : 'alone'];
  return (
    <html lang="en">
      <Head title={title} preview={preview} />
      <body className={isNarrow ? 'narrow' : landing && 'landing'}>
        <header className="masthead">
          <div className="bar">
            <a className="brand" href={paths.front}>
              <svg viewBox={mark.viewBox} aria-hidden>
                <path d={mark.path} />
              </svg>
              Knotyard
            </a>
            <AccountMenu />
          </div>
          <div className="column">
            <div className="stack">
              <div className="heading">
                {picture}
                <div>
                  <h1 dir="auto" className={isTitleLong ? 'long' : undefined}>
                    {title}
                  </h1>
                  {lead && <p dir="auto">{lead}</p>}
                </div>
              </div>
              {actions && <div className="cluster">{actions}</div>}
            </div>
            {landing && <div className="feature">{landing.feature}</div>}
          </div>
        </header>
        <main className="column">
          {refused && (
            <div className="refusal" role="alert">
              <Callout tone="bad">{describeRefusal(refused.refusal)}</Callout>
            </div>
          )}
          {notice && (
            <p className="toast" role="status">
              <Icon of={faCircleCheck} />
              {notice}
            </p>
          )}
          {landing ? (
            <>
              <div className="beside-sidebar">{children}</div>
              <div className="sidebar">{landing.sidebar}</div>
            </>
          ) : (
            children
          )}
        </main>
        <footer className="column">
          <a href={paths.terms}>Terms</a>
          <a href={paths.privacy}>Privacy</a>
          <a href={paths.contact}>Contact</a>
        </footer>
      </body>
    </html>
  );
};
