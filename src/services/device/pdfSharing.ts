import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { resetCacheDirectory } from './fileCache';
import type { PdfSharing } from '../../types/appServices';

export const pdfSharing: PdfSharing = {
  async sharePdf(url, fileName) {
    // On Android the receiving app reads the file after shareAsync resolves,
    // so a PDF is deleted only when the next one is shared, or at sign-out.
    const directory = resetCacheDirectory('shared-pdf');
    const file = await File.downloadFileAsync(url, new File(directory, fileName));
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
