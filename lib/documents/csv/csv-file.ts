import { unparse } from 'papaparse';
import type { OutgoingFile } from '@/lib/device/save-file-types';
import type { DayRange } from '@/lib/domain/reports/range';

type Cell = string | number | undefined;

export type Column<Item> = [heading: string, cellOf: (item: Item) => Cell];

export function tableOf<Item>(items: Item[], columns: Column<Item>[]): Cell[][] {
  return [columns.map(([heading]) => heading), ...items.map((item) => columns.map(([, cellOf]) => cellOf(item)))];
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
