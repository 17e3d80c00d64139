/* The cards of an invoice or a receipt: its tax document and its files. */
.tax-document {
  display: grid;
  gap: 10px;
  padding: 16px;
  border: 1px solid #e9e6dd;
  border-radius: 20px;
  background: #fff;
  font-size: 0.9375rem;
}
.tax-document dl {
  display: grid;
  gap: 10px;
}
.tax-document dl > div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
}
.tax-document dt {
  flex: none;
  color: var(--secondary);
}
.tax-document dd {
  text-align: end;
}
.tax-document h2 {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 16px;
  font-size: 1rem;
}
.other-title {
  color: var(--secondary);
  font-weight: 400;
}
.tax-qr {
  justify-self: center;
}
.tax-document a {
  display: grid;
  place-items: center;
  min-height: 2.875rem;
  border: 1px solid var(--border);
  border-radius: 14px;
  font-weight: 600;
  text-decoration: none;
}

.file {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  text-decoration: none;
}
.file:active {
  opacity: 0.6;
}
.file-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 14px;
  background: var(--page);
}
.file-name {
  flex: 1;
  line-height: 1.3;
}
.file-name .caption {
  display: block;
}
