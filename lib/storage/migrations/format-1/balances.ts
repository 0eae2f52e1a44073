import { createBooks } from '@/lib/domain/books/books';
import { sumEffects } from '@/lib/domain/folio/effects';
import { ledgerOf } from '@/lib/domain/folio/ledger';
import { counts } from '@/lib/domain/folio/lines';
import { priceLine, sumOf } from '@/lib/domain/money/arithmetic';
import type { Tables } from '@/lib/domain/records/tables';
import type { Old, OldTables } from './schemas';

/** A folio as format 1 read it. */
export interface OldFolio {
  charges: Old<'charges'>[];
  payments: Old<'payments'>[];
  voids: Old<'voids'>[];
  /** The lines of a version of a stay or a rental that gave way to another device's. */
  superseded: Set<string>;
}

export const emptyFolio = (): OldFolio => ({ charges: [], payments: [], voids: [], superseded: new Set() });

export function oldFolios({
  stays = [],
  bikeRentals = [],
  charges = [],
  payments = [],
  voids = [],
}: OldTables): Map<string, OldFolio> {
  const folios = new Map<string, OldFolio>();
  const folioOf = ({ stayId }: { stayId: string }): OldFolio => {
    const folio = folios.get(stayId) ?? emptyFolio();
    folios.set(stayId, folio);
    return folio;
  };
  for (const charge of charges) folioOf(charge).charges.push(charge);
  for (const payment of payments) folioOf(payment).payments.push(payment);
  for (const entry of voids) folioOf(entry).voids.push(entry);

  const sources = new Map<string | undefined, Old<'stays' | 'bikeRentals'>>(
    [...bikeRentals, ...stays].map((source) => [source.id, source]),
  );
  for (const line of [...charges, ...voids]) {
    const source = sources.get(line.sourceId);
    if (source?.lineIds?.includes(line.id) !== false) continue;
    // An older version from the line's own device was no rival: it is what damage left of the newer one.
    if (source.deviceId !== line.deviceId || source.updatedAt >= line.updatedAt) folioOf(line).superseded.add(line.id);
  }
  return folios;
}

export const oldVoidOf = ({ voids, superseded }: OldFolio, id: string | undefined): Old<'voids'> | undefined =>
  voids.find((entry) => entry.targetId === id && !superseded.has(entry.id));

/** A discount fell with the charge that it reduced, and with the refund that it came with. */
const oldChargeCounts = (folio: OldFolio, { id, targetId, refundId }: Old<'charges'>): boolean =>
  ![id, targetId, refundId].some((each) => (each && folio.superseded.has(each)) || oldVoidOf(folio, each));

/** A reservation's extras count here, though they are no longer owed before the guest arrives. */
export function keepsEveryBalance(before: OldTables, after: Tables): boolean {
  const books = createBooks(after);
  return [...oldFolios(before)].every(([id, folio]) => {
    const charges = folio.charges.filter((charge) => oldChargeCounts(folio, charge));
    const payments = folio.payments.filter((payment) => !oldVoidOf(folio, payment.id));
    const billed = (part: 'net' | 'tax'): number =>
      sumOf(charges, (charge) => (charge.kind === 'discount' ? -1 : 1) * priceLine(charge)[part]);
    const paid = sumOf(payments, ({ kind, amount }) => (kind === 'refund' ? -amount : amount));
    const { net, tax, revenue, balance } = sumEffects(ledgerOf(books, id).lines.filter(counts));
    return net === billed('net') && tax === billed('tax') && revenue === paid && balance === net + tax - paid;
  });
}
