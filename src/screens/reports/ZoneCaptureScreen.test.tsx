import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ZoneCaptureScreen } from './ZoneCaptureScreen';
import {
  buildDraft,
  buildLinkedSnapshot,
  buildPhoto,
  buildPhotos,
  buildZone,
  chooseSheetAction,
  createDeferred,
  createFakeServices,
  pressTwice,
  renderScreen,
} from '../../../test-support';
import * as photoStripModule from '../../components/photos/PhotoStrip';
import type { StoredPhoto } from '../../types/appServices';
import type { DraftReport } from '../../types/localReport';

const FRONT = buildZone({ name: 'Front', photos: buildPhotos(2) });
const REAR = buildZone({ name: 'Rear' });

async function renderFirstZone(
  overrides: Partial<DraftReport> = {},
  services = createFakeServices()
) {
  const draft = buildDraft({ zones: [FRONT, REAR], ...overrides });
  const params = { reportId: draft.id, zoneId: draft.zones[0].id };
  const rendered = await renderScreen('ZoneCapture', ZoneCaptureScreen, {
    params,
    localReports: [draft],
    services,
  });
  return { ...rendered, params, getZone: () => rendered.getLocalReport(draft.id)?.zones[0] };
}

async function tapPhoto(x: number, y: number) {
  await fireEvent(screen.getByLabelText(/^Photo with/), 'layout', {
    nativeEvent: { layout: { width: 400, height: 300 } },
  });
  await act(() =>
    fireGestureHandler(getByGestureTestId('mark-damage'), [{ state: State.ACTIVE, x, y }])
  );
}

describe('photos', () => {
  it.each(['Camera', 'Library'])('selects the photo added through %s', async (label) => {
    const { getZone } = await renderFirstZone();

    await fireEvent.press(screen.getByText(label));

    expect(await screen.findByRole('radio', { name: 'Photo 3' })).toBeChecked();
    expect(getZone()?.photos[2].captureSource).toBe(label.toLowerCase());
  });

  it('shows a placeholder while a photo is resized', async () => {
    const { services } = await renderFirstZone({ zones: [REAR] });
    jest
      .spyOn(services.photoFileStore, 'savePhoto')
      .mockReturnValue(createDeferred<StoredPhoto>().promise);

    await fireEvent.press(screen.getByText('Library'));

    expect(await screen.findByText('Adding photos…')).toBeOnTheScreen();
  });

  it.each(['Camera', 'Library'])('disables %s at 20 photos', async (label) => {
    await renderFirstZone({ zones: [buildZone({ photos: buildPhotos(20) })] });

    expect(screen.getByLabelText(label)).toBeDisabled();
    expect(screen.getByText('This zone already has 20 photos.')).toBeOnTheScreen();
  });

  it('opens the selected photo in the viewer', async () => {
    const { getCurrentRoute } = await renderFirstZone();
    await fireEvent.press(screen.getByLabelText('Photo 2'));

    await fireEvent.press(screen.getByLabelText('View full screen'));

    expect(getCurrentRoute()).toMatchObject({
      name: 'PhotoViewer',
      params: { photoId: FRONT.photos[1].id },
    });
  });

  it('deletes one photo on a double tap', async () => {
    const { getZone } = await renderFirstZone();

    await pressTwice(screen.getByLabelText('Delete photo'));

    expect(getZone()?.photos).toHaveLength(1);
  });

  it('restores a deleted photo on Undo', async () => {
    const { getZone } = await renderFirstZone();
    await fireEvent.press(screen.getByLabelText('Delete photo'));
    await screen.findByText('1 of 20 photos');

    await fireEvent.press(screen.getByText('Undo'));

    expect(getZone()?.photos).toEqual(FRONT.photos);
  });

  it('stores a marker at the tapped position', async () => {
    const { getZone } = await renderFirstZone();

    await tapPhoto(100, 150);

    expect(getZone()?.photos[0].damageMarkers).toEqual([{ x: 0.25, y: 0.5 }]);
  });

  it('removes a tapped marker', async () => {
    const photo = buildPhoto({ damageMarkers: [{ x: 0.25, y: 0.5 }] });
    const { getZone } = await renderFirstZone({ zones: [buildZone({ photos: [photo] })] });

    await tapPhoto(105, 145);

    expect(getZone()?.photos[0].damageMarkers).toEqual([]);
  });
});

