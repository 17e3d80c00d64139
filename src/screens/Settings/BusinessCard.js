import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../api/account';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { StatusPill } from '../../components/StatusPill';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { isolateLeftToRight } from '../../utils/bidi';

/** Who is signed in, and to which business, for a dark header. */
export function BusinessCard() {
  const { t } = useTranslation();
  const { email, member, merchant } = useAccount();
  return (
    <View accessible style={styles.card}>
      <Avatar
        isBusiness
        name={merchant.name}
        imageUrl={merchant.logoUrl}
        size={52}
      />
      <View style={styles.text}>
        <AppText variant="title" color={colors.white} numberOfLines={1}>
          {merchant.name}
        </AppText>
        <AppText variant="caption" color={colors.textOnDark} numberOfLines={1}>
          {isolateLeftToRight(email)}
        </AppText>
      </View>
      <StatusPill title={t(`roles.${member.role}`)} tone="gold" />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.goldBorderOnDark,
    backgroundColor: colors.surfaceOnDark,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
  text: { flex: 1 },
});
