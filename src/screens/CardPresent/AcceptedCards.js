import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { colors, tones } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { CARD_BRANDS } from '../../utils/cards';

/** Says where the card's details go, and lists the networks with `activeBrand` marked. */
export function AcceptedCards({ activeBrand }) {
  const { t } = useTranslation('cardPresent');
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile name="shield-check-outline" />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{t('card.privacyTitle')}</AppText>
          <Caption>{t('card.privacyMessage')}</Caption>
        </View>
      </View>
      <Divider />
      <View style={styles.brands}>
        {CARD_BRANDS.map(brand => (
          <View
            key={brand}
            style={[styles.brand, brand === activeBrand && styles.activeBrand]}
          >
            <AppText
              variant="pill"
              color={brand === activeBrand ? colors.ink : tones.neutral.text}
              isCentered
            >
              {t(`cardBrands.${brand}`)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.smallGap, gap: spacing.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  text: { flex: 1 },
  brands: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  brand: {
    flexGrow: 1,
    flexBasis: '30%',
    paddingVertical: 5,
    borderRadius: radii.pill,
    backgroundColor: tones.neutral.background,
  },
  activeBrand: { backgroundColor: colors.gold },
});
