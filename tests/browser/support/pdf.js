const { readFileSync } = require('node:fs');

/** Runs in the browser, because unpdf's build of PDF.js needs Node 22. */
async function readPages({ library, base64 }) {
  const { getDocument } = await import(URL.createObjectURL(new Blob([library], { type: 'text/javascript' })));
  const pdf = await getDocument({ data: atob(base64) }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    pages.push(items.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join(''));
  }
  return pages;
}

/** Prints the page that the app last sent to the print dialog, and gives the PDF with its text. */
async function printedPdf(page) {
  const html = await page.getByTestId('print-frame').last().getAttribute('srcdoc');
  const sheet = await page.context().newPage();
  await sheet.setContent(html);
  const bytes = await sheet.pdf({ preferCSSPageSize: true });
  const library = readFileSync(require.resolve('unpdf/pdfjs'), 'utf8');
  const pages = await sheet.evaluate(readPages, { library, base64: bytes.toString('base64') });
  await sheet.close();
  return { bytes, pages, text: pages.join(' ').replace(/\s+/g, ' ') };
}

module.exports = { printedPdf };
