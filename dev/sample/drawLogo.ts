import { fas, type IconName } from '@fortawesome/free-solid-svg-icons';
import { found } from '@knotyard/server/services/refusal';
import sharp from 'sharp';

const SIDE = 256;
const WHITE = '#fff';

const hsl = (hue: number, saturation: number, lightness: number): string =>
  `hsl(${hue % 360}, ${saturation}%, ${lightness}%)`;

const square = (fill: string): string =>
  `<rect width="${SIDE}" height="${SIDE}" fill="${fill}"/>`;

const BLEND = 'url(#blend)';
const blend = (from: string, to: string): string => `
  <linearGradient id="blend" x2="1" y2="1">
    <stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/>
  </linearGradient>`;

interface Artwork {
  ground: string;
  ink: string;
  glyphSide: number;
}

const STYLES = {
  gradient: hue => ({
    ground: blend(hsl(hue, 85, 56), hsl(hue + 28, 78, 38)) + square(BLEND),
    ink: WHITE,
    glyphSide: 140,
  }),
  night: hue => ({
    ground:
      blend(hsl(hue, 95, 76), hsl(hue + 35, 90, 58)) + square(hsl(hue, 30, 12)),
    ink: BLEND,
    glyphSide: 144,
  }),
  paper: hue => ({
    ground: square(hsl(hue, 70, 92)),
    ink: hsl(hue, 70, 38),
    glyphSide: 148,
  }),
  bright: hue => ({
    ground: square(hsl(hue, 92, 68)),
    ink: hsl(hue, 55, 14),
    glyphSide: 140,
  }),
  badge: hue => ({
    ground: `${square(hsl(hue, 68, 46))}<circle cx="50%" cy="50%" r="37%" fill="${WHITE}"/>`,
    ink: hsl(hue, 68, 40),
    glyphSide: 108,
  }),
  fold: hue => ({
    ground: `${square(hsl(hue, 66, 50))}<path d="M${SIDE} 0V${SIDE}H0z" fill="${hsl(hue, 68, 41)}"/>`,
    ink: WHITE,
    glyphSide: 136,
  }),
} satisfies Record<string, (hue: number) => Artwork>;

export type LogoStyle = keyof typeof STYLES;

/** A square PNG: a Font Awesome glyph on a ground drawn from one hue. */
export const drawLogo = (
  glyph: IconName,
  style: LogoStyle,
  hue: number,
): Promise<Buffer> => {
  const definition = Object.values(fas).find(
    ({ iconName }) => iconName === glyph,
  );
  const [width, height, , , path] = found(definition, `${glyph} glyph`).icon;
  const { ground, ink, glyphSide } = STYLES[style](hue);
  const inset = (SIDE - glyphSide) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">
      ${ground}
      <svg x="${inset}" y="${inset}" width="${glyphSide}" height="${glyphSide}"
        viewBox="0 0 ${width} ${height}" overflow="visible">
        <path d="${path}" fill="${ink}"/>
      </svg>
    </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
};
