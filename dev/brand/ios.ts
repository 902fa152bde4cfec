import { type Palette, palettes } from '@knotyard/contract/tokens';
import { draw, ground, knot, SPLASH_TILE, tile } from './artwork';
import { save } from './save';

const CATALOG = 'ios/Knotyard/Images.xcassets';

const ICONS = [
  ...[20, 29, 40, 60].flatMap(points =>
    [2, 3].map(scale => ({ idiom: 'iphone', points, scale })),
  ),
  { idiom: 'ios-marketing', points: 1024, scale: 1 },
];

const saveContents = (set: string, contents: object): Promise<void> => {
  const info = { author: 'xcode', version: 1 };
  const json = JSON.stringify({ ...contents, info }, null, 2);
  return save(`${CATALOG}/${set}/Contents.json`, `${json}\n`);
};

const saveIcons = async (): Promise<void> => {
  const set = 'AppIcon.appiconset';
  const images = ICONS.map(async ({ idiom, points, scale }) => {
    const filename = `icon-${points}@${scale}x.png`;
    // The App Store refuses an icon that has an alpha channel.
    const picture = draw(ground + knot, points * scale).removeAlpha();
    await save(`${CATALOG}/${set}/${filename}`, picture);
    return { filename, idiom, scale: `${scale}x`, size: `${points}x${points}` };
  });
  await saveContents(set, { images: await Promise.all(images) });
};

const saveSplash = async (): Promise<void> => {
  const set = 'Splash.imageset';
  const images = [2, 3].map(async scale => {
    const filename = `splash@${scale}x.png`;
    await save(
      `${CATALOG}/${set}/${filename}`,
      draw(tile, SPLASH_TILE * scale),
    );
    return { filename, idiom: 'universal', scale: `${scale}x` };
  });
  await saveContents(set, { images: await Promise.all(images) });
};

const swatch = (hex: string): object => {
  const [red, green, blue] = [1, 3, 5].map(at => `0x${hex.slice(at, at + 2)}`);
  const components = { alpha: '1.000', red, green, blue };
  return { idiom: 'universal', color: { 'color-space': 'srgb', components } };
};

const saveColor = (name: string, token: keyof Palette): Promise<void> =>
  saveContents(`${name}.colorset`, {
    colors: [
      swatch(palettes.light[token]),
      {
        ...swatch(palettes.dark[token]),
        appearances: [{ appearance: 'luminosity', value: 'dark' }],
      },
    ],
  });

export const drawIos = async (): Promise<void> => {
  await saveIcons();
  await saveSplash();
  await saveColor('Page', 'page');
  await saveColor('AccentColor', 'link');
};
