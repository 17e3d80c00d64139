import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { colors } from '../../../constants/colors';
import { radii, spacing } from '../../../constants/layout';

const HALO_WIDTH = 8;
// The white margin that scanners need.
const QUIET_ZONE_WIDTH = 28;
const FRAME_WIDTH = 2 * (HALO_WIDTH + QUIET_ZONE_WIDTH);
const MIN_SIZE = 160 + FRAME_WIDTH;
const SIDE_MARGIN = spacing.gutter + 10;

/** A QR code of `url` that takes the height its column has left, up to the screen's width. */
export function FittedQrCode({ url }) {
  const { t } = useTranslation('charge');
  const maxHeight = useWindowDimensions().width - 2 * SIDE_MARGIN;
  const [size, setSize] = useState(MIN_SIZE);
  return (
    <View
      onLayout={event =>
        setSize(Math.max(MIN_SIZE, Math.floor(event.nativeEvent.layout.height)))
      }
      style={[styles.space, { maxHeight }]}
    >
      <View style={styles.halo}>
        <View
          accessible
          role="img"
          aria-label={t('qr.code')}
          style={styles.code}
        >
          <QRCode
            value={url}
            size={size - FRAME_WIDTH}
            color={colors.ink}
            backgroundColor={colors.white}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  space: {
    flexGrow: 1,
    minHeight: MIN_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: 2,
  },
  // Absolute, so that the code's size does not affect the space that is measured.
  halo: {
    position: 'absolute',
    padding: HALO_WIDTH,
    borderRadius: radii.sheet + HALO_WIDTH,
    backgroundColor: colors.goldSurfaceOnDark,
  },
  code: {
    padding: QUIET_ZONE_WIDTH,
    borderRadius: radii.sheet,
    backgroundColor: colors.white,
  },
});
