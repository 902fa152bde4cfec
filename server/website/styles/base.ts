import {
  brand,
  palettes,
  radius,
  size,
  space,
  typeScale,
} from '@knotyard/contract/tokens';

const rem = (pixels: number): string => `${pixels / 16}rem`;

const variables = <Value>(
  prefix: string,
  tokens: Record<string, Value>,
  write: (value: Value) => string = String,
): string =>
  Object.entries(tokens)
    .map(([name, value]) => `--${prefix}${name}: ${write(value)};`)
    .join(' ');

const px = (pixels: number): string => `${pixels}px`;

const gradient = (stops: readonly string[]): string =>
  `linear-gradient(${brand.gradientAngle}deg, ${stops})`;

const fonts = variables(
  'font-',
  typeScale,
  type =>
    `${type.weight} ${rem(type.size)}/${rem(type.line)} Commissioner, system-ui, sans-serif`,
);

/** The tokens as variables, and bare elements. */
export const base = `
:root {
  color-scheme: light dark;
  ${variables('', palettes.light)}
  ${variables('brand-', brand)}
  ${variables('', space, px)}
  ${variables('radius-', radius, px)}
  ${variables('size-', size, px)}
  ${fonts}
  --header: ${gradient(brand.headerGradient)};
  --accent: ${gradient(brand.accentGradient)};
}
@media (prefers-color-scheme: dark) {
  :root { ${variables('', palettes.dark)} }
}
${brand.pastels.map(tint => `[data-tint="${tint}"] { background: ${tint}; }`).join('\n')}

*, ::before, ::after { box-sizing: border-box; margin: 0; min-width: 0; }
html { -webkit-text-size-adjust: 100%; }
body {
  background: var(--page); color: var(--ink);
  font: var(--font-reading); overflow-wrap: anywhere;
}
h1 { font: var(--font-title); text-wrap: balance; }
p { text-wrap: pretty; }
h2 { font: var(--font-section); }
h3 { font: var(--font-heading); }
strong { font-weight: 600; }
a { color: var(--link); text-underline-offset: 2px; }
button, summary { cursor: pointer; }
summary { list-style: none; }
summary::-webkit-details-marker { display: none; }
:focus-visible { outline: 2px solid var(--focus); outline-offset: 2px; }

.muted { color: var(--muted); font: var(--font-body); }
.caption { color: var(--muted); font: var(--font-caption); }
/* An address that fits on a line of its own is not split. */
.email { display: inline-block; }
.centred { text-align: center; }
.unseen {
  position: absolute; width: 1px; height: 1px;
  overflow: hidden; clip-path: inset(50%); white-space: nowrap;
}
.icon { flex: none; width: 1em; height: 1em; fill: currentColor; overflow: visible; }
.stack { display: flex; flex-direction: column; gap: var(--md); }
.cluster { display: flex; flex-wrap: wrap; align-items: center; gap: var(--xs); }
.spread { display: flex; align-items: center; justify-content: space-between; gap: var(--sm); }
.pair { display: grid; grid-template-columns: repeat(auto-fit, minmax(7rem, 1fr)); gap: var(--sm); }
`;
