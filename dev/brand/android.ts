import { type Palette, palettes } from '@knotyard/contract/tokens';
import { draw, ground, knot, shrink, SPLASH_TILE, tile } from './artwork';
import { save } from './save';

const RESOURCES = 'android/app/src/main/res';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// Launchers show only the middle 72 dp of an adaptive icon's layers.
const layer = (art: string): string => shrink(art, 72 / 108);

// The knot sits low to balance a square, and most launchers cut a circle.
const raisedKnot = `<g transform="translate(0 -2)">${shrink(knot, 0.94)}</g>`;

const PICTURES = [
  { name: 'ic_launcher', dp: 48, art: shrink(tile, 44 / 48) },
  { name: 'ic_launcher_background', dp: 108, art: layer(ground) },
  { name: 'ic_launcher_foreground', dp: 108, art: layer(raisedKnot) },
  { name: 'splash', dp: 288, art: shrink(tile, SPLASH_TILE / 288) },
];

const colors = ({
  page,
  link,
}: Palette): string => `<!-- Written by dev/brand. -->
<resources>
    <color name="page">${page}</color>
    <color name="accent">${link}</color>
</resources>
`;

export const drawAndroid = async (): Promise<void> => {
  for (const [density, scale] of Object.entries(DENSITIES)) {
    for (const { name, dp, art } of PICTURES) {
      await save(
        `${RESOURCES}/mipmap-${density}/${name}.png`,
        draw(art, dp * scale),
      );
    }
  }
  await save(`${RESOURCES}/values/colors.xml`, colors(palettes.light));
  await save(`${RESOURCES}/values-night/colors.xml`, colors(palettes.dark));
};
