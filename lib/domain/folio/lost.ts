import type { Books } from '../books/books';
import { isTaxLost } from '../books/property';
import type { BikeRental } from '../records/bikes';
import type { QuarantineRecord } from '../records/quarantine';
import { FOLIO_TABLES, TABLE_NAMES } from '../records/tables';
import type { Stay } from '../records/stays';
import { ledgerOf } from './ledger';

const OTHER_TABLES: string[] = TABLE_NAMES.filter((table) => !FOLIO_TABLES.some((each) => each === table));

// A row whose table cannot be told may have been a folio's too.
export const wasOnAFolio = ({ table }: QuarantineRecord): boolean => !OTHER_TABLES.includes(table);

/** Whether a row that was set aside may be this folio's. A line of no known folio may be of any that was there then. */
export function mayHaveLostRows(books: Books, id: string, stay?: Stay, rental?: BikeRental): boolean {
  const wasThere = (moment: string): boolean =>
    stay?.createdAt
      ? stay.createdAt <= moment
      : [stay?.updatedAt, rental?.start, ledgerOf(books, id).firstAt].some((at) => at && at <= moment);
  const mayBeOwn = ({ table, stayId, foundAt }: QuarantineRecord): boolean => {
    if (stayId !== undefined) return stayId === id || stayId === stay?.id;
    return table === 'stays' || table === 'bikeRentals' ? !stay && !rental : wasThere(foundAt);
  };
  const isQuotedUntaxed = stay?.status === 'reserved' && isTaxLost(books);
  return isQuotedUntaxed || books.all('quarantine').some((record) => wasOnAFolio(record) && mayBeOwn(record));
}
