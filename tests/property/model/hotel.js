const { repeatsIn, sum, unvoided } = require('./facts');
const { roomOf } = require('./room');
const { neverCame, stayOf } = require('./stay');

const total = (facts, ...kinds) => sum(facts.filter(({ is }) => kinds.includes(is)));

const revenueOf = (facts) => total(facts, 'payment', 'applied') - total(facts, 'refund');

/** An extra is owed once the guest has come. What was booked goes with a guest who never does, and a fee only stands then. */
function chargesOn(facts, stay) {
  const stands = ({ booked, isFee }) => !stay || (neverCame(stay) ? !booked : !isFee);
  return facts
    .filter((fact) => fact.is === 'charge' && stands(fact))
    .map((charge) => {
      const off = sum(facts.filter(({ reduces }) => reduces === charge.id));
      return { ...charge, left: charge.amount - off, isOwed: stay?.status !== 'reserved' };
    });
}

function folioOf(folio, facts, stay, room) {
  const own = facts.filter((fact) => fact.folio === folio.id);
  const charges = chargesOn(own, stay);
  const items = [...room, ...charges];
  const billed = sum(items, ({ left, isOwed }) => (isOwed ? left : 0));
  const revenue = revenueOf(own);
  const moved = total(own, 'credit') - sum(facts.filter(({ is, source }) => is === 'credit' && source === folio.id));
  const opening = total(own, 'openingDebt') - total(own, 'openingCredit');
  const keptByPayers = total(own, 'kept');
  return {
    ...{ ...folio, stay, room, charges, billed, revenue, opening, keptByPayers },
    guest: folio.payer ? undefined : (stay?.guest ?? folio.guest),
    toCome: sum(items, ({ left }) => left) - billed,
    security: total(own, 'security') - total(own, 'applied', 'securityBack'),
    money: total(own, 'payment', 'security') - total(own, 'refund', 'securityBack'),
    refundable: revenue + moved + total(own, 'openingCredit'),
    writeOffs: total(own, 'writeOff'),
    owedBeforeWriteOffs: billed + opening - revenue - moved - keptByPayers,
    roundings: sum(room, ({ roundings }) => roundings),
  };
}

/** What a desk that has heard of these facts should show. */
function hotelOf(heard, now) {
  const standing = unvoided(heard);
  const repeats = repeatsIn(standing);
  const facts = standing.filter((fact) => !repeats.has(fact));
  const last = (subject) => facts.findLast(({ is }) => is === subject).value;
  const tax = last('tax');
  const stays = heard
    .filter(({ is }) => is === 'booking')
    .map((booking) =>
      stayOf(
        booking,
        facts.filter((fact) => fact.stay === booking.stay && fact !== booking),
      ),
    );
  const pieces = stays.flatMap((stay) => (stay.pieces = roomOf(stay, now, tax)));
  const opened = heard.filter(({ is }) => is === 'folio').map(({ value }) => [value.id, value]);
  const folios = [...new Map(opened).values()].map((folio) =>
    folioOf(
      folio,
      facts,
      stays.find(({ id }) => id === folio.stayId),
      pieces.filter((piece) => piece.folio === folio.id),
    ),
  );
  const rooms = new Map(facts.filter(({ is }) => is === 'rates').map(({ value }) => [value.id, value]));
  return { heard, standing, repeats, facts, tax, zone: last('zone'), rooms, stays, folios };
}

module.exports = { hotelOf, revenueOf };
