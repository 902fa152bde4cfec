/** What every page has: the masthead, the column, the toast and the footer. */
export const layout = `
body { --column: 45rem; display: flex; flex-direction: column; min-height: 100vh; }
body.narrow { --column: 28rem; }
.column { width: 100%; max-width: var(--column); margin-inline: auto; padding-inline: var(--gutter); }
main { display: flex; flex: 1; flex-direction: column; gap: var(--lg); padding-block: var(--gutter); }
footer { display: flex; flex-wrap: wrap; justify-content: center; padding-bottom: var(--md); }
footer a { padding: var(--sm); color: var(--muted); font: var(--font-body); text-decoration: none; }
footer a:hover { text-decoration: underline; }

.masthead {
  padding-bottom: var(--lg); background: var(--header); color: var(--brand-ink);
  border-radius: 0 0 var(--radius-header) var(--radius-header);
}
.masthead .chip { background: var(--brand-glass); color: var(--brand-ink); }
.masthead .chip.filled { background: var(--brand-ink); color: var(--brand-white); }
.masthead .chip, .brand, .heading a { outline-color: var(--brand-ink); }
.bar {
  display: flex; align-items: center; justify-content: space-between; gap: var(--sm);
  max-width: 70rem; margin: 0 auto var(--xs); padding: var(--sm) var(--gutter);
}
.brand {
  display: flex; flex: none; align-items: center; min-height: var(--size-target);
  color: inherit; font: var(--font-section); text-decoration: none;
}
.brand svg { width: 40px; margin-left: -7px; fill: currentColor; }
.heading { display: flex; align-items: center; gap: var(--md); }
.heading .long { font: var(--font-section); }
.heading p { margin-top: var(--xxs); }
.heading a { padding-block: var(--sm); color: inherit; }
.heading .picture { --side: 64px; align-self: flex-start; outline: 3px solid var(--brand-glass); }
/* Right-to-left text stays beside its picture. */
.heading .picture + div, .who { text-align: left; }

.account { position: relative; }
.account > .chip { display: flex; padding-block: var(--xxs); padding-left: 6px; max-width: 15rem; }
.account .picture { --side: 32px; }
.account > .chip > .icon { font-size: 0.7em; }
.account[open] > summary::before { content: ''; position: fixed; inset: 0; z-index: 2; cursor: default; }
.who > * { display: block; overflow: hidden; line-height: 1rem; text-overflow: ellipsis; white-space: nowrap; }
.who small { font: var(--font-caption); }
.who bdi { margin-block: -0.125rem; line-height: 1.25rem; }
.menu {
  position: absolute; top: calc(100% + var(--xs)); right: 0; z-index: 3;
  width: min(15rem, 100vw - 2 * var(--gutter));
  padding: var(--xs); background: var(--card); color: var(--ink);
  border: 1px solid var(--hairline); border-radius: var(--radius-card);
  box-shadow: var(--brand-cardShadow);
}
.menu > p { padding: var(--xs) var(--sm); }
.menu > a {
  display: flex; align-items: center; gap: var(--sm); min-height: var(--size-target);
  padding: var(--xs) var(--sm); border-radius: var(--radius-control);
  color: inherit; text-decoration: none;
}
.menu > a:is(:hover, :active) { background: var(--well); }
.menu .icon { color: var(--muted); }
.menu .button { min-height: var(--size-target); margin-top: var(--xs); }

.toast {
  position: fixed; inset: auto var(--gutter) var(--lg); z-index: 1;
  display: flex; align-items: center; gap: var(--xs); width: fit-content;
  margin-inline: auto; padding: var(--sm) var(--md); border-radius: var(--radius-control);
  box-shadow: 0 0 0 2px var(--page), var(--brand-cardShadow);
  background: var(--ink); color: var(--onInk); font: var(--font-body);
  pointer-events: none; animation: leave 0.3s 7s forwards;
}
@keyframes leave { to { opacity: 0; } }
/* A fault that shows beside its field isn't said twice. */
main:has(.fault) .refusal { display: none; }

@media (min-width: 48rem) {
  h1 { font: var(--font-figure); }
  .heading .long { font: var(--font-title); }
  main { gap: var(--xl); padding-block: var(--xl); }
  .masthead { padding-bottom: 40px; }
  .bar { margin-bottom: var(--gutter); }
}
`;
