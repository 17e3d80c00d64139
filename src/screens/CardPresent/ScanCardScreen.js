import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '../../components/Banner';
import { useAdapters } from '../../hooks/useAdapters';
import { playHaptic } from '../../utils/haptics';
import { CardFormView } from './CardFormView';
import { CardScanner } from './CardScanner';

const NOTICE_STYLES = {
  scanned: { tone: 'success', icon: 'check-circle-outline' },
  scannedWithoutExpiry: { tone: 'success', icon: 'check-circle-outline' },
  denied: { icon: 'camera-off-outline' },
  unavailable: { icon: 'camera-off-outline' },
};

function ScanNotice({ reason }) {
  const { t } = useTranslation('cardPresent');
  const { device } = useAdapters();
  const title = t(`scan.${reason}.title`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Banner
      {...NOTICE_STYLES[reason]}
      title={title}
      message={t(`scan.${reason}.message`)}
      onPress={reason === 'denied' ? () => device.openSettings() : undefined}
    />
  );
}

/** The scanner and the form share one route, so that the card never enters navigation state. */
export function ScanCardScreen({ navigation, route }) {
  const { draft } = route.params;
  const { cardCamera } = useAdapters();
  const isFocused = useIsFocused();
  const [access, setAccess] = useState('requesting');
  const [scannedCard, setScannedCard] = useState(null);

  useEffect(() => {
    cardCamera.requestAccess().then(setAccess, () => setAccess('unavailable'));
  }, [cardCamera]);

  const handleScan = useCallback(card => {
    playHaptic('success');
    setScannedCard(card);
  }, []);

  if (scannedCard) {
    const reason = scannedCard.expiry ? 'scanned' : 'scannedWithoutExpiry';
    return (
      <CardFormView
        draft={draft}
        scannedCard={scannedCard}
        notice={<ScanNotice reason={reason} />}
        onScan={() => setScannedCard(null)}
      />
    );
  }
  if (access === 'denied' || access === 'unavailable') {
    return (
      <CardFormView
        draft={draft}
        notice={<ScanNotice reason={access} />}
        onScan={() => navigation.replace('ScanCard', { draft })}
      />
    );
  }
  return (
    <CardScanner
      draft={draft}
      isActive={access === 'granted' && isFocused}
      onScan={handleScan}
      onError={() => setAccess('unavailable')}
      onKeyCard={() => navigation.replace('KeyCard', { draft })}
    />
  );
}
