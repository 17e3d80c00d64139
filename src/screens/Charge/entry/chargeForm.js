/**
 * The Charge tab's values live outside React state, so that a key press re-renders only the
 * components that select the amount.
 */
import { useSyncExternalStore } from 'react';
import { v4 as createUuid } from 'uuid';

import { useAccount } from '../../../api/account';
import { useMoney } from '../../../hooks/useMoney';
import { calculatePercentage, calculateTotals } from '../../../utils/totals';
import { parseEntry } from './amountEntry';

const EMPTY_VALUES = {
  amountText: '',
  // Null stands for the merchant's default.
  currencyCode: null,
  taxPct: null,
  // Null, `{percentage}` or `{amountMinor}`.
  tip: null,
  note: '',
  customer: null,
  // The key that would have taken the amount past its limit was ignored.
  isKeyOverLimit: false,
  // The draft of these values; an edit makes them another sale.
  draft: null,
};

export function createChargeForm() {
  let values = EMPTY_VALUES;
  const listeners = new Set();

  function replaceValues(nextValues) {
    values = nextValues;
    listeners.forEach(listener => listener());
  }

  return {
    getValues: () => values,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    updateValues: changes =>
      replaceValues({
        ...values,
        isKeyOverLimit: false,
        draft: null,
        ...changes,
      }),
    resetValues: () => replaceValues(EMPTY_VALUES),
    /** Returns the draft of `fields`. It keeps its id while nothing has changed. */
    prepareDraft(fields) {
      const isUnchanged = Object.entries(fields).every(
        ([name, value]) => values.draft?.[name] === value,
      );
      if (!isUnchanged) {
        replaceValues({ ...values, draft: { ...fields, id: createUuid() } });
      }
      return values.draft;
    },
  };
}

export function useFormValue(form, name) {
  return useSyncExternalStore(form.subscribe, () => form.getValues()[name]);
}

/** @returns {import('../../../api/currencies').Currency} */
export function useFormCurrency(form) {
  const { settlementCurrency } = useAccount().merchant;
  const code = useFormValue(form, 'currencyCode') ?? settlementCurrency;
  return useMoney().getCurrency(code);
}

export function useFormTaxPct(form) {
  const { defaultTaxPct } = useAccount().merchant;
  return useFormValue(form, 'taxPct') ?? defaultTaxPct;
}

/** Returns the totals of the current values. The caller re-renders on each key press. */
export function useFormTotals(form) {
  const currency = useFormCurrency(form);
  const taxPct = useFormTaxPct(form);
  const tip = useFormValue(form, 'tip');
  const amountText = useFormValue(form, 'amountText');

  const unitMinor = parseEntry(amountText, currency.exponent);
  const tipMinor = tip?.percentage
    ? calculatePercentage(unitMinor, tip.percentage)
    : (tip?.amountMinor ?? 0);
  const items = [{ qty: 1, unitMinor }];
  const totals = calculateTotals({ items, taxPct, tipMinor });
  const isOverLimit = totals.amountMinor > currency.maxAmountMinor;
  return { ...totals, currency, taxPct, isOverLimit };
}
