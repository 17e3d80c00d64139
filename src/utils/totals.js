/* global BigInt */

/** Returns `percentage`, a decimal string, of `amountMinor`, rounded half up. */
export function calculatePercentage(amountMinor, percentage) {
  const [whole, fraction = ''] = percentage.split('.');
  const numerator = BigInt(amountMinor) * BigInt(whole + fraction);
  const denominator = BigInt(100 * 10 ** fraction.length);
  return Number((2n * numerator + denominator) / (2n * denominator));
}

function calculateDiscount(subtotalMinor, discountType, discountValue) {
  if (discountType === 'pct') {
    return calculatePercentage(subtotalMinor, discountValue);
  }
  return discountType === 'fixed' ? Number(discountValue) : 0;
}

/**
 * Totals for editors that work offline: discount first, then tax, then the untaxed tip.
 * `server/tests/quotes.json` holds this function to the server's results.
 *
 * @param {import('../api/schema').components['schemas']['QuoteRequest']} pricing
 */
export function calculateTotals({
  items,
  discountType = 'none',
  discountValue = '0',
  taxPct = '0',
  tipMinor = 0,
}) {
  const subtotalMinor = items.reduce(
    (sum, item) => sum + item.qty * item.unitMinor,
    0,
  );
  const discountMinor = calculateDiscount(
    subtotalMinor,
    discountType,
    discountValue,
  );
  const taxableMinor = Math.max(subtotalMinor - discountMinor, 0);
  const taxMinor = calculatePercentage(taxableMinor, taxPct);
  const amountMinor = taxableMinor + taxMinor + tipMinor;
  return { subtotalMinor, discountMinor, taxMinor, tipMinor, amountMinor };
}
