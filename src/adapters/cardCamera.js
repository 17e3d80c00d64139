import { useEffect, useState } from 'react';
import { AppState, Platform, StyleSheet } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  useCameraDevice,
  useFrameOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { useTextRecognition } from 'react-native-vision-camera-ocr-plus';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * Recognizes text on the device. Frames stay in memory and only their text leaves the adapter.
 *
 * @typedef {object} CardCamera
 * @property {() => Promise<'granted'|'denied'|'unavailable'>} requestAccess
 * @property {import('react').ComponentType<{isTorchOn: boolean, onStart(camera: {hasTorch: boolean}): void, onText(text: string): void, onError(): void}>} CameraView
 *   Fills its parent. `onText` must keep its identity, and may repeat a text.
 */

// A module constant, because a new options object creates a new native recognizer.
const RECOGNITION_OPTIONS = {
  language: 'latin',
  frameSkipThreshold: 5,
  useLightweightMode: true,
};

async function requestAccess() {
  if (!(await getDefaultCameraDevice('back'))) {
    return 'unavailable';
  }
  return (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied';
}

function useIsInForeground() {
  const [appState, setAppState] = useState('active');
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState !== 'background';
}

function CameraView({ isTorchOn, onStart, onText, onError }) {
  const device = useCameraDevice('back');
  const isInForeground = useIsInForeground();
  const [isRunning, setIsRunning] = useState(false);
  const { scanText } = useTextRecognition(RECOGNITION_OPTIONS);
  const frameOutput = useFrameOutput({
    // The Android recognizer reads only RGBA buffers.
    pixelFormat: Platform.OS === 'android' ? 'rgb' : 'yuv',
    onFrame: frame => {
      'worklet';
      try {
        const { resultText } = scanText(frame);
        if (resultText) {
          scheduleOnRN(onText, resultText);
        }
      } finally {
        frame.dispose();
      }
    },
  });

  if (!device) {
    return null;
  }
  // Android rejects any torch mode on a stopped camera or one without a torch.
  const canSetTorch = isRunning && device.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      device={device}
      isActive={isInForeground}
      outputs={[frameOutput]}
      // The phone is held flat above a card, where the accelerometer gives no orientation.
      orientationSource="interface"
      torchMode={canSetTorch ? torchMode : undefined}
      resizeMode="cover"
      // Android's default surface ignores the rounded corners of its parent.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onStarted={() => {
        setIsRunning(true);
        onStart({ hasTorch: device.hasTorch });
      }}
      onStopped={() => setIsRunning(false)}
      // A running camera reports recoverable errors here too, such as a superseded torch change.
      onError={() => !isRunning && onError()}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** @type {CardCamera} */
export const cardCamera = { requestAccess, CameraView };
