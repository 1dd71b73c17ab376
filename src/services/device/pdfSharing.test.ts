import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { pdfSharing } from './pdfSharing';

jest.mock('expo-sharing');

const PDF_URL = 'https://example.com/report';

afterEach(() => jest.mocked(shareAsync).mockClear());

it('shares the downloaded file under fileName', async () => {
  await pdfSharing.sharePdf(PDF_URL, 'Entrée #4.pdf');

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/Entr%C3%A9e%20%234\.pdf$/), {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

it('keeps only the last shared PDF', async () => {
  await pdfSharing.sharePdf(PDF_URL, 'first.pdf');

  await pdfSharing.sharePdf(PDF_URL, 'second.pdf');

  const sharedFiles = jest.mocked(shareAsync).mock.calls.map(([uri]) => new File(uri));
  expect(sharedFiles.map((file) => file.exists)).toEqual([false, true]);
});

it('opens no share sheet when the download fails', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error('UnableToDownload'));

  await expect(pdfSharing.sharePdf(PDF_URL, 'report.pdf')).rejects.toThrow('UnableToDownload');

  expect(shareAsync).not.toHaveBeenCalled();
});
