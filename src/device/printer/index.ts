/** Printing and PDFs through expo-print. */
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { FONT_FILES } from '@/constants/font-files';
import type { Printout } from '@/lib/letters/print-frame';

import type { Printer } from './types';

// What iOS rejects with when its print view is dismissed.
const CANCELLED = 'ERR_PRINT_INCOMPLETE';

function discard(): void {
  const folder = new Directory(Paths.cache, 'Print');
  if (folder.exists) folder.delete();
}

async function makePdf({ html, fileName, sheet }: Printout): Promise<string> {
  discard();
  const { width, height, margin } = sheet;
  // Android takes its margins from the page's own style.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const file = new File(
    (await printToFileAsync({ html, width, height, margins, textZoom: 100 })).uri
  );
  file.rename(`${fileName}.pdf`);
  return file.uri;
}

export const printer: Printer = {
  // The web view that prints can read none of the app's files.
  async fontUrl() {
    const font = await Asset.fromModule(FONT_FILES['GowunBatang-Regular']).downloadAsync();
    return `data:font/ttf;base64,${await new File(font.localUri ?? font.uri).base64()}`;
  },

  async print(printout) {
    await printAsync({ uri: await makePdf(printout) }).catch((error: { code?: string }) => {
      if (error.code !== CANCELLED) throw error;
    });
  },

  sharePdf: async (printout) =>
    shareAsync(await makePdf(printout), { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),

  discard,
};
