import { screen } from '@testing-library/react-native';

import { PhotoViewerScreen } from './PhotoViewerScreen';
import {
  buildDraft,
  buildLinkedSnapshot,
  buildPhoto,
  buildPhotoDetail,
  buildReportDetail,
  buildZone,
  buildZoneDetail,
  renderScreen,
} from '../../../test-support';
import { pressButton } from '../../../test-support/pressButton';
import type { RenderOptions } from '../../../test-support/renderWithProviders';
import { layOutGallery } from '../../../test-support/zoomGallery';

const params = { reportId: 'report-1', photoId: 'photo-1' };
const photo = buildPhoto({
  id: params.photoId,
  takenAt: '2027-01-09T12:00:00',
  damageMarkers: [{ x: 0.5, y: 0.5 }],
});
const zones = [
  buildZone({ name: 'Front', photos: [buildPhoto()] }),
  buildZone({ name: 'Rear', photos: [photo] }),
  buildZone({ name: 'Rims', photos: [buildPhoto({ captureSource: 'library' })] }),
];

async function renderViewer(options: RenderOptions, isEarlier = false) {
  await renderScreen('PhotoViewer', PhotoViewerScreen, {
    params: { ...params, isEarlier },
    ...options,
  });
  await layOutGallery();
}

function renderDraftViewer() {
  return renderViewer({ localReports: [buildDraft({ id: params.reportId, zones })] });
}

describe('PhotoViewerScreen', () => {
  it('opens on the requested photo with its zone and time', async () => {
    await renderDraftViewer();

    expect(screen.getByRole('heading', { name: 'Rear' })).toBeOnTheScreen();
    expect(screen.getByText('Taken 9 January 2027, 12:00')).toBeOnTheScreen();
    expect(screen.getByText('Photo 2 of 3')).toBeOnTheScreen();
  });

  it('draws the damage markers', async () => {
    await renderDraftViewer();

    expect(screen.getByTestId('damage-marker', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('continues into the next zone', async () => {
    await renderDraftViewer();

    await pressButton('Next');

    expect(await screen.findByRole('heading', { name: 'Rims' })).toBeOnTheScreen();
    expect(screen.getByText(/^Imported/)).toBeOnTheScreen();
  });

  it('labels a photo of the linked report as earlier', async () => {
    const draft = buildDraft({ id: params.reportId, linkedReport: buildLinkedSnapshot({ zones }) });

    await renderViewer({ localReports: [draft] }, true);

    expect(screen.getByRole('heading', { name: 'Earlier · Rear' })).toBeOnTheScreen();
  });

  it('loads the original of a server photo, cached by its media key', async () => {
    const photoDetail = buildPhotoDetail({ id: params.photoId });
    const report = buildReportDetail({ zones: [buildZoneDetail({ photos: [photoDetail] })] });

    await renderViewer({ routes: { 'GET /reports/{id}': report } });

    const { url, key } = photoDetail.original;
    expect(screen.getByLabelText('Front')).toHaveProp('source', [{ uri: url, cacheKey: key }]);
  });

  it('explains that an uncached report needs a connection', async () => {
    await renderScreen('PhotoViewer', PhotoViewerScreen, { params, isOffline: true });

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  });
});
