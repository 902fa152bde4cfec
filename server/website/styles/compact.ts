/** Overrides for narrow screens. Large text reaches the same rem breakpoints. */
export const compact = `
@media (width < 22.5rem) {
  :root { --gutter: var(--sm); --md: var(--sm); }
  main { padding-block: var(--lg); }
  .row, .upload { column-gap: var(--xs); }
  .row .picture, .upload .picture { --side: 36px; }
  ::file-selector-button { margin-right: var(--xs); }
}

/* 280px, or a phone at about 150% text and above. */
@media (width < 17.5rem) {
  .brand { min-width: var(--size-target); }
  .brand:not(:only-child) { font-size: 0; }
  .heading { flex-direction: column; align-items: stretch; }
  .heading h1:not(.long), .figure, .code { font-size: min(1.75rem, 14vw); line-height: 1.2; }
  .code { letter-spacing: 0.1em; }
  .spread, .upload { flex-wrap: wrap; row-gap: var(--xxs); }
  .field-row, .look-up { display: flex; flex-direction: column; align-items: stretch; }
  .rank + .picture, .date-tile { display: none; }
  .row:has(.tally) > .row-text { flex-basis: 0; }
  .row > .whole + .row-text { flex-basis: 100%; }
  ::file-selector-button { display: block; margin-bottom: var(--xs); }
}
`;
