import {
  type Palette,
  palettes,
  radius,
  size,
} from '@knotyard/contract/tokens';
import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

const getColor = (name: keyof Palette): string =>
  `light-dark(${palettes.light[name]}, ${palettes.dark[name]})`;

const STYLES = `
  html { color-scheme: light dark; background: ${getColor('page')}; color: ${getColor('ink')} }
  body { font: 16px/24px system-ui; max-width: 520px; margin: auto; padding: 20px; overflow-wrap: anywhere }
  p, small { color: ${getColor('muted')} }
  a { color: ${getColor('link')} }
  [role=alert] { color: ${getColor('falling')} }
  form, label { display: grid; gap: 12px }
  fieldset { border: 0; margin: 8px 0; padding: 0 }
  legend { padding: 0 0 8px }
  fieldset label { display: flex; align-items: baseline }
  fieldset label, details { padding: 12px 0; border-top: 1px solid ${getColor('hairline')} }
  input:not([type]), button { font: inherit; box-sizing: border-box; min-width: 0; height: ${size.button}px; padding: 0 16px; border: 1px solid ${getColor('outline')}; border-radius: ${radius.control}px }
  button { color: ${getColor('onInk')}; background: ${getColor('ink')} }
  button[name=cancel] { color: inherit; background: none }
  button, summary { cursor: pointer }
  button, summary, legend { font-weight: 600 }
  small { display: block; font-weight: 400 }
  iframe { border: 0; border-radius: ${radius.card}px; width: 100%; height: 480px; margin-top: 12px }`;

/** A stand-in's page. It is unbranded, because it represents another service. */
export const renderPage = (title: string, content: ReactNode): string =>
  '<!doctype html>' +
  renderToStaticMarkup(
    <html lang="en">
      <head>
        <title>{title}</title>
        <meta name="viewport" content="width=device-width" />
        <style>{STYLES}</style>
      </head>
      <body>
        <h1>{title}</h1>
        {content}
      </body>
    </html>,
  );
