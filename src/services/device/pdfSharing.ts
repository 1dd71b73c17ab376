import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { PdfSharing } from '../../types/appServices';

export const pdfSharing: PdfSharing = {
  async sharePdf(url, fileName) {
    // On Android the receiving app reads the file after shareAsync resolves,
    // so a PDF is deleted only when the next one is shared.
    const directory = new Directory(Paths.cache, 'shared-pdf');
    if (directory.exists) directory.delete();
    directory.create();

    const file = await File.downloadFileAsync(url, new File(directory, fileName));
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
