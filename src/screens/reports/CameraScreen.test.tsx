import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import { CameraScreen } from './CameraScreen';
import {
  buildCapturedPhoto,
  buildDraft,
  buildLinkedSnapshot,
  buildPhotos,
  buildZone,
  createDeferred,
  createFakeServices,
  renderScreen,
} from '../../../test-support';
import { pressButton } from '../../../test-support/pressButton';
import type {
  CameraPermissionStatus,
  CameraPreviewProps,
  CapturedPhoto,
  StoredPhoto,
} from '../../types/appServices';
import type { DraftReport } from '../../types/localReport';
import { countPhotos } from '../../utils/reportPhotos';

const takePhoto = jest.fn(async () => buildCapturedPhoto());

function ManualCameraPreview({ ref, ...previewProps }: CameraPreviewProps) {
  useImperativeHandle(ref, () => ({ takePhoto }));
  return <View testID="preview" {...previewProps} />;
}

async function renderCamera(
  overrides: Partial<DraftReport>,
  permissionAnswer: CameraPermissionStatus
) {
  const draft = buildDraft({
    zones: [buildZone({ name: 'Front' }), buildZone({ name: 'Rear' })],
    ...overrides,
  });
  const services = { ...createFakeServices(), CameraPreview: ManualCameraPreview };
  services.cameraPermission.getStatus.mockResolvedValue('undetermined');
  services.cameraPermission.requestAccess.mockResolvedValue(permissionAnswer);
  const rendered = await renderScreen('Camera', CameraScreen, {
    params: { reportId: draft.id, zoneId: draft.zones[0].id },
    localReports: [draft],
    services,
  });
  const getZones = () => rendered.getLocalReport(draft.id)?.zones ?? [];
  return {
    ...rendered,
    getZones,
    getPhotoCounts: () => getZones().map((zone) => countPhotos([zone])),
  };
}

async function renderReadyCamera(overrides: Partial<DraftReport> = {}) {
  const rendered = await renderCamera(overrides, 'granted');
  await fireEvent(await screen.findByTestId('preview'), 'ready');
  return rendered;
}

/** Returns the function that completes the capture. */
async function startCapture() {
  const capture = createDeferred<CapturedPhoto>();
  takePhoto.mockReturnValueOnce(capture.promise);
  await pressButton('Take photo');
  return () => act(async () => capture.resolve(buildCapturedPhoto()));
}

describe('shutter', () => {
  it('is disabled until the preview is ready', async () => {
    await renderCamera({}, 'granted');
    await screen.findByTestId('preview');

    expect(screen.getByLabelText('Take photo')).toBeDisabled();
  });

  it('takes the next photo while the previous one is being resized', async () => {
    const { services } = await renderReadyCamera();
    jest
      .spyOn(services.photoFileStore, 'savePhoto')
      .mockReturnValue(createDeferred<StoredPhoto>().promise);

    await pressButton('Take photo');
    await pressButton('Take photo');

    expect(await screen.findByText('Zone 1 of 2 · 2 photos')).toBeOnTheScreen();
  });

  it('plays a haptic at the press', async () => {
    const { services } = await renderReadyCamera();

    await startCapture();

    expect(services.haptics.playImpact).toHaveBeenCalledTimes(1);
  });

  it('adds the photo to the zone that was current at the press', async () => {
    const { getPhotoCounts } = await renderReadyCamera();
    const completeCapture = await startCapture();

    await pressButton('Next: Rear');
    await completeCapture();

    expect(getPhotoCounts()).toEqual([1, 0]);
  });

  it.each(['Close', 'Review', 'Open this zone’s photos'])(
    'unmounts the preview on %s only after the pending capture',
    async (name) => {
      await renderReadyCamera({ zones: [buildZone()] });
      const preview = screen.getByTestId('preview');
      const completeCapture = await startCapture();

      await pressButton(name);
      expect(preview).toBeOnTheScreen();
      await completeCapture();

      await waitFor(() => expect(preview).not.toBeOnTheScreen());
    }
  );

  it('names the zone of a failed capture', async () => {
    await renderReadyCamera();
    takePhoto.mockRejectedValueOnce(new Error('Capture failed'));

    await pressButton('Take photo');

    expect(await screen.findByText(/The photo for “Front” was not taken/)).toBeOnTheScreen();
  });

  it('shows the error state when a capture times out', async () => {
    await renderReadyCamera();
    jest.useFakeTimers();
    await startCapture();

    await act(() => jest.advanceTimersByTime(10_000));
    jest.useRealTimers();

    expect(screen.getByText('The camera is not responding')).toBeOnTheScreen();
  });

  it('is disabled at 20 photos', async () => {
    await renderReadyCamera({ zones: [buildZone({ photos: buildPhotos(20) })] });

    expect(screen.getByLabelText('Take photo')).toBeDisabled();
  });
});

describe('controls', () => {
  it('keeps the same preview across zones', async () => {
    await renderReadyCamera();
    const preview = screen.getByTestId('preview');

    await fireEvent.press(screen.getByRole('radio', { name: 'Rear' }));

    expect(preview).toHaveAccessibleName('Rear');
  });

  it('turns the torch on', async () => {
    await renderReadyCamera();

    await pressButton('Turn the torch on');

    expect(screen.getByTestId('preview')).toHaveProp('isTorchEnabled', true);
  });

  it('sets the condition of the current zone', async () => {
    const { getZones } = await renderReadyCamera();
    await pressButton('Next: Rear');

    await fireEvent.press(screen.getByText('Worn'));

    expect(getZones().map(({ condition }) => condition)).toEqual([null, 'worn']);
  });

  it('edits the note in a sheet', async () => {
    const { getZones } = await renderReadyCamera();

    await pressButton('Add a note');
    await fireEvent.changeText(screen.getByLabelText('Note'), 'Stone chips');

    expect(getZones()[0].note).toBe('Stone chips');
  });

  it('replaces the camera with Review after the last zone', async () => {
    const { getRouteNames } = await renderReadyCamera();

    await pressButton('Next: Rear');
    await pressButton('Review');

    expect(getRouteNames()).toEqual(['History', 'Review']);
  });

  it('overlays the earlier photo that the next photo repeats', async () => {
    const earlierZone = buildZone({ photos: buildPhotos(3) });
    const { services } = await renderReadyCamera({
      linkedReport: buildLinkedSnapshot({ zones: [earlierZone] }),
      zones: [buildZone({ linkedZoneId: earlierZone.id, photos: buildPhotos(1) })],
    });
    const getUri = jest.spyOn(services.photoFileStore, 'getUri');

    await fireEvent.press(screen.getByRole('switch'));

    expect(getUri).toHaveBeenLastCalledWith(earlierZone.photos[1].fileName);
  });
});

describe('unavailable camera', () => {
  it('offers the system settings when the permission is refused', async () => {
    const { services } = await renderCamera({}, 'blocked');

    await fireEvent.press(await screen.findByText('Open Settings'));

    expect(services.cameraPermission.openSettings).toHaveBeenCalledTimes(1);
  });

  it('falls back to the library', async () => {
    const { getPhotoCounts } = await renderCamera({}, 'denied');

    await fireEvent.press(await screen.findByText('Choose from library'));

    await waitFor(() => expect(getPhotoCounts()).toEqual([1, 0]));
  });

  it('restarts a failed preview on Try again', async () => {
    await renderReadyCamera();
    await fireEvent(screen.getByTestId('preview'), 'error', new Error('Camera is in use'));

    await pressButton('Try again');

    expect(screen.getByTestId('preview')).toBeOnTheScreen();
  });
});
