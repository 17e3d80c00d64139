body:has(.sheet) {
  background: var(--page);
}
.sheet {
  max-width: 440px;
  margin: auto;
  padding: 16px;
}
.sheet h1 {
  font-size: 1.375rem;
}
.hint {
  padding: 4px 4px 0;
}
.returning {
  padding-top: 96px;
  color: var(--secondary);
  text-align: center;
}
.returning a {
  text-decoration: none;
}

.card-field {
  position: relative;
}
.brand {
  position: absolute;
  top: 2.4rem;
  inset-inline-end: 16px;
  color: #1a1f71;
  font-size: 0.875rem;
  font-weight: 600;
  pointer-events: none;
}

.challenge {
  --brand: #1d4ed8;
  gap: 12px;
}
.badge {
  padding: 2px 10px;
  border-radius: 12px;
  background: #e0eafd;
  color: #1d4ed8;
  font-size: 0.8125rem;
  font-weight: 600;
}
.segments {
  gap: 0;
  padding: 2px;
  border-radius: 14px;
  background: #e9e6dd;
}
.segments label {
  position: relative;
  display: grid;
  place-items: center;
  min-height: 44px;
  border-radius: 12px;
  font-size: 0.875rem;
}
.segments input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
.segments label:has(:checked) {
  background: #fff;
  font-weight: 600;
}
.segments label:has(:focus-visible) {
  outline: 2px solid;
}
.challenge:not(:has([value='code']:checked)) .method-code,
.challenge:not(:has([value='password']:checked)) .method-password,
.challenge:not(:has([value='biometric']:checked)) .method-biometric {
  display: none;
}
.biometric {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding-block: 6px;
  color: var(--brand);
  font-size: 2.8rem;
}
.biometric .icon {
  stroke-width: 1.3;
}

.apple_pay {
  --brand: #000;
}
.google_pay {
  --brand: #0b57d0;
}
.google_pay .button {
  border-radius: 27px;
}
.wallet-cards {
  padding-block: 4px;
}
.wallet-cards label {
  display: grid;
  grid-template-columns: auto 1fr auto;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  cursor: pointer;
}
.wallet-cards label + label {
  border-top: 1px solid #e9e6dd;
}
.wallet-cards .caption {
  display: block;
}
.wallet-cards input {
  width: 22px;
  height: 22px;
  accent-color: var(--brand);
}
.card-art {
  width: 44px;
  height: 28px;
  border-radius: 5px;
  background: linear-gradient(135deg, #3b5bdb, #1a1f71);
}
.card-art.requires_auth {
  background: linear-gradient(135deg, #f0dcab, #b58d3c);
}
.card-art.card_declined {
  background: linear-gradient(135deg, #8d8da6, #292945);
}
.wallet-hint {
  text-align: center;
}
