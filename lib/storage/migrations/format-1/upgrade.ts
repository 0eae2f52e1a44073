import { invoiceLineOf } from '@/lib/domain/invoices/lines';
import { priceLine } from '@/lib/domain/money/arithmetic';
import { forBatch } from '@/lib/domain/records/batch';
import type { Invoice } from '@/lib/domain/records/invoices';
import { markId, type Mark } from '@/lib/domain/records/marks';
import { TABLE_SCHEMAS, type TableName, type Tables } from '@/lib/domain/records/tables';
import { isKnownZone } from '@/lib/domain/time/zone';
import { emptyFolio, oldFolios } from './balances';
import { carryLines, carryPayments } from './lines';
import type { Old, OldTables } from './schemas';
import { carryStay } from './stays';

function carryInvoice({ snapshot, ...invoice }: Old<'invoices'>): Invoice {
  if (!snapshot) return invoice;
  const { room, charges, incomplete } = snapshot;
  const lines = charges.map((charge) => {
    const span = charge.unitsReturned ? { from: 0, to: Math.ceil(charge.unitsReturned) } : undefined;
    return invoiceLineOf(
      { ...charge, span },
      priceLine(charge),
      charges.find(({ id }) => id === charge.targetId),
    );
  });
  return { ...invoice, snapshot: { ...snapshot, roomName: room?.name, lines, incomplete: incomplete || undefined } };
}

const deletionOf = ({ id, updatedAt, deviceId, deleted }: Old<'channels' | 'expenses'>): Mark[] =>
  deleted ? [{ id: markId('deleted', id), updatedAt, deviceId, kind: 'deleted', targetId: id, at: updatedAt }] : [];

export function toFormat2(old: OldTables): Tables {
  const { property = [], stays = [], rooms = [], bikeRentals = [], channels = [], expenses = [] } = old;
  const zone = property.map(({ timeZone }) => timeZone).find(isKnownZone) ?? 'UTC';
  const folios = oldFolios(old);
  const carried = new Map(
    stays.map((stay) => [stay.id, { stay, ...carryStay(stay, folios.get(stay.id) ?? emptyFolio(), zone) }]),
  );
  const rentals = new Map(bikeRentals.map((rental) => [rental.id, rental]));
  const lines = Array.from(folios, ([id, folio]) =>
    carryLines(folio, { stay: carried.get(id)?.stay, spans: new Map(carried.get(id)?.spans), rentals }),
  );

  const changed: Tables = {
    rooms,
    bikeRentals,
    channels,
    expenses,
    stays: Array.from(carried.values(), ({ booking }) => booking),
    stayChanges: Array.from(carried.values(), ({ change }) => change),
    charges: lines.flatMap(({ charges }) => charges),
    voids: lines.flatMap(({ voids }) => voids),
    payments: carryPayments(old.payments ?? [], old.shifts ?? [], zone),
    housekeeping: rooms.map((room) => ({ ...room, state: room.housekeeping })),
    marks: [...channels, ...expenses].flatMap(deletionOf),
    invoices: (old.invoices ?? []).map(carryInvoice),
  };
  // Through the schemas, which drop format 1's own fields and put the rest in the order that every desk has them in.
  const checked = Object.entries(changed).map(([table, rows]) => {
    const schema = forBatch(TABLE_SCHEMAS[table as TableName], rows.length);
    return [table, rows.map((row) => schema.parse(row))];
  });
  return { ...(old as Tables), ...Object.fromEntries(checked) };
}
