import Color from 'color';
import { brand, palettes } from '@knotyard/contract/tokens';

// axe cannot compute contrast over a gradient, so each stop is checked here.
const MIN_CONTRAST_RATIO = 4.5;

const getContrastRatio = (foreground, background) =>
  Color(foreground).contrast(Color(background));

it.each([...brand.headerGradient, ...brand.accentGradient])(
  'ink meets WCAG AA on the gradient stop %s',
  stop => {
    expect(getContrastRatio(brand.ink, stop)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  },
);

describe.each(Object.entries(palettes))('in the %s theme', (_, palette) => {
  it.each(['linkTint', 'washEnd'])(
    'muted text meets WCAG AA on the conversation gradient stop %s',
    stop => {
      expect(
        getContrastRatio(palette.muted, palette[stop]),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});
