.optional {
  font-weight: 400;
}
.field:has(:required) .optional {
  display: none;
}
.field-hint {
  padding: 4px 4px 0;
}
.select {
  position: relative;
}
.select select {
  padding-inline-end: 44px;
  appearance: none;
}
.select .icon {
  position: absolute;
  inset-inline-end: 14px;
  bottom: 0.95rem;
  pointer-events: none;
}
.shipping {
  padding-bottom: 6px;
}
.shipping legend {
  padding: 6px 4px 10px;
  font-size: 1.0625rem;
  font-weight: 600;
}
.tips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.tips label {
  position: relative;
  display: grid;
  flex: 1 0 3.5rem;
  place-content: center;
  min-width: max-content;
  min-height: 3.125rem;
  padding: 4px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: #fff;
  font-size: 0.875rem;
  font-weight: 600;
  line-height: 1.25;
  text-align: center;
}
.tips small {
  font-size: 0.75rem;
  font-weight: 400;
}
.tips input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
.tips label:has(:checked) {
  border-color: rgb(0 0 0 / 30%);
  background: var(--brand);
  color: var(--on-brand);
}
.tips label:has(:focus-visible) {
  outline: 2px solid var(--ink);
  outline-offset: 2px;
}
.other-tip {
  margin-top: 14px;
}
.tips:not(:has([value='other']:checked)) + .other-tip {
  display: none;
}
.tip-total {
  padding: 8px 4px 0;
  font-size: 0.9375rem;
  font-weight: 600;
}
.tip-total:empty {
  display: none;
}
.wallet-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
}
.button.wallet {
  flex: 1;
  width: auto;
  white-space: nowrap;
  padding-inline: 8px;
  background: #000;
  color: #fff;
  font-size: 1rem;
}
.divider {
  display: flex;
  align-items: center;
  gap: 10px;
}
.divider::before,
.divider::after {
  flex: 1;
  border-top: 1px solid var(--border);
  content: '';
}
#card-frame {
  width: 100%;
  height: 10.25rem;
  border: 0;
}
#card-frame:not([data-ready]) {
  border-radius: 14px;
  background: #edebe4;
}

.sheet {
  width: 100%;
  max-width: 440px;
  height: 640px;
  max-height: 94dvh;
  margin: auto auto 0;
  padding: 0;
  overflow: hidden;
  border: 0;
  border-radius: 28px 28px 0 0;
  background: var(--page);
  color: inherit;
  animation: rise 0.25s ease-out;
}
.sheet[open] {
  display: flex;
  flex-direction: column;
}
.sheet::backdrop {
  background: rgb(16 16 28 / 60%);
}
.sheet-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 14px 16px 0;
}
.sheet-header h2 {
  font-size: 1.125rem;
}
.sheet-close {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border: 1px solid var(--border);
  border-radius: 50%;
  background: #fff;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.sheet iframe {
  flex: 1;
  width: 100%;
  min-height: 0;
  border: 0;
}
@keyframes rise {
  from {
    translate: 0 40px;
    opacity: 0;
  }
}
@media (min-width: 600px) {
  .sheet {
    margin: auto;
    border-radius: 28px;
  }
}
