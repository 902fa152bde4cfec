import { mark } from '@knotyard/contract/mark';
import { brand } from '@knotyard/contract/tokens';
import sharp, { type Sharp } from 'sharp';

const MIDDLE = mark.size / 2;

/** The splash tile's width in points, on both platforms. */
export const SPLASH_TILE = 112;

// Spans the square as a CSS gradient of the same angle would.
const gradient = (): string => {
  const angle = (brand.gradientAngle * Math.PI) / 180;
  const reach = (Math.sin(angle) + Math.cos(angle)) * MIDDLE;
  const x = Math.sin(angle) * reach;
  const y = Math.cos(angle) * reach;
  const stops = brand.accentGradient.map(
    (color, index, all) =>
      `<stop offset="${index / (all.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="accent" gradientUnits="userSpaceOnUse" x1="${MIDDLE - x}" y1="${MIDDLE + y}" x2="${MIDDLE + x}" y2="${MIDDLE - y}">${stops.join('')}</linearGradient>`;
};

export const knot = `<path d="${mark.path}" fill="${brand.ink}"/>`;
export const tile = `<rect width="100%" height="100%" rx="25%" fill="url(#accent)"/>${knot}`;

/** Runs past every edge, so that it still fills the picture when shrunk. */
export const ground =
  '<circle cx="50%" cy="50%" r="150%" fill="url(#accent)"/>';

export const shrink = (art: string, scale: number): string =>
  `<g transform="translate(${MIDDLE} ${MIDDLE}) scale(${scale}) translate(${-MIDDLE} ${-MIDDLE})">${art}</g>`;

export const draw = (art: string, pixels: number): Sharp =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${mark.viewBox}">${gradient()}${art}</svg>`,
    ),
  ).png({ compressionLevel: 9, adaptiveFiltering: true });
