const { parse } = require('papaparse');

/** An exported file's rows by heading. Throws unless it is well-formed UTF-8 CSV with a byte order mark. */
function readCsv(bytes) {
  const text = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(bytes);
  if (text[0] !== '\ufeff') throw new Error('No byte order mark');
  const { data, errors } = parse(text.slice(1), { header: true, delimiter: ',' });
  if (errors.length > 0) throw new Error(errors[0].message);
  return data;
}

/** The sum of a column in cents, as a spreadsheet would make it. A cell that is not a plain number gives NaN. */
const centsIn = (rows, heading = 'Amount (USD)') =>
  rows.reduce((sum, row) => sum + (/^-?\d+(\.\d+)?$/.test(row[heading]) ? Math.round(row[heading] * 100) : NaN), 0);

module.exports = { readCsv, centsIn };
