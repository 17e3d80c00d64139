/* The frame of every public page: the branded header, the content and the status panel. */
body {
  background: var(--page);
}
.page {
  display: flex;
  flex-direction: column;
  max-width: 520px;
  min-height: 100dvh;
  margin: auto;
}
.header {
  padding: 16px 16px 20px;
  border-radius: 0 0 28px 28px;
  background: var(--brand);
  color: var(--on-brand);
  box-shadow: 0 0 0 1px rgb(0 0 0 / 6%);
}
.merchant {
  display: flex;
  align-items: center;
  gap: 12px;
}
.merchant-name {
  flex: 1;
  font-size: 1.0625rem;
  line-height: 1.25;
}
.logo {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 14px;
  background: var(--on-brand);
  color: var(--brand);
  font-size: 1.125rem;
  font-weight: 600;
  object-fit: contain;
}
img.logo {
  background: #fff;
}
.logo.wasla {
  background: none;
  color: #d4b06a;
}
.language {
  display: grid;
  flex: none;
  place-items: center;
  min-width: 44px;
  min-height: 44px;
  font-size: 0.9375rem;
  text-decoration: none;
}
.title {
  margin-top: 16px;
  font-size: 1rem;
  font-weight: 400;
}
.amount {
  /* Larger text settings would break a long figure across lines. */
  font-size: min(2.375rem, 10.5vw, 44px);
  font-weight: 600;
  line-height: 1.2;
}
.amount .currency {
  font-size: 1.25rem;
}
.amount .figure {
  display: inline-block;
}
.conversion {
  display: block;
  font-size: 0.8125rem;
}
.summary summary {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
  border-radius: 8px;
  list-style: none;
  cursor: pointer;
}
.summary summary::-webkit-details-marker {
  display: none;
}
.summary .toggle {
  display: flex;
  align-items: center;
  gap: 4px;
  margin-inline-start: auto;
  font-size: 0.875rem;
}
.summary[open] .toggle .icon {
  rotate: 180deg;
}
.summary .rows {
  margin-top: 16px;
  padding-top: 16px;
  border-top: 1px solid rgb(128 128 128 / 30%);
}
.content {
  flex: 1;
  padding: 18px 16px 0;
}
.footer {
  padding: 14px 16px 24px;
  text-align: center;
}
.note {
  white-space: pre-line;
  unicode-bidi: plaintext;
}
.card > h2,
.card > .label {
  margin-bottom: 8px;
  padding: 0;
}
.card > h2:not(.label) {
  font-size: 1rem;
}
.status {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 28px 8px 12px;
  text-align: center;
}
.status h1,
.status h2 {
  font-size: 1.5rem;
  line-height: 1.3;
  outline: none;
}
.status p {
  max-width: 22rem;
  color: var(--secondary);
  text-wrap: balance;
}
.status-icon {
  display: grid;
  place-items: center;
  width: 76px;
  height: 76px;
  margin-bottom: 8px;
  border-radius: 50%;
  background: #efebe0;
  color: #5c574b;
  font-size: 1.75rem;
}
.status-icon.success {
  background: #ddf5e7;
  color: #0b6b45;
}
.status-icon.success .icon {
  stroke-dasharray: 24;
  stroke-width: 2.5;
  animation: draw 0.5s ease-out;
}
.status-icon.warning {
  background: #fef3c7;
  color: #8f4a06;
}
.status-icon.progress {
  background: #e0eafd;
  color: #1d4ed8;
}
.status-icon.progress .icon {
  animation: spin 1s linear infinite;
}

.receipt-total {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
}
.pill {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 4px 12px;
  border-radius: 16px;
  background: #efebe0;
  color: #5c574b;
  font-size: 0.8125rem;
  font-weight: 600;
}
[dir='rtl'] .pill:not(.success) .icon {
  scale: -1 1;
}
.pill.success {
  background: #ddf5e7;
  color: #0b6b45;
}

@keyframes draw {
  from {
    stroke-dashoffset: 24;
  }
}
@keyframes spin {
  to {
    rotate: 360deg;
  }
}

@media screen and (min-width: 900px) {
  body {
    display: grid;
    min-height: 100dvh;
    padding: 40px 24px;
    background: #edebe4;
  }
  .page {
    width: 100%;
    min-height: 0;
    overflow: clip;
    border-radius: 28px;
    background: var(--page);
    box-shadow: 0 24px 60px rgb(26 26 46 / 10%);
  }
  .header {
    padding: 28px 32px;
    border-radius: 0;
  }
  .content {
    padding: 32px 32px 0;
  }
  .page.split {
    display: grid;
    grid-template: 1fr auto / 5fr 6fr;
    max-width: 940px;
    min-height: 520px;
  }
  .split .header {
    grid-row: span 2;
  }
  .split .title {
    margin-top: 40px;
  }
}
@media print {
  body {
    background: none;
  }
  .header {
    print-color-adjust: exact;
  }
  .language,
  .button {
    display: none;
  }
}
