import {
  brand,
  palettes,
  radius,
  space,
  typeScale,
} from '@knotyard/contract/tokens';
import type React from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import type { Mail } from './mailer';

interface MailLink {
  label: string;
  url: string;
}

interface Letter {
  subject: string;
  heading: string;
  body: string;
  /** Shown large, to be read off and typed. */
  code?: string;
  action?: MailLink;
  /** Why this mail came. */
  footnote: string;
  footLink?: MailLink;
}

const MailLayout: React.FC<Letter> = ({
  subject,
  heading,
  body,
  code,
  action,
  footnote,
  footLink,
}) => (
  <html lang="en">
    <head>
      <meta charSet="utf-8" />
      <meta name="viewport" content="width=device-width" />
      <meta name="color-scheme" content="light dark" />
      <title>{subject}</title>
      <style>{DARK_THEME}</style>
    </head>
    <body style={styles.page}>
      <div className="card" style={styles.card}>
        <div style={styles.banner}>Knotyard</div>
        <div style={styles.content}>
          <h1 style={styles.heading}>{heading}</h1>
          <p dir="auto" style={styles.body}>
            {body}
          </p>
          {code && (
            <p className="code" style={styles.code}>
              {code}
            </p>
          )}
          {action && (
            <a href={action.url} className="action" style={styles.action}>
              {action.label}
            </a>
          )}
        </div>
      </div>
      <p className="footnote" style={styles.footnote}>
        {footnote}{' '}
        {footLink && (
          <a href={footLink.url} style={styles.footLink}>
            {footLink.label}
          </a>
        )}
      </p>
    </body>
  </html>
);

const spellOut = (link?: MailLink): string | undefined =>
  link && `${link.label}: ${link.url}`;

/** A letter in Knotyard's layout, with the same words as its text part. */
export const composeMail = (to: string, letter: Letter): Mail => ({
  to,
  subject: letter.subject,
  text: [
    letter.heading,
    letter.body,
    letter.code,
    spellOut(letter.action),
    letter.footnote,
    spellOut(letter.footLink),
  ]
    .filter(Boolean)
    .join('\n\n'),
  html: `<!doctype html>${renderToStaticMarkup(<MailLayout {...letter} />)}`,
});

const colors = palettes.light;
const WIDTH = 480;

const font = (variant: keyof typeof typeScale): React.CSSProperties => ({
  fontFamily: 'Commissioner, system-ui, Helvetica, Arial, sans-serif',
  fontSize: typeScale[variant].size,
  fontWeight: typeScale[variant].weight,
  lineHeight: `${typeScale[variant].line}px`,
});

// `!important` overrides the inline styles below.
const DARK_THEME = `@media (prefers-color-scheme: dark) {
  body { background-color: ${palettes.dark.page} !important; }
  .card { background-color: ${palettes.dark.card} !important; color: ${palettes.dark.ink} !important; }
  .code { background-color: ${palettes.dark.well} !important; }
  .action { background-color: ${palettes.dark.ink} !important; color: ${palettes.dark.onInk} !important; }
  .footnote { color: ${palettes.dark.muted} !important; }
  .footnote a { color: ${palettes.dark.link} !important; }
}`;

// Inline, since many mail programs drop style sheets.
const styles = {
  page: { margin: 0, padding: space.md, backgroundColor: colors.well },
  card: {
    maxWidth: WIDTH,
    margin: '0 auto',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.card,
    color: colors.ink,
  },
  banner: {
    ...font('section'),
    padding: space.gutter,
    color: brand.ink,
    backgroundColor: brand.headerGradient[2],
    backgroundImage: `linear-gradient(${brand.gradientAngle}deg, ${brand.headerGradient.join()})`,
  },
  content: { padding: space.gutter, overflowWrap: 'anywhere' },
  heading: { ...font('section'), margin: 0 },
  body: {
    ...font('reading'),
    margin: `${space.xs}px 0 ${space.gutter}px`,
    whiteSpace: 'pre-line',
  },
  code: {
    ...font('figure'),
    margin: 0,
    padding: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.well,
    letterSpacing: space.xxs,
    textAlign: 'center',
  },
  action: {
    ...font('rowTitle'),
    display: 'block',
    padding: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.ink,
    color: colors.onInk,
    textAlign: 'center',
    textDecoration: 'none',
  },
  footnote: {
    ...font('caption'),
    maxWidth: WIDTH,
    margin: `${space.md}px auto 0`,
    color: colors.muted,
    textAlign: 'center',
  },
  footLink: { color: colors.link },
} satisfies Record<string, React.CSSProperties>;
