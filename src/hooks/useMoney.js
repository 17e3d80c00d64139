import { useMemo } from 'react';

import { useCurrencies } from '../api/currencies';
import { isRtl } from '../constants/layout';
import { formatAmount, formatAmountInput, parseAmount } from '../utils/money';

function createMoneyFormatter(currencies) {
  const getCurrency = code => currencies.find(item => item.code === code);
  const getExponent = code => getCurrency(code).exponent;

  /** Returns "AED 1,234.50", or the amount before its label in Arabic, joined by a no-break space. */
  function formatMoney(amountMinor, code) {
    const { exponent, label } = getCurrency(code);
    const amount = formatAmount(amountMinor, exponent);
    return isRtl
      ? `\u2067${amount}\u200F\u00A0${label}\u2069`
      : `${label}\u00A0${amount}`;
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
