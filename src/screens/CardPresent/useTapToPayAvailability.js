import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '../../hooks/useAdapters';

const TAP_TO_PAY_CURRENCY = 'USD';

/**
 * Tap to Pay stays offered while NFC is off, because the merchant can turn it on. The device is
 * checked again on each return to the foreground.
 *
 * @returns {{status: 'checking'|'available'|'currency'|'nfc_off'|'unsupported', isOffered: boolean}}
 */
export function useTapToPayAvailability(currency) {
  const { cardEntry } = useAdapters();
  const [deviceStatus, setDeviceStatus] = useState('checking');

  useEffect(() => {
    const refreshStatus = () =>
      cardEntry.getTapToPayAvailability().then(setDeviceStatus);
    refreshStatus();
    const subscription = AppState.addEventListener('change', refreshStatus);
    return () => subscription.remove();
  }, [cardEntry]);

  const status = currency === TAP_TO_PAY_CURRENCY ? deviceStatus : 'currency';
  const isOffered = status === 'available' || status === 'nfc_off';
  return { status, isOffered };
}
