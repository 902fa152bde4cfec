import { fas, type IconName } from '@fortawesome/free-solid-svg-icons';
import { found } from '@knotyard/server/services/refusal';
import sharp from 'sharp';

const SIDE = 256;
const WHITE = '#fff';

const formatHsl = (
  hue: number,
  saturation: number,
  lightness: number,
): string => `hsl(${hue % 360}, ${saturation}%, ${lightness}%)`;

const drawSquare = (fill: string): string =>
  `<rect width="${SIDE}" height="${SIDE}" fill="${fill}"/>`;

const GRADIENT_FILL = 'url(#blend)';
const defineGradient = (from: string, to: string): string => `
  <linearGradient id="blend" x2="1" y2="1">
    <stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/>
  </linearGradient>`;

interface Artwork {
  background: string;
  foreground: string;
  glyphSide: number;
}

const STYLES = {
  gradient: hue => ({
    background:
      defineGradient(formatHsl(hue, 85, 56), formatHsl(hue + 28, 78, 38)) +
      drawSquare(GRADIENT_FILL),
    foreground: WHITE,
    glyphSide: 140,
  }),
  night: hue => ({
    background:
      defineGradient(formatHsl(hue, 95, 76), formatHsl(hue + 35, 90, 58)) +
      drawSquare(formatHsl(hue, 30, 12)),
    foreground: GRADIENT_FILL,
    glyphSide: 144,
  }),
  paper: hue => ({
    background: drawSquare(formatHsl(hue, 70, 92)),
    foreground: formatHsl(hue, 70, 38),
    glyphSide: 148,
  }),
  bright: hue => ({
    background: drawSquare(formatHsl(hue, 92, 68)),
    foreground: formatHsl(hue, 55, 14),
    glyphSide: 140,
  }),
  badge: hue => ({
    background: `${drawSquare(formatHsl(hue, 68, 46))}<circle cx="50%" cy="50%" r="37%" fill="${WHITE}"/>`,
    foreground: formatHsl(hue, 68, 40),
    glyphSide: 108,
  }),
  fold: hue => ({
    background: `${drawSquare(formatHsl(hue, 66, 50))}<path d="M${SIDE} 0V${SIDE}H0z" fill="${formatHsl(hue, 68, 41)}"/>`,
    foreground: WHITE,
    glyphSide: 136,
  }),
} satisfies Record<string, (hue: number) => Artwork>;

export type LogoStyle = keyof typeof STYLES;

/** A square PNG: a Font Awesome glyph on a background drawn from one hue. */
export const drawLogo = (
  glyph: IconName,
  style: LogoStyle,
  hue: number,
): Promise<Buffer> => {
  const definition = Object.values(fas).find(
    ({ iconName }) => iconName === glyph,
  );
  const [width, height, , , path] = found(definition, `${glyph} glyph`).icon;
  const { background, foreground, glyphSide } = STYLES[style](hue);
  const inset = (SIDE - glyphSide) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">
      ${background}
      <svg x="${inset}" y="${inset}" width="${glyphSide}" height="${glyphSide}"
        viewBox="0 0 ${width} ${height}" overflow="visible">
        <path d="${path}" fill="${foreground}"/>
      </svg>
    </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
};
