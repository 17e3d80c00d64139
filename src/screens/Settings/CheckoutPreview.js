import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { useMoney } from '../../hooks/useMoney';
import { chooseTextColor } from './brandColors';

const EXAMPLE_AMOUNT_MINOR = 25000;

/** The header and the pay button of the customer's page, in `brandColor`. */
export function CheckoutPreview({ merchant, brandColor }) {
  const { t } = useTranslation('settings');
  const amount = useMoney().formatMoney(
    EXAMPLE_AMOUNT_MINOR,
    merchant.settlementCurrency,
  );
  const textColor = chooseTextColor(brandColor);
  const fill = { backgroundColor: brandColor };
  return (
    <View
      accessible
      role="img"
      aria-label={t('branding.preview')}
      style={styles.page}
    >
      <View style={[styles.header, fill]}>
        <View style={styles.identity}>
          <View style={styles.logoFrame}>
            {merchant.logoUrl ? (
              <Image
                source={{ uri: merchant.logoUrl }}
                resizeMode="contain"
                style={StyleSheet.absoluteFill}
              />
            ) : (
              <AppText variant="title">
                {Array.from(merchant.name)[0].toUpperCase()}
              </AppText>
            )}
          </View>
          <AppText
            variant="button"
            color={textColor}
            numberOfLines={1}
            style={styles.name}
          >
            {merchant.name}
          </AppText>
        </View>
        <AppText color={textColor}>{t('branding.exampleTitle')}</AppText>
        <AppText variant="tabTitle" color={textColor}>
          {amount}
        </AppText>
      </View>
      <View style={[styles.button, fill]}>
        <Icon name="lock-outline" size={18} color={textColor} />
        <AppText variant="bodyStrong" color={textColor}>
          {t('branding.examplePay', { amount })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  header: {
    padding: spacing.gutter,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  identity: {
    marginBottom: spacing.gap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
  logoFrame: {
    width: 44,
    height: 44,
    borderRadius: radii.tile,
    backgroundColor: colors.white,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  name: { flexShrink: 1 },
  button: {
    minHeight: 44,
    margin: spacing.gap,
    borderRadius: radii.tile,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
