/**
 * The Formik values that the link and invoice editors share. The editor's sheets parse typed text,
 * so the values have the API's format and are also the request body.
 *
 * @typedef {object} DocumentValues
 * @property {string} currency
 * @property {{name: string, qty: number, unitMinor: number}[]} items
 * @property {'none'|'pct'|'fixed'} discountType
 * @property {string} discountValue A percentage, or minor units for a fixed discount.
 * @property {string} taxPct
 * @property {boolean} tipsEnabled
 * @property {boolean} shippingRequired
 * @property {string} note The public note to the customer.
 * @property {?string} storeId
 */
import * as yup from 'yup';

import { MAX_AMOUNT_MINOR } from '../../constants/limits';
import i18n from '../../i18n';
import { calculateTotals } from '../../utils/totals';
import { noteRule } from '../../utils/validation';

/**
 * @param {ReturnType<import('../../api/account').useAccount>} account
 * @returns {DocumentValues}
 */
export function buildEmptyDocument({ merchant, stores }) {
  return {
    currency: merchant.settlementCurrency,
    items: [],
    discountType: 'none',
    discountValue: '0',
    taxPct: merchant.defaultTaxPct,
    tipsEnabled: false,
    shippingRequired: false,
    note: '',
    storeId: stores[0]?.id ?? null,
  };
}

/**
 * Returns the shared fields of `source`: a link or invoice from the API, a draft's body, or an
 * editor's values. The result serves as initial values and as part of a request body.
 *
 * @returns {DocumentValues}
 */
export function pickDocumentValues(source) {
  return {
    currency: source.currency,
    items: source.items.map(({ name, qty, unitMinor }) => ({
      name,
      qty,
      unitMinor,
    })),
    discountType: source.discountType,
    discountValue: source.discountValue,
    taxPct: source.taxPct,
    tipsEnabled: source.tipsEnabled,
    shippingRequired: source.shippingRequired,
    note: source.note,
    storeId: source.storeId,
  };
}

/** Returns the same amount at another exponent, rounded half up when decimals are dropped. */
function rescaleAmount(amountMinor, exponentChange) {
  if (exponentChange >= 0) {
    return amountMinor * 10 ** exponentChange;
  }
  const divisor = 10 ** -exponentChange;
  const shifted = amountMinor + divisor / 2;
  return (shifted - (shifted % divisor)) / divisor;
}

/**
 * Returns `values` in `currency` with the prices as typed: 50.00 AED becomes 50.000 KWD.
 * `exponentChange` is the new currency's exponent minus the old one's.
 */
export function changeCurrency(values, currency, exponentChange) {
  return {
    ...values,
    currency,
    items: values.items.map(item => ({
      ...item,
      unitMinor: rescaleAmount(item.unitMinor, exponentChange),
    })),
    discountValue:
      values.discountType === 'fixed'
        ? String(rescaleAmount(Number(values.discountValue), exponentChange))
        : values.discountValue,
  };
}

/** Returns `{items?, discountValue?}`: the reasons for which the server would refuse the total. */
export function findPricingErrors(values) {
  const translate = key => i18n.t(`documents:errors.${key}`);
  if (values.items.length === 0) {
    return { items: translate('noItems') };
  }
  const { subtotalMinor, discountMinor, amountMinor } = calculateTotals(values);
  if (Math.max(subtotalMinor, amountMinor) > MAX_AMOUNT_MINOR) {
    return { items: translate('totalTooLarge') };
  }
  if (discountMinor > subtotalMinor) {
    return { discountValue: translate('discountTooLarge') };
  }
  if (amountMinor === 0) {
    const field = subtotalMinor === 0 ? 'items' : 'discountValue';
    return { [field]: translate('zeroTotal') };
  }
  return {};
}

function testPricing(_value, { parent, path, createError }) {
  const message = findPricingErrors(parent)[path];
  return message ? createError({ message }) : true;
}

/** Rules to spread into an editor's `yup.object({...documentRules, …})`. */
export const documentRules = {
  items: yup.array().test(testPricing),
  discountValue: yup.string().test(testPricing),
  note: noteRule,
};

/** Returns the error of the value `name`, from the first submit of the Formik `form` on. */
export function getVisibleError(form, name) {
  const error = form.submitCount > 0 ? form.errors[name] : undefined;
  // The server reports an item's error under a path such as `items.0.name`.
  return Array.isArray(error) ? Object.values(error.find(Boolean))[0] : error;
}
