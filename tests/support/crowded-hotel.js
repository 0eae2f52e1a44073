/** A backup that is hard to lay out: long names, ten-digit amounts and a room in every state, as of NOW. */
const NOW = '2027-06-10T08:00:00.000Z';
const RATE = 1_234_567_000;
const day = (date, hour = '07') => `2027-06-${date}T${hour}:00:00.000Z`;

const room = (number, name, housekeeping = 'clean') => ({
  id: `room-${number}`,
  name,
  type: 'Family bungalow with garden view',
  capacity: 4,
  rateNight: RATE,
  rateHour: 150_000,
  rateMonth: 9_000_000_000,
  housekeeping,
});

const stay = (id, roomNumber, guestNumber, status, from, to) => ({
  id,
  roomId: `room-${roomNumber}`,
  guestId: `guest-${guestNumber}`,
  channelId: 'channel-1',
  commissionPct: 15,
  rateType: 'night',
  rate: RATE,
  plannedStart: day(from),
  plannedEnd: day(to, '04'),
  actualIn: status === 'reserved' ? undefined : day(from),
  actualOut: status === 'checked_out' ? day(to, '04') : undefined,
  status,
});

const charge = (id, stayId, kind, description, qty, unitPrice) => ({
  id,
  stayId,
  kind,
  description,
  qty,
  unitPrice,
  taxRate: 10,
  date: day('08'),
});

const payment = (id, stayId, kind, method, amount) => ({ id, stayId, kind, method, amount, at: day('09') });

const tables = {
  property: [
    {
      id: 'property',
      name: 'Nhà nghỉ Hoa Sen Vàng bên bờ sông Thu Bồn, Hội An',
      address: '128 Nguyễn Phúc Chu\nHội An',
      taxId: '4001234567',
      currency: 'VND',
      currencyDigits: 0,
      timeZone: 'Asia/Ho_Chi_Minh',
    },
  ],
  taxSettings: [{ pricesIncludeTax: false, defaultRate: 10, label: 'VAT' }],
  rooms: [
    room(1, '101'),
    room(2, '102'),
    room(3, 'Riverside honeymoon suite'),
    room(4, '104', 'dirty'),
    room(5, '105', 'out_of_order'),
    room(6, '106'),
    room(7, '107'),
    room(8, '108'),
  ],
  guests: [
    {
      id: 'guest-1',
      fullName: 'María de los Ángeles Fernández-Villaverde y Ochoa',
      idType: 'passport',
      idNumber: 'XDA1234567',
      nationality: 'Spain',
      phone: '+34 600 123 456',
    },
    { id: 'guest-2', fullName: 'Nguyễn Thị Phương Thảo' },
    { id: 'guest-3', fullName: 'Ben Okafor' },
  ],
  stays: [
    stay('stay-in', 1, 1, 'checked_in', '08', '12'),
    stay('stay-overdue', 2, 2, 'checked_in', '08', '09'),
    stay('stay-booked', 3, 3, 'reserved', '10', '13'),
    stay('stay-left', 4, 1, 'checked_out', '07', '08'),
    stay('stay-twin-1', 6, 2, 'checked_in', '09', '11'),
    stay('stay-twin-2', 6, 3, 'checked_in', '09', '12'),
    stay('stay-unpaid', 7, 2, 'reserved', '09', '11'),
  ],
  charges: [
    { ...charge('charge-1', 'stay-in', 'room', '', 4, RATE), label: 'night' },
    charge('charge-2', 'stay-in', 'service', 'Airport transfer for four, with two surfboards', 2.5, 400_000_000),
    charge('charge-3', 'stay-in', 'extra', 'Minibar', 1, 9_999_999_999),
    charge('charge-4', 'stay-overdue', 'room', '', 1, RATE),
    charge('charge-5', 'stay-left', 'room', '', 1, RATE),
  ],
  payments: [
    payment('payment-1', 'stay-in', 'deposit', 'transfer', 2_000_000_000),
    payment('payment-2', 'stay-in', 'refund', 'cash', 1_000_000_000),
    payment('payment-3', 'stay-booked', 'deposit', 'card', 3_000_000_000),
    payment('payment-4', 'stay-left', 'payment', 'cash', 2_500_000_000),
  ],
  voids: [{ id: 'void-1', stayId: 'stay-in', targetId: 'charge-3', reason: 'Wrong guest', at: day('09') }],
  channels: [{ id: 'channel-1', name: 'Indochina Riverside Tours and Travel', commissionPct: 15 }],
  expenses: [{ id: 'expense-1', date: '2027-06-05', category: 'Repairs', amount: 4_500_000_000, note: 'New roof' }],
  bikes: [{ id: 'bike-1', plate: '92-C1 123.45', model: 'Honda Vision', dailyRate: 1_500_000_000, status: 'rented' }],
  bikeRentals: [
    {
      id: 'rental-1',
      bikeId: 'bike-1',
      stayId: 'stay-in',
      guestId: 'guest-1',
      start: day('09'),
      dailyRate: 1_500_000_000,
      deposit: 0,
    },
  ],
  quarantine: [
    { id: 'lost-1', table: 'guests', rawJson: '{"id":"guest-9","fullName:', error: 'unreadable', foundAt: day('09') },
  ],
};

const crowdedHotel = { version: 1, createdAt: NOW, tables };

module.exports = { NOW, crowdedHotel };
