import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { ZonesEditorScreen } from './ZonesEditorScreen';
import {
  buildDraft,
  buildLinkedSnapshot,
  buildPhotos,
  buildZone,
  chooseSheetAction,
  createFakeServices,
  pressTwice,
  renderScreen,
} from '../../../test-support';
import { MAX_ZONES_PER_REPORT } from '../../constants/limits';
import type { DraftReport } from '../../types/localReport';

const FRONT = buildZone({ name: 'Front', photos: buildPhotos(2), note: 'Chip', condition: 'worn' });
const REAR = buildZone({ name: 'Rear' });

async function renderEditor(overrides: Partial<DraftReport> = {}, services = createFakeServices()) {
  const draft = buildDraft({ zones: [FRONT, REAR], ...overrides });
  const rendered = await renderScreen('ZonesEditor', ZonesEditorScreen, {
    params: { reportId: draft.id },
    localReports: [draft],
    services,
  });
  const getZones = () => rendered.getLocalReport(draft.id)?.zones;
  return { ...rendered, getZones, getZoneNames: () => getZones()?.map(({ name }) => name) };
}

// React Native warns once that react-native-draggable-flatlist uses InteractionManager.
beforeAll(() => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
});

describe('zone list', () => {
  it.each([320, 390])(
    'describes a zone’s photos, note and condition at width %i',
    async (width) => {
      Dimensions.set({ window: { width, height: 844, scale: 3, fontScale: 1 } });

      await renderEditor();

      expect(screen.getByRole('button', { name: /Front/ })).toHaveAccessibleName(
        /2 photos.*Note.*Worn/
      );
    }
  );

  it('counts the inspected zones', async () => {
    await renderEditor();

    expect(screen.getByText('1 of 2 zones done')).toBeOnTheScreen();
  });

  it('loads only the thumbnail of a zone’s first photo', async () => {
    const services = createFakeServices();
    const getUri = jest.spyOn(services.photoFileStore, 'getUri');

    await renderEditor({}, services);

    expect(getUri.mock.calls).toEqual([[FRONT.photos[0].thumbnailFileName]]);
  });

  it('opens a tapped zone', async () => {
    const { getCurrentRoute } = await renderEditor();

    await fireEvent.press(screen.getByText('Rear'));

    expect(getCurrentRoute()).toMatchObject({ name: 'ZoneCapture', params: { zoneId: REAR.id } });
  });

  it('opens the camera on the first zone without photos', async () => {
    const { getCurrentRoute } = await renderEditor();

    await fireEvent.press(screen.getByText('Take photos'));

    expect(getCurrentRoute()).toMatchObject({ name: 'Camera', params: { zoneId: REAR.id } });
  });

  it.each([
    ['moveDown', 'Front'],
    ['moveUp', 'Rear'],
  ])('reorders through the %s accessibility action', async (actionName, zoneName) => {
    const { getZoneNames } = await renderEditor();

    await fireEvent(
      screen.getByRole('button', { name: new RegExp(zoneName) }),
      'accessibilityAction',
      {
        nativeEvent: { actionName },
      }
    );

    expect(getZoneNames()).toEqual(['Rear', 'Front']);
  });

  it('renames a zone', async () => {
    const { getZoneNames } = await renderEditor();
    await fireEvent.press(screen.getByText('Edit'));

    await fireEvent.press(screen.getByLabelText('Rename Rear'));
    await fireEvent.changeText(screen.getByLabelText('Zone name'), ' Tailgate ');
    await fireEvent.press(screen.getByText('Save'));

    await waitFor(() => expect(getZoneNames()).toEqual(['Front', 'Tailgate']));
  });

  it('keeps a typed name when the sheet is closed', async () => {
    const { getZoneNames } = await renderEditor();
    await fireEvent.press(screen.getByText('Edit'));
    await fireEvent.press(screen.getByLabelText('Rename Rear'));
    await fireEvent.changeText(screen.getByLabelText('Zone name'), 'Tailgate');

    await fireEvent.press(screen.getByLabelText('Close'));

    await waitFor(() => expect(getZoneNames()).toEqual(['Front', 'Tailgate']));
  });

  it('keeps the zone that moves under the second tap of a double tap', async () => {
    const { getZoneNames } = await renderEditor();
    await fireEvent.press(screen.getByText('Edit'));

    await pressTwice(screen.getByLabelText('Delete Front'), screen.getByLabelText('Delete Rear'));

    expect(getZoneNames()).toEqual(['Rear']);
  });

  it('deletes a zone', async () => {
    const { getZoneNames } = await renderEditor();
    await fireEvent.press(screen.getByText('Edit'));

    await fireEvent.press(screen.getByLabelText('Delete Front'));

    expect(getZoneNames()).toEqual(['Rear']);
  });

  it('restores a deleted zone with its content on Undo', async () => {
    const { getZones } = await renderEditor();
    await fireEvent.press(screen.getByText('Edit'));
    await fireEvent.press(screen.getByLabelText('Delete Front'));

    await fireEvent.press(screen.getByText('Undo'));

    expect(getZones()).toEqual([FRONT, REAR]);
  });
});

