/**
 * @typedef {object} DateRange
 * @property {string} preset One of RANGE_PRESETS.
 * @property {string} [from] "YYYY-MM-DD", for the `custom` preset.
 * @property {string} [to]
 *
 * @typedef {object} Filters A null value does not filter.
 * @property {?DateRange} range Null until the user chooses one.
 * @property {?string} state
 * @property {?string} method
 * @property {?{id: string, name: string}} member
 * @property {?{id: string, name: string}} store
 */

export const RANGE_PRESETS = [
  'today',
  'yesterday',
  'last7Days',
  'last30Days',
  'thisMonth',
  'lastMonth',
  'allTime',
  'custom',
];

/** @type {Filters} */
export const NO_FILTERS = {
  range: null,
  state: null,
  method: null,
  member: null,
  store: null,
};

/** Unless the user has chosen a range, the list shows a week and a search covers all time. */
export function getEffectiveRange(filters, searchText) {
  return filters.range ?? { preset: searchText ? 'allTime' : 'last7Days' };
}

/** Returns the inclusive `{from, to}` of `range`, or `{}` for all time. */
export function resolveRange(range, { getToday, addToDate }) {
  const today = getToday();
  const monthStart = `${today.slice(0, 8)}01`;
  switch (range.preset) {
    case 'today':
      return { from: today, to: today };
    case 'yesterday':
      return { from: addToDate(today, -1), to: addToDate(today, -1) };
    case 'last7Days':
      return { from: addToDate(today, -6), to: today };
    case 'last30Days':
      return { from: addToDate(today, -29), to: today };
    case 'thisMonth':
      return { from: monthStart, to: today };
    case 'lastMonth':
      return {
        from: addToDate(monthStart, -1, 'month'),
        to: addToDate(monthStart, -1),
      };
    case 'custom':
      return { from: range.from, to: range.to };
    default:
      return {};
  }
}

/** @returns {import('../../api/transactions').TransactionParams} */
export function buildParams(filters, searchText, dates) {
  return {
    q: searchText || undefined,
    ...resolveRange(getEffectiveRange(filters, searchText), dates),
    state: filters.state ?? undefined,
    method: filters.method ?? undefined,
    memberId: filters.member?.id,
    storeId: filters.store?.id,
  };
}
