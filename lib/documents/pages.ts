/**
 * iOS prints neither page counters nor repeated table headings, so a long document is cut into pages here.
 * Heights are in CSS pixels, and are guessed on the high side.
 */
const PAGE_HEIGHT = 930;
const LINE_HEIGHT = 20;
const ROW_PADDING = 15;

/** Of paragraphs in a column that many characters wide. */
export const textHeight = (paragraphs: string[], width: number): number =>
  paragraphs
    .flatMap((text) => text.split('\n'))
    .reduce((height, line) => height + LINE_HEIGHT * Math.ceil(line.length / width), 0);

export const rowHeight = (paragraphs: string[], width: number): number => ROW_PADDING + textHeight(paragraphs, width);

/** `headings` is what the first page and each later one take up before their rows. */
export function paginate<Row extends { height: number }>(
  rows: Row[],
  headings: { first: number; later: number },
): Row[][] {
  let page: Row[] = [];
  const pages = [page];
  let used = headings.first;
  for (const row of rows) {
    if (used + row.height > PAGE_HEIGHT) {
      pages.push((page = []));
      used = headings.later;
    }
    page.push(row);
    used += row.height;
  }
  return pages;
}
