/** Supplies what react-native-web lacks. It is the preview's first import. */
import { BackHandler, I18nManager, StyleSheet, TextInput } from 'react-native';

import { LANGUAGE_STORAGE_KEY } from './storageKeys';

const language = localStorage.getItem(LANGUAGE_STORAGE_KEY) ?? 'en';
const direction = language === 'ar' ? 'rtl' : 'ltr';

I18nManager.isRTL = direction === 'rtl';
document.documentElement.lang = language;
document.documentElement.dir = direction;
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
BackHandler.addEventListener = () => ({ remove() {} });

// React Native mirrors `textAlign: 'left'` in a right-to-left layout; the browser calls that 'start'.
const { create } = StyleSheet;
StyleSheet.create = function createWithMirroredAlignment(styles) {
  const entries = Object.entries(styles).map(([name, style]) => [
    name,
    style?.textAlign === 'left' ? { ...style, textAlign: 'start' } : style,
  ]);
  return create(Object.fromEntries(entries));
};

// The browser would scroll a bottom sheet's container to a field that is focused while it opens.
const { focus } = HTMLElement.prototype;
HTMLElement.prototype.focus = function focusWithoutScrolling(options) {
  focus.call(this, { preventScroll: true, ...options });
};
