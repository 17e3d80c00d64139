/** Supplies what react-native-web lacks. It is the preview's first import. */
import { BackHandler, I18nManager, TextInput } from 'react-native';

import { LANGUAGE_STORAGE_KEY } from './storageKeys';

const language = localStorage.getItem(LANGUAGE_STORAGE_KEY) ?? 'en';
const direction = language === 'ar' ? 'rtl' : 'ltr';

I18nManager.isRTL = direction === 'rtl';
document.documentElement.lang = language;
document.documentElement.dir = direction;
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
BackHandler.addEventListener = () => ({ remove() {} });
