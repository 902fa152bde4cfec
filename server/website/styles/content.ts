/** What the public pages show: writing, figures, the board and a timeline. */
export const content = `
.prose > * + *, .prose li + li { margin-top: 0.75em; }
.prose > * + :is(h2, h3, h4) { margin-top: 1.4em; }
.prose :is(ul, ol) { padding-inline-start: 1.5em; }
.prose blockquote {
  padding-inline-start: var(--md); color: var(--muted);
  border-inline-start: 3px solid var(--brand-timelineDot);
}
.prose :is(pre, code) { background: var(--well); border-radius: var(--radius-control); font-size: 0.875rem; }
.prose :not(pre) > code { padding: 2px 6px; }
.prose pre { padding: var(--sm); white-space: pre-wrap; }
.prose p { unicode-bidi: plaintext; }
/* The first layer scrolls, and covers the edge's shadow at the last column. */
.table-scroller {
  overflow-x: auto; overflow-wrap: normal;
  background:
    linear-gradient(var(--page), var(--page)) right / var(--xl) 100% no-repeat local,
    linear-gradient(to left, var(--hairline), transparent) right / var(--lg) 100% no-repeat;
}
.prose table { width: 100%; border-collapse: collapse; font: var(--font-body); }
.prose :is(th, td) { padding: var(--xs); border-bottom: 1px solid var(--hairline); text-align: start; }
.prose hr { border: 0; border-top: 1px solid var(--hairline); }

.byline {
  display: flex; align-items: center; gap: var(--sm); min-height: var(--size-target);
  color: inherit; font: var(--font-label); text-decoration: none;
}
.byline .picture { --side: 36px; }
.byline .caption { display: block; }
.row > .whole { flex-basis: 100%; }

.rank { min-width: 1.125rem; color: var(--muted); font: var(--font-label); text-align: center; }
.tally {
  display: grid; flex: none; place-content: center; justify-items: center;
  min-width: 48px; min-height: 52px; padding: 6px;
  border-radius: var(--radius-button); background: var(--well); font: var(--font-label);
}
.date-tile {
  display: grid; flex: none; place-content: center; width: 3.25rem; height: 3.25rem;
  border: 1px solid var(--hairline); border-radius: var(--radius-control);
  background: var(--brand-ink); color: var(--brand-dateTileText); font: var(--font-tag); text-align: center;
}
.date-tile b { font: var(--font-section); line-height: 1.1; }

.figure { font: var(--font-figure); }
.price { font: var(--font-section); }
.tiles { display: flex; flex-wrap: wrap; gap: var(--sm); }
.tiles > * { display: grid; flex: 1 1 8.75rem; align-content: space-between; }
.chart { display: grid; grid-template-columns: auto 1fr; gap: var(--xs); margin-top: var(--xxs); }
.chart svg { width: 100%; height: clamp(7rem, 25vw, 11rem); overflow: visible; }
.chart :is(line, polyline) { vector-effect: non-scaling-stroke; }
.chart line { stroke: var(--hairline); }
.chart polyline {
  fill: none; stroke: var(--brand-chartLine); stroke-width: 3;
  stroke-linecap: round; stroke-linejoin: round;
}
.y-axis { display: grid; align-content: space-between; margin-block: -0.5rem; white-space: nowrap; }
.x-axis { grid-column: 2; }

progress { width: 100%; height: 6px; appearance: none; overflow: hidden; border: 0; border-radius: 3px; background: var(--well); }
::-webkit-progress-bar { background: var(--well); }
::-webkit-progress-value { background: var(--brand-progress); }
::-moz-progress-bar { background: var(--brand-progress); }

.timeline { list-style: none; }
.timeline li { position: relative; padding: 0 0 var(--md) var(--lg); }
.timeline li:last-child { padding-bottom: 0; }
.timeline li::before {
  content: ''; position: absolute; top: calc(0.5rem - 4px); left: 0; width: 8px; height: 8px;
  border-radius: 50%; background: var(--brand-timelineDot);
}
.timeline li:not(:last-child)::after {
  content: ''; position: absolute; inset: 1rem auto 0 3.5px; border-left: 1px solid var(--hairline);
}
`;
