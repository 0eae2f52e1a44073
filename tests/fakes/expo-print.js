/**
 * expo-print 57, after its Swift and Kotlin source: it writes a randomly named file into the cache's Print folder
 * and never removes it, defaults to US Letter, and reads `margins` on iOS only. The file is a PDF header and the HTML.
 */
const { randomUUID } = require('node:crypto');
const { Platform } = require('react-native');
const { File, Paths } = require('./expo-file-system');

const printer = {
  reset() {
    /** `failure`, while it holds an error, is what rendering rejects with. */
    Object.assign(printer, { jobs: [], failure: undefined });
  },
};

async function printToFileAsync({ html = '', width = 612, height = 792, margins, textZoom } = {}) {
  if (printer.failure) throw printer.failure;
  const file = new File(Paths.cache, 'Print', `${randomUUID()}.pdf`);
  file.create({ intermediates: true });
  file.write(`%PDF-1.4\n${html}`);
  // Android's web view follows the phone's font size unless it is told otherwise.
  const zoom = Platform.OS === 'ios' ? 100 : (textZoom ?? 130);
  printer.jobs.push({ html, width, height, zoom, margins: Platform.OS === 'ios' ? margins : undefined });
  return { uri: file.uri, numberOfPages: 1 };
}

printer.reset();

module.exports = { printToFileAsync, printer };
