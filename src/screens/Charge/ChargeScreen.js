import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Banner, SetupBanner } from '../../components/Banner';
import { HeaderSurface } from '../../components/Header';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Screen } from '../../components/Screen';
import { spacing } from '../../constants/layout';
import { useContentInset } from '../../hooks/useInsets';
import { useIsCompact } from '../../hooks/useIsCompact';
import { AmountPanel } from './entry/AmountPanel';
import { BusinessBar } from './entry/BusinessBar';
import { ChargeButton } from './entry/ChargeButton';
import { createChargeForm } from './entry/chargeForm';
import { Keypad } from './entry/Keypad';
import { OptionChips } from './entry/OptionChips';
import { UnattendedPayments } from './entry/UnattendedPayments';
import { useSelectedStore } from './entry/useSelectedStore';
import { getMethodRoute } from './methods/methodRoutes';
import { MethodSheet } from './methods/MethodSheet';
import { isCommitted } from './tracking/paymentStatus';
import { usePaymentTracker } from './tracking/usePayments';

/** Empties `form` once its sale is committed. After a decline, the amount stays for another try. */
function useResetAfterSale(form) {
  const tracker = usePaymentTracker();
  useFocusEffect(
    useCallback(() => {
      function resetIfCommitted() {
        const payment = tracker.payments[form.getValues().draft?.id];
        if (payment && isCommitted(payment)) {
          form.resetValues();
        }
      }
      resetIfCommitted();
      return tracker.subscribe(resetIfCommitted);
    }, [tracker, form]),
  );
}

export function ChargeScreen({ navigation, route }) {
  const { t } = useTranslation('charge');
  const isCompact = useIsCompact();
  const paddingBottom = useContentInset();
  const [form] = useState(createChargeForm);
  const [store, selectStore] = useSelectedStore();
  const [sheet, setSheet] = useState({ isOpen: false, draft: null });
  useResetAfterSale(form);

  const presetCustomer = route.params?.customer;
  useEffect(() => {
    if (presetCustomer) {
      form.updateValues({ customer: presetCustomer });
      navigation.setParams({ customer: undefined });
    }
  }, [presetCustomer, form, navigation]);

  return (
    <Screen>
      <HeaderSurface style={isCompact && styles.compactHeader}>
        <BusinessBar store={store} onStoreChange={selectStore} />
        <AmountPanel form={form} isCompact={isCompact} />
        <OptionChips form={form} />
      </HeaderSurface>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.body, isCompact && styles.compactBody]}
      >
        <SetupBanner />
        {!store && <Banner icon="store-off-outline" message={t('noStore')} />}
        <UnattendedPayments />
        <Keypad form={form} isCompact={isCompact} />
      </ScrollView>
      <View style={[styles.footer, { paddingBottom }]}>
        <OfflineNotice isCompact message={t('offlineReason')} />
        <ChargeButton
          form={form}
          storeId={store?.id}
          onCharge={draft => setSheet({ isOpen: true, draft })}
        />
      </View>
      {sheet.draft && (
        <MethodSheet
          {...sheet}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
          onSelect={method =>
            navigation.navigate(...getMethodRoute(method, sheet.draft))
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  compactHeader: { gap: 2, paddingBottom: spacing.smallGap },
  body: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    gap: spacing.smallGap,
  },
  compactBody: { paddingVertical: spacing.smallGap, gap: 6 },
  footer: { paddingHorizontal: spacing.gutter, gap: 4 },
});
