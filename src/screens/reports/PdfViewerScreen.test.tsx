import { screen, waitFor } from '@testing-library/react-native';

import { PdfViewerScreen } from './PdfViewerScreen';
import { buildMediaLink, buildReportDetail, renderScreen } from '../../../test-support';
import { pressButton } from '../../../test-support/pressButton';
import { layOutGallery } from '../../../test-support/zoomGallery';

async function renderViewer(report = buildReportDetail()) {
  const rendered = await renderScreen('PdfViewer', PdfViewerScreen, {
    params: { reportId: report.id },
    routes: { 'GET /reports/{id}': report, 'GET /media/{key}/link': buildMediaLink() },
  });
  await layOutGallery();
  return rendered;
}

describe('PdfViewerScreen', () => {
  it('opens on the first page', async () => {
    await renderViewer();

    expect(screen.getByText('Page 1 of 2')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous' })).toBeDisabled();
  });

  it('stops at the last page', async () => {
    await renderViewer();

    await pressButton('Next');

    expect(await screen.findByText('Page 2 of 2')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  it('shares the PDF', async () => {
    const { services } = await renderViewer();

    await pressButton('Share PDF');

    await waitFor(() => expect(services.pdfSharing.sharePdf).toHaveBeenCalledTimes(1));
  });

  it('shows an error when sharing fails offline', async () => {
    const { setOnline } = await renderViewer();
    await setOnline(false);

    await pressButton('Share PDF');

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  });
});
