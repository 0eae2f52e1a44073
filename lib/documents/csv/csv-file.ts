import { unparse } from 'papaparse';
import type { OutgoingFile } from '@/lib/device/save-file-types';
import type { DayRange } from '@/lib/domain/time/range';
import { toWallTime, type Instant } from '@/lib/domain/time/calendar';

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

// Papa's own pattern misses a formula that has a line break in it. Cells that are numbers are never tested.
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;

export function csvFile(title: string, { first, last }: DayRange, table: Cell[][]): OutgoingFile {
  return {
    name: `${title} ${first} ${last}.csv`.replaceAll(' ', '_'),
    mimeType: 'text/csv',
    content: new TextEncoder().encode(BYTE_ORDER_MARK + unparse(table, { escapeFormulae: FORMULA })),
  };
}
