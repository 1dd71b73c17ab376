import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';

import { CameraPreview } from './CameraPreview';
import type { CameraPreviewHandle } from '../../types/appServices';

const PICTURE = { uri: 'file:///cache/a.jpg', width: 4032, height: 3024, format: 'jpg' as const };

/** Rejects overlapping captures, as the iOS module does. */
function mockNativeCapture() {
  let isCapturing = false;
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockImplementation(async () => {
    if (isCapturing) throw new Error('CameraNotReadyException');
    isCapturing = true;
    await new Promise(setImmediate);
    isCapturing = false;
    return PICTURE;
  });
}

async function renderPreview() {
  mockNativeCapture();
  const props = { ref: createRef<CameraPreviewHandle>(), onReady: jest.fn(), onError: jest.fn() };
  await render(<CameraPreview {...props} accessibilityLabel="Front" isTorchEnabled />);
  return { ...props, nativeView: screen.getByLabelText('Front') };
}

it('returns the captured file with its capture time', async () => {
  const { ref } = await renderPreview();

  expect(await ref.current?.takePhoto()).toEqual({
    uri: PICTURE.uri,
    takenAt: expect.stringMatching(/^\d{4}-.+Z$/),
    captureSource: 'camera',
  });
});

it('captures both photos of a double tap', async () => {
  const { ref } = await renderPreview();

  const photos = await Promise.all([ref.current?.takePhoto(), ref.current?.takePhoto()]);

  expect(photos).toMatchObject([{ uri: PICTURE.uri }, { uri: PICTURE.uri }]);
});

it('follows the physical orientation although the app is locked to portrait', async () => {
  const { nativeView } = await renderPreview();

  expect(nativeView).toHaveProp('responsiveOrientationWhenOrientationLocked', true);
});

it('enables the torch', async () => {
  const { nativeView } = await renderPreview();

  expect(nativeView).toHaveProp('enableTorch', true);
});

it('reports a mount error', async () => {
  const { nativeView, onError } = await renderPreview();

  await fireEvent(nativeView, 'mountError', { nativeEvent: { message: 'Camera in use' } });

  expect(onError).toHaveBeenCalledWith(new Error('Camera in use'));
});
