import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../api/account';
import { colors, tones } from '../constants/colors';
import { radii, spacing } from '../constants/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** An inline notice. With `onPress` it is a button. */
export function Banner({
  tone = 'warning',
  icon = 'alert-circle-outline',
  title,
  message,
  onPress,
}) {
  const { text, background } = tones[tone];
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[styles.banner, { backgroundColor: background }]}
    >
      <Icon name={icon} size={22} color={text} />
      <View style={styles.text}>
        {title ? (
          <AppText variant="bodyStrong" color={text}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="caption" color={text}>
            {message}
          </AppText>
        ) : null}
      </View>
      {onPress && <Icon name="chevron-right" color={text} />}
    </Container>
  );
}

/** Shown while the processor account is not enabled. */
export function SetupBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { merchant, can, canTakePayments } = useAccount();
  if (canTakePayments) {
    return null;
  }
  const isOwner = can('ownership');
  const ownerMessageKey =
    merchant.processorStatus === 'restricted' ? 'restricted' : 'owner';
  return (
    <Banner
      icon="bank-outline"
      title={t('setup.title')}
      message={t(`setup.${isOwner ? ownerMessageKey : 'member'}`)}
      onPress={
        isOwner ? () => navigation.navigate('ProcessorConnect') : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 44,
    paddingHorizontal: 14,
    paddingVertical: spacing.gap,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  text: { flex: 1 },
});
