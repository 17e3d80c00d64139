import { useMemo } from 'react';

import { useCurrencies } from '../api/currencies';
import { isRtl } from '../constants/layout';
import { formatAmount, formatAmountInput, parseAmount } from '../utils/money';

function createMoneyFormatter(currencies) {
  const getCurrency = code => currencies.find(item => item.code === code);
  const getExponent = code => getCurrency(code).exponent;

  /** Returns "AED 1,234.50", or the amount before its label in Arabic. */
  function formatMoney(amountMinor, code) {
    const { exponent, label } = getCurrency(code);
    const amount = formatAmount(amountMinor, exponent);
    return isRtl
      ? `\u2067${amount}\u200F ${label}\u2069`
      : `${label} ${amount}`;
  }

  return {
    getCurrency,
    formatMoney,
    formatAmount: (amountMinor, code) =>
      formatAmount(amountMinor, getExponent(code)),
    formatAmountInput: (amountMinor, code) =>
      formatAmountInput(amountMinor, getExponent(code)),
    parseAmount: (text, code) => parseAmount(text, getExponent(code)),
  };
}

/** Amount functions by currency code. Every signed-in screen mounts after the table has loaded. */
export function useMoney() {
  const currencies = useCurrencies().data;
  return useMemo(() => createMoneyFormatter(currencies), [currencies]);
}
