import { File } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';
import { onA4, PAGE, stemOf, type Printable } from './print-page';
import { saveFile, shareFile } from './save-file';
import type { OutgoingFile } from './save-file-types';

/** expo-print takes margins as an option on iOS and from the CSS on Android. */
function pageOptions(html: string): FilePrintOptions {
  const { width, height, margin } = PAGE;
  // Without textZoom, Android prints in the phone's font size.
  if (Platform.OS !== 'ios') return { html: onA4(html, margin), width, height, textZoom: 100 };
  return { html: onA4(html, 0), width, height, margins: { top: margin, right: margin, bottom: margin, left: margin } };
}

async function renderPdf({ name, html }: Printable): Promise<OutgoingFile> {
  const { uri } = await printToFileAsync(pageOptions(html));
  const rendered = new File(uri);
  try {
    return { name: `${stemOf(name)}.pdf`, mimeType: 'application/pdf', content: await rendered.bytes() };
  } finally {
    rendered.delete();
  }
}

export async function sharePdf(printable: Printable): Promise<void> {
  await shareFile(await renderPdf(printable));
}

/** True once the file is written, and false if the user cancels. */
export async function savePdf(printable: Printable): Promise<boolean> {
  return saveFile(await renderPdf(printable));
}
