.connect {
  --brand: #1d4ed8;
  padding-block: 24px;
}
.connect .lead {
  color: var(--secondary);
}
.connect .button.plain {
  width: auto;
  padding-inline: 4px;
  color: var(--brand);
}
