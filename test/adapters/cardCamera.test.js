import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  getDefaultCameraDevice,
  useCameraDevice,
  VisionCamera,
} from 'react-native-vision-camera';

import { cardCamera } from '../../src/adapters/cardCamera';

const mockScanText = jest.fn();

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  getDefaultCameraDevice: jest.fn(),
  useCameraDevice: jest.fn(),
  useFrameOutput: options => options,
  VisionCamera: { requestCameraPermission: jest.fn() },
}));
jest.mock('react-native-vision-camera-ocr-plus', () => ({
  useTextRecognition: () => ({ scanText: mockScanText }),
}));
jest.mock('react-native-worklets', () => ({
  scheduleOnRN: (callback, value) => callback(value),
}));

const callbacks = { onStart: jest.fn(), onText: jest.fn(), onError: jest.fn() };
const frame = { dispose: jest.fn() };
const getCamera = () => screen.root.props;

function renderCamera({ hasTorch = true } = {}) {
  useCameraDevice.mockReturnValue({ hasTorch });
  render(<cardCamera.CameraView isTorchOn {...callbacks} />);
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['granted', {}, true],
  ['denied', {}, false],
  ['unavailable', undefined, true],
])('reports access as %s', async (access, device, isPermitted) => {
  getDefaultCameraDevice.mockResolvedValue(device);
  VisionCamera.requestCameraPermission.mockResolvedValue(isPermitted);

  expect(await cardCamera.requestAccess()).toBe(access);
});

test("passes on a frame's text and disposes of the frame", () => {
  renderCamera();
  mockScanText.mockReturnValue({ resultText: '4242', blocks: [] });

  getCamera().outputs[0].onFrame(frame);

  expect(callbacks.onText.mock.calls).toEqual([['4242']]);
  expect(frame.dispose).toHaveBeenCalledTimes(1);
});

test('disposes of a frame whose recognition throws', () => {
  renderCamera();
  mockScanText.mockImplementationOnce(() => {
    throw new Error('Unsupported buffer');
  });

  expect(() => getCamera().outputs[0].onFrame(frame)).toThrow();
  expect(frame.dispose).toHaveBeenCalledTimes(1);
});

test.each([
  [true, 'on'],
  [false, undefined],
])('with hasTorch %s, the torch mode is %s once started', (hasTorch, mode) => {
  renderCamera({ hasTorch });
  expect(getCamera().torchMode).toBeUndefined();

  act(() => getCamera().onStarted());

  expect(getCamera().torchMode).toBe(mode);
});

test('reports a failure to start', () => {
  renderCamera();

  getCamera().onError(new Error('Camera in use'));

  expect(callbacks.onError).toHaveBeenCalledTimes(1);
});

test('stops in the background', () => {
  renderCamera();

  act(() => AppState.addEventListener.mock.lastCall[1]('background'));

  expect(getCamera().isActive).toBe(false);
});
