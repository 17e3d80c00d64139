import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ScreenHeader } from '../../components/Header';
import { HeroAmount } from '../../components/HeroAmount';
import { IconButton } from '../../components/IconButton';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { METHOD_ICONS } from '../../constants/payments';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMoney } from '../../hooks/useMoney';
import { detectCardBrand } from '../../utils/cards';
import { AcceptedCards } from './AcceptedCards';
import { CardFields } from './CardFields';
import { useCardForm } from './useCardForm';

/**
 * The screen on which a card is typed, or a `scannedCard` is checked and given its CVC.
 * `notice` appears above the fields, and `onScan` adds a scan button to the header.
 */
export function CardFormView({ draft, scannedCard, notice, onScan }) {
  const { t } = useTranslation('cardPresent');
  const { formatMoney } = useMoney();
  const isOnline = useIsOnline();
  const form = useCardForm({ draft, scannedCard });
  const { totalMinor, currency } = draft;

  useEffect(() => {
    if (form.status) {
      AccessibilityInfo.announceForAccessibility(form.status);
    }
  }, [form.status]);

  return (
    <Screen>
      <ScreenHeader
        title={t(scannedCard ? 'scan.confirmTitle' : 'card.title')}
        action={
          onScan && (
            <IconButton
              icon={METHOD_ICONS.scanned}
              label={t(scannedCard ? 'scan.again' : 'scan.title')}
              disabled={form.isSubmitting}
              onPress={onScan}
            />
          )
        }
      >
        <HeroAmount amountMinor={totalMinor} currency={currency} />
      </ScreenHeader>
      <ScreenBody>
        {notice}
        <OfflineNotice />
        {isOnline && form.status ? (
          <Banner tone="error" message={form.status} />
        ) : null}
        <CardFields form={form} />
        <AcceptedCards activeBrand={detectCardBrand(form.values.number)} />
      </ScreenBody>
      <ScreenFooter>
        <Button
          icon="lock-outline"
          title={t('card.charge', {
            amount: formatMoney(totalMinor, currency),
          })}
          disabled={!isOnline}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </ScreenFooter>
    </Screen>
  );
}
