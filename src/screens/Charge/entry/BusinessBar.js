import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../../api/account';
import { useTodayTotal } from '../../../api/reports';
import { AppText, Caption } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { SkeletonBlock } from '../../../components/Skeleton';
import { StoreSheet } from '../../../components/StoreSheet';
import { Touchable } from '../../../components/Touchable';
import { colors } from '../../../constants/colors';
import { sizes, spacing } from '../../../constants/layout';
import { useMoney } from '../../../hooks/useMoney';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';

function TodayTotal({ storeId }) {
  const { t } = useTranslation('charge');
  const navigation = useNavigation();
  const { formatMoney } = useMoney();
  const { data, isError, isPaused, refetch } = useTodayTotal(storeId);
  useRefetchOnFocus(refetch);

  if (isError || (isPaused && !data)) {
    return (
      <Touchable onPress={() => refetch()} style={styles.today}>
        <Caption color={colors.textOnDark}>{t('dates.today')}</Caption>
        <View style={styles.row}>
          <Icon name="refresh" size={15} color={colors.goldOnDark} />
          <Caption color={colors.goldOnDark}>{t('todayUnavailable')}</Caption>
        </View>
      </Touchable>
    );
  }
  return (
    <Touchable
      accessibilityHint={t('todayHint')}
      onPress={() => navigation.navigate('TransactionSummary')}
      style={styles.today}
    >
      <Caption color={colors.textOnDark}>{t('dates.today')}</Caption>
      {data ? (
        <AppText variant="bodyStrong" color={colors.goldOnDark}>
          {formatMoney(data.grossMinor, data.currency)}
        </AppText>
      ) : (
        <SkeletonBlock width={84} height={16} isOnDark />
      )}
    </Touchable>
  );
}

/** The business, the `store` that takes the payment, and that store's total for today. */
export function BusinessBar({ store, onStoreChange }) {
  const { t } = useTranslation('charge');
  const { merchant, stores } = useAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasChoice = stores.length > 1;
  const Container = hasChoice ? Touchable : View;
  const choiceProps = hasChoice && {
    label: t('changeStore', { name: store.name }),
    onPress: () => setIsSheetOpen(true),
  };

  return (
    <View style={styles.bar}>
      <Container style={[styles.bar, styles.fill]} {...choiceProps}>
        <Avatar isBusiness name={merchant.name} imageUrl={merchant.logoUrl} />
        <View style={styles.fill}>
          <AppText variant="button" color={colors.white} numberOfLines={1}>
            {merchant.name}
          </AppText>
          <View style={styles.row}>
            <Caption
              color={colors.textOnDark}
              numberOfLines={1}
              style={styles.storeName}
            >
              {store?.name}
            </Caption>
            {hasChoice && (
              <Icon name="chevron-down" size={16} color={colors.textOnDark} />
            )}
          </View>
        </View>
      </Container>
      <TodayTotal storeId={store?.id} />
      <StoreSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        value={store?.id}
        onChange={onStoreChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  storeName: { flexShrink: 1 },
  today: {
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
