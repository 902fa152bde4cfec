/** Buttons and fields. */
export const forms = `
.button, .chip {
  display: inline-flex; align-items: center; justify-content: center; gap: var(--xs);
  border: 1px solid transparent; text-align: center; text-decoration: none;
}
.button {
  min-height: var(--size-button); padding: var(--xs) var(--lg); border-radius: var(--radius-button);
  background: var(--ink); color: var(--onInk); font: var(--font-rowTitle);
}
.button.outlined { border-color: var(--outline); background: none; color: var(--ink); }
.button.danger { background: var(--falling); }
.chip {
  flex: none; max-width: 100%; min-height: var(--size-target); padding: var(--xs) var(--md);
  border-radius: var(--radius-chip);
  background: var(--well); color: var(--ink); font: var(--font-label);
}
.chip.filled, .chip[aria-current] { background: var(--ink); color: var(--onInk); }
.button:hover, .chip:not(span):hover { opacity: 0.9; }
.button:active, .chip:not(span):active { opacity: 0.7; }

form:has(> .section) { gap: inherit; }
.field { display: flex; flex-direction: column; gap: 6px; text-align: start; }
.field label { font: var(--font-label); }
input, select, textarea {
  width: 100%; min-height: var(--size-button); padding: var(--sm);
  border: 1px solid var(--outline); border-radius: var(--radius-control);
  background: var(--card); color: inherit; font: var(--font-reading);
  scroll-margin-block: 6rem;
}
input { text-overflow: ellipsis; }
textarea { resize: vertical; }
select, [type=date] { appearance: none; height: calc(1.5rem + 2 * var(--sm) + 2px); }
select {
  padding-right: var(--xl);
  background:
    linear-gradient(45deg, transparent 50%, var(--muted) 50%) right 19px center / 5px 5px no-repeat,
    linear-gradient(-45deg, transparent 50%, var(--muted) 50%) right 14px center / 5px 5px no-repeat
    var(--card);
}
::placeholder { color: var(--muted); opacity: 1; }
:is(input, select, textarea):focus { outline: 2px solid var(--focus); outline-offset: -1px; }
.field [aria-invalid] { border-color: var(--falling); outline-color: var(--falling); }
.fault { display: flex; gap: 6px; color: var(--falling); font: var(--font-body); }
.fault .icon { height: 1.25rem; }
/* An error message needs the full width. */
:is(.pair, .field-row):has(.fault) > .field { grid-column: 1 / -1; }
.code { font: var(--font-title); letter-spacing: 0.3em; text-align: center; }

.check { display: flex; align-items: center; gap: var(--sm); min-height: var(--size-target); }
.check input {
  display: grid; flex: none; place-content: center; width: 24px; min-height: 24px;
  padding: 0; border-radius: 6px; appearance: none;
}
.check :checked { border-color: var(--ink); background: var(--ink); }
.check :checked::before {
  content: ''; width: 7px; height: 12px; margin-top: -3px; rotate: 45deg;
  border: solid var(--onInk); border-width: 0 2px 2px 0;
}
.upload { display: flex; align-items: center; gap: var(--sm); }
.upload .picture { --side: 56px; }
.upload input { padding: var(--xs); border-style: dashed; color: var(--muted); font: var(--font-body); }
::file-selector-button {
  min-height: 38px; margin-right: var(--sm); padding-inline: var(--md); border: 0;
  border-radius: var(--radius-chip); background: var(--well); color: var(--ink); font: var(--font-label);
}

.field-rows { margin-top: calc(-1 * var(--sm)); }
.field-row {
  display: grid; grid-template-columns: 1fr 1fr; gap: var(--sm) var(--xs);
  padding: var(--sm) 0 var(--gutter); border: 0;
}
.field-row, .filled-row:not([open]) { border-bottom: 1px solid var(--hairline); }
.filled-row > .field-row { padding-top: 0; }
.filled-row[open] > summary > .icon { rotate: 180deg; }
.field-row > :first-child { grid-column: span 2; }
.field-row > .check { grid-column: 1 / -1; justify-self: start; margin-block: calc(-1 * var(--xs)) calc(-1 * var(--md)); color: var(--muted); font: var(--font-body); }
.filled-row:has([type=checkbox]:checked) :is(.row-title, .field input) { text-decoration: line-through; }
.another > summary { margin-top: var(--md); }
.another[open] > summary { display: none; }

.fold[open] { flex-basis: 100%; }
:is(main, .section, .stack) > .fold[open] { flex-basis: auto; }
:is(.row, .cluster):has(> .fold[open]) > .fold:not([open]) { display: none; }
.fold > form { margin-block: var(--sm) var(--xxs); }
.fold[open] > * > .when-folded, .fold:not([open]) .when-open { display: none; }
.fold-danger:not([open]) > .chip { background: var(--fallingTint); color: var(--falling); }

.look-up { display: grid; grid-template-columns: 1fr auto; align-items: end; gap: var(--xs); }
.or { display: flex; align-items: center; gap: var(--sm); }
.or::before, .or::after { content: ''; flex: 1; border-top: 1px solid var(--hairline); }

@media (min-width: 48rem) {
  body:not(.narrow) main :not(.empty) > form.stack > .button, form .card > .button { align-self: flex-start; min-width: 11rem; }
  .field-row { grid-template-columns: 1.2fr 1fr 1fr; gap: var(--sm); }
  .field-row > :first-child { grid-column: auto; }
}
`;
