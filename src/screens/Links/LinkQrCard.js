import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText, Caption } from '../../components/AppText';
import { Card } from '../../components/Card';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import { isolateLeftToRight } from '../../utils/bidi';

const QR_SIZE = 172;

export function LinkQrCard({ url }) {
  const { t } = useTranslation('links');
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={t('detail.qr')}
        style={styles.quietZone}
      >
        <QRCode
          value={url}
          size={QR_SIZE}
          color={colors.ink}
          backgroundColor={colors.white}
        />
      </View>
      <AppText variant="bodyStrong" isCentered>
        {t('detail.scan')}
      </AppText>
      <Caption numberOfLines={1} isCentered>
        {isolateLeftToRight(url.replace(/^https?:\/\//, ''))}
      </Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  quietZone: {
    alignSelf: 'center',
    paddingTop: spacing.smallGap,
    paddingBottom: spacing.gutter,
  },
});