describe('in a 400-photo draft', () => {
  const zones = Array.from({ length: 20 }, () => buildZone({ photos: buildPhotos(20) }));
  const uploadedPhotoIds = zones.flatMap(({ photos }) => photos.map(({ id }) => id));

  it('re-renders no photo list while a note is typed', async () => {
    const renderStrip = jest.spyOn(photoStripModule, 'PhotoStrip');
    const { getZone } = await renderFirstZone({ zones, uploadedPhotoIds });
    const initialRenderCount = renderStrip.mock.calls.length;

    await userEvent.type(screen.getByLabelText('Note'), 'Scratch');

    expect(getZone()?.note).toBe('Scratch');
    expect(initialRenderCount).toBeGreaterThan(0);
    expect(renderStrip).toHaveBeenCalledTimes(initialRenderCount);
  });

  it('loads the full size of the selected photo only', async () => {
    const services = createFakeServices();
    const getUri = jest.spyOn(services.photoFileStore, 'getUri');
    const { photos } = zones[0];

    await renderFirstZone({ zones, uploadedPhotoIds }, services);

    expect(new Set(getUri.mock.calls.flat())).toEqual(
      new Set([photos[0].fileName, ...photos.map((photo) => photo.thumbnailFileName)])
    );
  });
});

describe('with the camera permission blocked', () => {
  async function renderBlockedZone() {
    const services = createFakeServices();
    services.cameraPermission.getStatus.mockResolvedValue('blocked');
    await renderFirstZone({}, services);
    await screen.findByText('Camera access is off');
    return services.cameraPermission;
  }

  it('opens the system settings', async () => {
    const cameraPermission = await renderBlockedZone();

    await fireEvent.press(screen.getByText('Open Settings'));

    expect(cameraPermission.openSettings).toHaveBeenCalledTimes(1);
  });

  it('still imports from the library', async () => {
    await renderBlockedZone();

    await fireEvent.press(screen.getByText('Library'));

    expect(await screen.findByText('3 of 20 photos')).toBeOnTheScreen();
  });

  it('reads the permission again on foreground', async () => {
    const cameraPermission = await renderBlockedZone();
    await act(() => focusManager.setFocused(false));
    cameraPermission.getStatus.mockResolvedValue('granted');

    await act(() => focusManager.setFocused(true));

    await waitFor(() => expect(screen.getByLabelText('Camera')).toBeEnabled());
  });
});

describe('condition and note', () => {
  it.each([
    ['Damaged', 'damaged'],
    ['Worn', null],
  ])('changes a worn zone on %s to %s', async (label, expectedCondition) => {
    const { getZone } = await renderFirstZone({ zones: [buildZone({ condition: 'worn' })] });

    await fireEvent.press(screen.getByText(label));

    expect(getZone()?.condition).toBe(expectedCondition);
  });

  it('appends the phrases of the report’s type', async () => {
    const { getZone } = await renderFirstZone({ type: 'housing' });

    await fireEvent.press(screen.getByText('Walls:'));
    await fireEvent.press(screen.getByText('Holes'));

    expect(getZone()?.note).toBe('Walls: holes ');
  });
});

describe('in a linked draft', () => {
  const earlierZone = buildZone({ note: 'As new', condition: 'good', photos: buildPhotos(1) });
  const linkedDraft = {
    linkedReport: buildLinkedSnapshot({ zones: [earlierZone] }),
    zones: [buildZone({ linkedZoneId: earlierZone.id, condition: 'worn' })],
  };

  it('shows the earlier note under its date', async () => {
    await renderFirstZone(linkedDraft);

    expect(screen.getByText('Earlier · 2 Jan 2027')).toBeOnTheScreen();
    expect(screen.getByText('As new')).toBeOnTheScreen();
  });

  it('flags a degraded condition', async () => {
    await renderFirstZone(linkedDraft);

    expect(screen.getByText('Worse than in the earlier report')).toBeOnTheScreen();
  });

  it('opens an earlier photo in the viewer', async () => {
    const { getCurrentRoute } = await renderFirstZone(linkedDraft);

    await fireEvent.press(screen.getByLabelText('Earlier photo 1'));

    expect(getCurrentRoute()?.params).toMatchObject({
      photoId: earlierZone.photos[0].id,
      isEarlier: true,
    });
  });
});

describe('navigation', () => {
  it('opens Review after the last zone', async () => {
    const { getRouteNames } = await renderFirstZone();

    await fireEvent.press(screen.getByText('Next: Rear'));
    await fireEvent.press(screen.getByText('Review'));

    expect(getRouteNames()).toEqual(['History', 'ZoneCapture', 'Review']);
  });

  it('continues in the camera that opened it', async () => {
    const { navigationRef, params, getCurrentRoute } = await renderFirstZone();
    await act(() => navigationRef.reset({ routes: [{ name: 'Camera', params }] }));
    await act(() => navigationRef.navigate('ZoneCapture', params));

    await fireEvent.press(screen.getByText('Next: Rear'));

    expect(getCurrentRoute()).toMatchObject({ name: 'Camera', params: { zoneId: REAR.id } });
  });

  it('returns to the editor after deleting the zone', async () => {
    const { getZone, getCurrentRoute } = await renderFirstZone();
    await fireEvent.press(screen.getByLabelText('More actions'));

    await chooseSheetAction('Delete zone');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('ZonesEditor'));
    expect(getZone()?.name).toBe('Rear');
  });
});
