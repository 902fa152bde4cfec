/** The front page: a larger heading, a featured card and a sidebar. */
export const landing = `
.sidebar, .beside-sidebar { display: flex; flex-direction: column; gap: inherit; }
.feature { display: none; color: var(--ink); }
.landing h1 { font: var(--font-figure); letter-spacing: -0.02em; }
.landing .heading p { margin-top: var(--sm); }

@media (min-width: 64rem) {
  body.landing { --column: 70rem; }
  .landing :is(main, .masthead > .column) {
    display: grid; grid-template-columns: 1fr 24rem; align-content: start; gap: var(--xl) 40px;
  }
  .landing .masthead { padding-bottom: 56px; }
  .landing .masthead > .column { align-items: center; }
  .landing .masthead > .column > .stack { gap: var(--xl); }
  .landing h1 { font-size: 3.5rem; line-height: 1.08; }
  .landing .heading p { max-width: 32rem; margin-top: var(--gutter); font-size: 1.25rem; line-height: 1.5; }
  .landing .column > .stack > .cluster > .chip {
    min-height: var(--size-button); padding-inline: var(--lg);
    border-radius: var(--radius-button); font: var(--font-rowTitle);
  }
  .landing .section > .spread { min-height: var(--size-button); }
  .beside-sidebar :is(.section, .empty) { flex: 1; }
  .beside-sidebar .empty { justify-content: center; }
  .feature { display: block; }
  .feature .chart svg { height: 6rem; }
}
`;
