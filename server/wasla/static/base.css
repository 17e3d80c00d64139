/* Fonts, colours and controls. The sandbox processor's frames load this file too. */
@font-face {
  font-family: 'Wasla Latin';
  src: url('/static/fonts/WaslaLatin-Regular.woff');
  font-display: swap;
}
@font-face {
  font-family: 'Wasla Latin';
  src: url('/static/fonts/WaslaLatin-SemiBold.woff');
  font-weight: 600;
  font-display: swap;
}
@font-face {
  font-family: 'Wasla Arabic';
  src: url('/static/fonts/WaslaArabic-Regular.woff');
  font-display: swap;
  unicode-range: U+20, U+600-6FF, U+200C-200F;
}
@font-face {
  font-family: 'Wasla Arabic';
  src: url('/static/fonts/WaslaArabic-SemiBold.woff');
  font-weight: 600;
  font-display: swap;
  unicode-range: U+20, U+600-6FF, U+200C-200F;
}

:root {
  --page: #f7f6f2;
  --ink: #1a1a2e;
  --secondary: #6b6558;
  --border: #ddd9cf;
  --error: #b42318;
  --brand: var(--ink);
  --on-brand: #fff;
  color: var(--ink);
  font:
    100%/1.45 'Wasla Latin',
    'Wasla Arabic',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  text-size-adjust: 100%;
}
/* The first font supplies the space, which Arabic words need wider. */
:root[dir='rtl'] {
  font-family: 'Wasla Arabic', 'Wasla Latin', system-ui, sans-serif;
}
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid currentcolor;
  outline-offset: 2px;
}
h1,
h2,
strong {
  font-weight: 600;
}
a {
  color: inherit;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 14px;
}
.columns {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  gap: 10px;
}
.caption {
  color: var(--secondary);
  font-size: 0.8125rem;
}
.label {
  display: block;
  margin-bottom: 6px;
  padding-inline: 4px;
  color: var(--secondary);
  font-size: 0.8125rem;
  font-weight: 600;
}
.input {
  width: 100%;
  height: 3.125rem;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: #fff;
  color: var(--ink);
  font: inherit;
}
.input:focus {
  outline-offset: -2px;
}
.input::placeholder {
  color: #77726a;
}
.input[aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}
[dir='rtl'] .input[dir='ltr'] {
  text-align: right;
}
.field-error {
  padding: 4px 4px 0;
  color: var(--error);
  font-size: 0.8125rem;
}
.field-error:empty {
  display: none;
}
.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  width: 100%;
  min-height: 3.375rem;
  padding: 8px 16px;
  border: 1px solid rgb(0 0 0 / 12%);
  border-radius: 14px;
  outline-color: var(--ink);
  background: var(--brand);
  color: var(--on-brand);
  font: inherit;
  font-size: 1.0625rem;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
  transition: scale 0.1s;
}
.button:active {
  scale: 0.97;
}
.button:disabled {
  opacity: 0.6;
  cursor: default;
  scale: 1;
}
.button.secondary {
  border-color: var(--border);
  background: #fff;
  color: var(--ink);
}
.button.plain {
  min-height: 2.75rem;
  border: 0;
  background: none;
  color: var(--secondary);
  font-size: 1rem;
}
.card {
  padding: 16px;
  border: 1px solid #e9e6dd;
  border-radius: 20px;
  background: #fff;
}
.rows {
  display: grid;
  gap: 10px;
  font-size: 0.9375rem;
}
.row {
  display: flex;
  justify-content: space-between;
  gap: 16px;
}
.row > :last-child:not(:only-child) {
  flex: none;
  max-width: 65%;
  text-align: end;
}
.card .row > dt {
  color: var(--secondary);
}
.row.divided,
.row.total {
  padding-top: 10px;
  border-top: 1px solid rgb(128 128 128 / 30%);
}
.row.total {
  font-size: 1rem;
  font-weight: 600;
}
.card .row.total > dt {
  color: inherit;
}
.notice {
  padding: 12px 16px;
  border-radius: 14px;
  background: #e0eafd;
  color: #1d4ed8;
  font-size: 0.9375rem;
}
.notice.error {
  background: #fee2e2;
  color: var(--error);
}
.notice.warning {
  background: #fef3c7;
  color: #8f4a06;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
