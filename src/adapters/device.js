import { I18nManager, Linking, Platform } from 'react-native';
import RNRestart from 'react-native-restart';

// Android writes the direction to disk asynchronously, and the restart kills the process.
const RESTART_DELAY_MS = 300;

export const device = {
  /** @param {'nfc'} [page] Defaults to the app's own page, the only one that iOS can open. */
  openSettings: page =>
    page === 'nfc' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.NFC_SETTINGS')
      : Linking.openSettings(),

  restartInLanguage(language) {
    const isRtl = language === 'ar';
    // Without `allowRTL(false)`, a phone set to Arabic would override a choice of English.
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    setTimeout(() => RNRestart.restart(), RESTART_DELAY_MS);
  },
};
