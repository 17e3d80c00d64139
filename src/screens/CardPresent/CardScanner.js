import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HeaderBar, HeaderSurface } from '../../components/Header';
import { HeroAmount } from '../../components/HeroAmount';
import { IconButton } from '../../components/IconButton';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { useAdapters } from '../../hooks/useAdapters';
import { useBottomMargin } from '../../hooks/useInsets';
import { useCardRecognition } from './useCardRecognition';

// ISO/IEC 7810 ID-1: 85.60 by 53.98 mm.
const CARD_ASPECT_RATIO = 85.6 / 53.98;

/** The camera inside a card-shaped guide. It runs while `isActive`. */
export function CardScanner({ draft, isActive, onScan, onError, onKeyCard }) {
  const { t } = useTranslation('cardPresent');
  const { CameraView } = useAdapters().cardCamera;
  const paddingBottom = useBottomMargin() + spacing.smallGap;
  const [camera, setCamera] = useState(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const handleText = useCardRecognition(onScan);

  return (
    <HeaderSurface radius={0} style={[styles.screen, { paddingBottom }]}>
      <HeaderBar
        isModal
        title={t('scan.title')}
        action={
          camera?.hasTorch && (
            <IconButton
              variant={isTorchOn ? 'gold' : 'onDark'}
              icon="flashlight"
              label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )
        }
      />
      <ScrollView contentContainerStyle={styles.content}>
        <HeroAmount amountMinor={draft.totalMinor} currency={draft.currency} />
        <View style={styles.halo}>
          <View style={styles.guide}>
            {isActive && (
              <CameraView
                isTorchOn={isTorchOn}
                onStart={setCamera}
                onText={handleText}
                onError={onError}
              />
            )}
            <View style={styles.outline}>
              {!camera && (
                <ActivityIndicator size="large" color={colors.goldOnDark} />
              )}
            </View>
          </View>
        </View>
        <View style={styles.text}>
          <AppText
            role="heading"
            variant="title"
            color={colors.white}
            isCentered
          >
            {t(camera ? 'scan.instruction' : 'scan.starting')}
          </AppText>
          <AppText color={colors.textOnDark} isCentered>
            {t('scan.hint')}
          </AppText>
        </View>
      </ScrollView>
      <Button
        variant="onDark"
        icon="keyboard-outline"
        title={t('scan.enterManually')}
        onPress={onKeyCard}
      />
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingBottom: 32,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
  },
  halo: {
    alignSelf: 'stretch',
    padding: spacing.smallGap,
    borderRadius: radii.sheet,
    backgroundColor: colors.goldSurfaceOnDark,
  },
  guide: {
    aspectRatio: CARD_ASPECT_RATIO,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.black,
  },
  outline: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: colors.gold,
    pointerEvents: 'none',
  },
  text: { paddingHorizontal: 24, gap: spacing.smallGap },
});