describe('adding zones', () => {
  it('adds several zones to an empty report without closing the sheet', async () => {
    const { getZoneNames } = await renderEditor({ type: 'free', zones: [] });
    await fireEvent.press(screen.getByText('Add zone'));

    await fireEvent.changeText(screen.getByLabelText('Zone name'), 'Bucket');
    await fireEvent(screen.getByLabelText('Zone name'), 'submitEditing');
    await screen.findByText('Added: Bucket');
    await fireEvent.press(screen.getByText('Controls'));

    expect(getZoneNames()).toEqual(['Bucket', 'Controls']);
  });

  it('adds the typed name on Done', async () => {
    const { getZoneNames } = await renderEditor();
    await fireEvent.press(screen.getByText('Add zone'));

    await fireEvent.changeText(screen.getByLabelText('Zone name'), 'Tow bar');
    await fireEvent.press(screen.getByText('Done'));

    await waitFor(() => expect(getZoneNames()).toEqual(['Front', 'Rear', 'Tow bar']));
  });

  it('rejects a blank name', async () => {
    await renderEditor();
    await fireEvent.press(screen.getByText('Add zone'));

    await fireEvent.press(screen.getByText('Add'));

    expect(await screen.findByText('Give this zone a name.')).toBeOnTheScreen();
  });

  it('replaces Add zone with the limit at 60 zones', async () => {
    await renderEditor({ zones: Array.from({ length: MAX_ZONES_PER_REPORT }, () => buildZone()) });

    expect(screen.getByText('This report already has 60 zones.')).toBeOnTheScreen();
    expect(screen.queryByText('Add zone')).toBeNull();
  });
});

describe('menu', () => {
  const linkedReport = buildLinkedSnapshot();

  it.each([
    ['Edit subject and client', { name: 'DraftDetails', params: { reportId: 'draft-1' } }],
    ['New report like this one', { name: 'ReportSetup', params: { sourceReportId: 'draft-1' } }],
    ['Open the original report', { name: 'ReportDetail', params: { reportId: linkedReport.id } }],
  ])('navigates on %s', async (label, expectedRoute) => {
    const { getCurrentRoute } = await renderEditor({ id: 'draft-1', linkedReport });
    await fireEvent.press(screen.getByLabelText('More actions'));

    await chooseSheetAction(label);

    await waitFor(() => expect(getCurrentRoute()).toMatchObject(expectedRoute));
  });

  it('deletes the draft after confirmation', async () => {
    const { getLocalReports, getRouteNames } = await renderEditor();
    await fireEvent.press(screen.getByLabelText('More actions'));
    await chooseSheetAction('Delete draft');
    await waitFor(() => expect(screen.queryByText('Edit subject and client')).toBeNull());

    await fireEvent.press(screen.getByRole('button', { name: 'Delete draft' }));

    await waitFor(() => expect(getRouteNames()).toEqual(['History']));
    expect(getLocalReports()).toEqual([]);
  });
});
