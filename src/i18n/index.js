// Hermes has no Intl.PluralRules, without which i18next picks wrong Arabic plurals.
import 'intl-pluralrules';

import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';

import { isRtl } from '../constants/layout';
import ar from './ar';
import en from './en';

// The platform stores the layout direction across restarts, so the direction decides the language.
i18n.use(initReactI18next).init({
  resources: { en, ar },
  lng: isRtl ? 'ar' : 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export default i18n;
