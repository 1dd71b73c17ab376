import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

import { clearFileCache } from './fileCache';
import { pdfSharing } from './pdfSharing';
import { photoPicker } from './photoPicker';
import { writeImageFile } from '../../../test-support/device/fakeImageManipulator';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock('expo-image-picker');
jest.mock('expo-sharing');
jest.mock('expo-image-manipulator', () =>
  jest.requireActual('../../../test-support/device/fakeImageManipulator')
);

it('deletes the last shared PDF', async () => {
  await pdfSharing.sharePdf('https://example.com/report', 'report.pdf');
  const [[pdfUri]] = jest.mocked(shareAsync).mock.calls;

  await clearFileCache();

  expect(new File(pdfUri).exists).toBe(false);
});

it('leaves neither a picked logo nor its source', async () => {
  const size = { width: 600, height: 200 };
  const sourceFile = writeImageFile(size);
  const assets = [{ uri: sourceFile.uri, ...size }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  const logoFile = (await photoPicker.pickLogo()) as File;

  await clearFileCache();

  expect([sourceFile.exists, logoFile.exists]).toEqual([false, false]);
});

it('clears the disk cache of server images', async () => {
  jest.mocked(Image.clearDiskCache).mockClear();

  await clearFileCache();

  expect(Image.clearDiskCache).toHaveBeenCalled();
});
