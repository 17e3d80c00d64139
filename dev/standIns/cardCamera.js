import { useEffect } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Gradient } from '../../src/components/Gradient';
import { latinFonts } from '../../src/constants/fonts';
import { getSimulation } from './simulation';

const FRAME_INTERVAL_MS = 1000;
const CARD_COLORS = ['#3D6B8F', '#22394F'];

async function requestAccess() {
  const { isCameraAvailable, isCameraAccessGranted } = getSimulation();
  if (!isCameraAvailable) {
    return 'unavailable';
  }
  return isCameraAccessGranted ? 'granted' : 'denied';
}

/** Draws a card with the simulation's text, and reports that text as recognized. */
function CameraView({ isTorchOn, onStart, onText }) {
  useEffect(() => {
    onStart({ hasTorch: true });
    const timer = setInterval(
      () => onText(getSimulation().scannedCardText),
      FRAME_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [onStart, onText]);

  return (
    <View aria-hidden style={[styles.scene, isTorchOn && styles.litScene]}>
      <View style={styles.card}>
        <Gradient colors={CARD_COLORS} />
        <View style={styles.chip} />
        <Text style={styles.text}>{getSimulation().scannedCardText}</Text>
      </View>
    </View>
  );
}

/** @type {import('../../src/adapters/cardCamera').CardCamera} */
export const cardCamera = { requestAccess, CameraView };

const styles = StyleSheet.create({
  scene: { flex: 1, padding: 26, backgroundColor: '#3A352E' },
  litScene: { backgroundColor: '#7D7362' },
  card: {
    flex: 1,
    padding: 16,
    borderRadius: 12,
    justifyContent: 'space-between',
    overflow: 'hidden',
    transform: [{ rotate: '-2deg' }],
  },
  chip: { width: 38, height: 28, borderRadius: 6, backgroundColor: '#D9C27E' },
  text: {
    color: '#FFFFFF',
    fontFamily: latinFonts.medium,
    fontSize: 16,
    lineHeight: 24,
    writingDirection: 'ltr',
  },
});
