/** Cards, rows, tags and the like. */
export const parts = `
.section { display: flex; flex-direction: column; gap: var(--sm); scroll-margin-top: var(--md); }
.section:target > .spread + .card { outline: 2px solid var(--focus); }
.card {
  padding: var(--md); background: var(--card);
  border-radius: var(--radius-card); box-shadow: var(--brand-cardShadow);
}

.rows { padding-block: var(--xxs); list-style: none; }
.bare-rows { margin-block: calc(-1 * var(--sm)); padding: 0; }
.row {
  position: relative; display: flex; flex-wrap: wrap; align-items: center;
  gap: var(--xs) var(--sm); padding-block: var(--sm);
}
.row + .row { border-top: 1px solid var(--hairline); }
:is(.row, .byline) > .icon { color: var(--muted); font-size: 0.8em; }
.row > :is(form, details, a) { position: relative; }
.row-text { flex: 1 1 5rem; text-align: left; }
.row-text .tag { margin-block: 2px; }
.row-title { display: flex; flex-wrap: wrap; align-items: center; gap: 0 var(--xs); font: var(--font-rowTitle); }
.row-title a { color: inherit; text-decoration: none; }
.row-title a::after { content: ''; position: absolute; inset: 0; }
.row-title a:is(:hover, :active) { color: var(--link); }

.picture, .disc {
  --side: 44px; display: grid; flex: none; place-items: center;
  width: var(--side); height: var(--side); border-radius: 27%;
  color: var(--brand-ink); font-size: calc(var(--side) * 0.42); font-weight: 700; line-height: 1;
}
.picture.round, .disc { border-radius: 50%; }
.disc { background: var(--accent); }

.tag {
  display: inline-flex; flex: none; align-items: center; gap: var(--xxs);
  max-width: 100%; padding: 2px var(--xs);
  border-radius: var(--radius-chip); font: var(--font-tag);
}
.callout {
  display: flex; gap: var(--sm); padding: var(--sm) var(--md);
  border-radius: var(--radius-button); font: var(--font-body);
}
.callout .icon { height: 1.25rem; }
.plain { background: var(--well); color: var(--muted); }
.note { background: var(--noticeTint); color: var(--ink); }
.good { background: var(--risingTint); color: var(--rising); }
.bad { background: var(--fallingTint); color: var(--falling); }
.kind { background: var(--linkTint); color: var(--link); }

.empty {
  display: flex; flex-direction: column; align-items: center; gap: var(--xs);
  padding-top: var(--lg); text-align: center;
}
.empty > strong { font: var(--font-heading); text-wrap: balance; }
.empty > p { max-width: 26rem; }
.empty > p:last-child { margin-bottom: var(--xs); }
.empty > :is(.button, form) { width: 100%; max-width: 24rem; margin-top: var(--xs); }

.tabs { display: flex; flex-wrap: wrap; padding: 2px; background: var(--well); border-radius: 10px; }
.tabs a {
  display: grid; flex: 1 0 auto; place-items: center;
  min-width: var(--size-target); min-height: var(--size-target);
  padding: 0.25rem; border-radius: var(--radius-control); outline-offset: -2px;
  color: var(--muted); font: var(--font-label); text-decoration: none;
}
.tabs a:is(:hover, :active) { color: var(--ink); }
.tabs a[aria-current] { background: var(--card); color: var(--ink); }

@media (min-width: 48rem) {
  .card { padding: var(--lg); }
  .rows { padding-block: var(--xs); }
}
`;
