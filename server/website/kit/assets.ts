import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { mark } from '@knotyard/contract/mark';
import { brand } from '@knotyard/contract/tokens';
import express, { Router } from 'express';
import { base } from '../styles/base';
import { content } from '../styles/content';
import { forms } from '../styles/forms';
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
  [...fontFaces, base, layout, parts, forms, content].join('\n'),
);

export const favicon = asset(
  'svg',
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${mark.viewBox}">
    <rect width="100%" height="100%" rx="24%" fill="${brand.vote}"/>
    <path d="${mark.path}" fill="${brand.ink}"/>
  </svg>`,
);

export const createAssetRouter = (): Router => {
  const router = Router();
  for (const { path, type, body } of [stylesheet, favicon]) {
    router.get(path, (_, response) => {
      response.set('Cache-Control', 'public, max-age=31536000, immutable');
      response.type(type).send(body);
    });
  }
  return router.use(
    '/assets/files',
    express.static(join(FONT_FOLDER, 'files'), { maxAge: '30d' }),
  );
};
