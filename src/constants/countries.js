/** The defaults that onboarding offers for each country. */
export const COUNTRIES = {
  AE: { currency: 'AED', vatPct: '5' },
  SA: { currency: 'SAR', vatPct: '15' },
};
