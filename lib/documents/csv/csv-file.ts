import { unparse } from 'papaparse';
import type { OutgoingFile } from '@/lib/device/save-file-types';
import type { DayRange } from '@/lib/domain/time/range';
import { toWallTime, type Instant } from '@/lib/domain/time/calendar';
import type { Words } from '../wording';

type Cell = string | number | undefined;

export type Column<Item> = [heading: string, cellOf: (item: Item) => Cell];

export function tableOf<Item>(items: Item[], columns: Column<Item>[]): Cell[][] {
  return [columns.map(([heading]) => heading), ...items.map((item) => columns.map(([, cellOf]) => cellOf(item)))];
}

/** Writes instants as 2027-06-10 14:00. */
export function wallClock(zone: string): (instant: Instant) => string {
  return (instant) => {
    const { day, time } = toWallTime(instant, zone);
    return `${day} ${time}`;
  };
}

// Without it, Excel reads accented letters in a legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';

// Not left to Papa, which would take the amount -10,05 for a formula and miss one that has a line break in it.
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;

// Some spreadsheets split at every kind of separator, which would set a formula free from the middle of a note.
const INNER_FORMULA = /[,;\t]\s*[=+\-@]/;

/** A spreadsheet that writes decimals with a comma expects semicolons between cells. */
export function csvFile({ format }: Words, title: string, { first, last }: DayRange, table: Cell[][]): OutgoingFile {
  const delimiter = format.style.decimal === ',' ? ';' : ',';
  const textOf = (cell: Cell = ''): string =>
    typeof cell === 'number' ? format.decimal(cell) : cell.replace(FORMULA, "'$&");
  const rows = table.map((row) => row.map(textOf));
  const text = unparse(rows, { delimiter, quotes: (cell) => INNER_FORMULA.test(cell) });
  return {
    name: `${title} ${first} ${last}.csv`.replaceAll(' ', '_'),
    mimeType: 'text/csv',
    content: new TextEncoder().encode(BYTE_ORDER_MARK + text),
  };
}
