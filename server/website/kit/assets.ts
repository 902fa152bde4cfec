import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { mark } from '@knotyard/contract/mark';
import { brand } from '@knotyard/contract/tokens';
import express, { Router } from 'express';
import sharp from 'sharp';
import { base } from '../styles/base';
import { compact } from '../styles/compact';
import { content } from '../styles/content';
import { forms } from '../styles/forms';
import { landing } from '../styles/landing';
import { layout } from '../styles/layout';
import { parts } from '../styles/parts';

const FONT_FOLDER = dirname(
  createRequire(import.meta.url).resolve(
    '@fontsource/commissioner/package.json',
  ),
);

const fontFaces = [400, 600, 700].map(weight =>
  readFileSync(join(FONT_FOLDER, `${weight}.css`), 'utf8'),
);

interface Asset {
  /** Changes with the body, so a browser may keep it for good. */
  path: string;
  type: string;
  body: string;
}

const asset = (type: string, body: string): Asset => ({
  path: `/assets/${hash('sha256', body).slice(0, 16)}.${type}`,
  type,
  body,
});

export const stylesheet = asset(
  'css',
  [...fontFaces, base, layout, parts, forms, content, landing, compact].join(
    '\n',
  ),
);

const drawIcon = (cornerRadius: string): string => {
  const stops = brand.accentGradient.map(
    (color, index, { length }) =>
      `<stop offset="${index / (length - 1)}" stop-color="${color}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512" viewBox="${mark.viewBox}">
    <linearGradient id="accent" y1="1" y2="0">${stops.join('')}</linearGradient>
    <rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#accent)"/>
    <path d="${mark.path}" fill="${brand.ink}"/>
  </svg>`;
};

export const favicon = asset('svg', drawIcon('24%'));

/** For link previews and iOS bookmarks, neither of which accepts SVG. */
export const PNG_ICON_PATH = '/apple-touch-icon.png';

export const createAssetRouter = (): Router => {
  const router = Router();
  for (const { path, type, body } of [stylesheet, favicon]) {
    router.get(path, (_, response) => {
      response.set('Cache-Control', 'public, max-age=31536000, immutable');
      response.type(type).send(body);
    });
  }
  let pngIcon: Promise<Buffer> | undefined;
  router.get(PNG_ICON_PATH, async (_, response) => {
    pngIcon ??= sharp(Buffer.from(drawIcon('0')))
      .png()
      .toBuffer();
    response
      .set('Cache-Control', 'public, max-age=86400')
      .set('Cross-Origin-Resource-Policy', 'cross-origin')
      .type('png')
      .send(await pngIcon);
  });
  return router.use(
    '/assets/files',
    express.static(join(FONT_FOLDER, 'files'), { maxAge: '30d' }),
  );
};
