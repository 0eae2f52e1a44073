import type { ReactElement } from 'react';
import { ChannelField } from '@/components/channels/ChannelField';
import { CheckField, ChoiceField } from '@/components/forms/ChoiceField';
import { Collapsed } from '@/components/forms/Collapsed';
import { Field, FieldPair } from '@/components/forms/Field';
import { FormScreen } from '@/components/forms/FormFrame';
import { PickerField } from '@/components/forms/PickerField';
import { TextField } from '@/components/forms/TextField';
import { GuestFinder } from '@/components/guests/GuestFinder';
import { RoomNotice } from '@/components/rooms/RoomNotice';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chip';
import { outcomeSentence } from '@/lib/documents/line-wording';
import { joinDetails, roomDetails } from '@/lib/documents/wording';
import { arrivalOf } from '@/lib/domain/stays/booking-times';
import { offeredRateTypes } from '@/lib/domain/stays/rates';
import { useGuest } from '@/lib/hooks/use-guests';
import { useWords } from '@/lib/hooks/use-property';
import { useBoard, useRoomClosure } from '@/lib/hooks/use-rooms';
import { EarlyArrivalField } from './BilledTimeFields';
import { PayerField } from './ChannelAndPayerSheets';
import { ReservationMoney } from './ReservationMoney';
import { RoomConflict } from './RoomConflict';
import { StayDatesFields } from './StayDatesFields';
import { useBookingStart, type BookingParams } from './use-booking-start';
import { useReservationForm, type Reservation } from './use-reservation-form';

function RoomFields({ reservation }: { reservation: Reservation }): ReactElement {
  const words = useWords();
  const { t } = words;
  const closureOf = useRoomClosure();
  const { form, room, times } = reservation;
  const options = useBoard()
    .tiles.filter((tile) => !tile.room.archived)
    .map(({ room: each, state }) => ({
      value: each.id,
      label: each.name,
      details: () =>
        joinDetails(t(closureOf(each) ? 'rooms.closed.short' : `rooms.state.${state}`), roomDetails(words, each)),
    }));
  const offered = room ? offeredRateTypes(room) : [];
  return (
    <>
      <FieldPair>
        <PickerField
          label={t('rooms.room')}
          options={room?.archived ? [{ value: room.id, label: room.name }, ...options] : options}
          {...form.bind('roomId')}
          onChange={reservation.chooseRoom}
        />
        <Field label={t('stays.atDesk')}>
          <CheckField
            label={t('stays.checkInNow')}
            value={times.walkInAt !== undefined}
            onChange={reservation.setCheckInNow}
          />
        </Field>
      </FieldPair>
      {room && <RoomNotice room={room} />}
      <Field
        hint={room && offered.length === 0 ? t('stays.refused.rateNotOffered') : undefined}
        error={form.bind('rateType').error}
      >
        <Chips
          label={t('stays.rateType')}
          options={offered.map((value) => ({ value, label: t(`stays.rateTypes.${value}`) }))}
          value={times.rateType}
          onChange={reservation.chooseRateType}
        />
      </Field>
    </>
  );
}

function TimeFields({ reservation }: { reservation: Reservation }): ReactElement {
  const { t } = useWords();
  const { form, times, isPast, isHere, retime } = reservation;
  const arrival = arrivalOf(times);
  return (
    <StayDatesFields
      offer={reservation.offer}
      start={{ ...form.bind('start'), value: arrival }}
      end={form.bind('end')}
      fixedStart={times.walkInAt !== undefined}
      onTyped={reservation.noteTyped}
    >
      {isPast && (
        <ChoiceField
          label={t('stays.past.question')}
          options={(['yes', 'no'] as const).map((value) => ({ value, label: t(`stays.past.${value}`) }))}
          {...form.bind('arrived')}
          onChange={(arrived) => retime({ arrived })}
        />
      )}
      {isHere && (
        <EarlyArrivalField
          rateType={times.rateType}
          arrival={arrival}
          value={times.earlyArrival}
          onChange={(earlyArrival) => retime({ earlyArrival })}
        />
      )}
    </StayDatesFields>
  );
}

export function ReservationScreen({ guestId, ...params }: BookingParams & { guestId?: string }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const reservation = useReservationForm(useBookingStart(params), useGuest(guestId));
  const { form, outcome, isHere, times } = reservation;

  const action = t(isHere ? 'stays.saveAndCheckIn' : 'stays.saveReservation');
  const amount = outcome.result?.amount ?? form.read?.booking.deposit?.amount;
  return (
    <FormScreen
      title={t('stays.new')}
      form={form}
      needsManager={outcome.needsManager}
      sentence={amount && isHere && outcome.result ? outcomeSentence(words, outcome.result) : undefined}
      saveLabel={
        amount
          ? t(times.walkInAt ? 'stays.withPayment' : 'stays.withDeposit', { action, amount: format.money(amount) })
          : action
      }
    >
      <Card>
        <GuestFinder
          guest={reservation.guest}
          onChoose={reservation.setGuest}
          bind={form.bind}
          lacking={reservation.lacking}
          scan={form.bind('scan')}
        />
        <RoomFields reservation={reservation} />
        <TimeFields reservation={reservation} />
        <RoomConflict refusal={reservation.refusal} />
        <ReservationMoney reservation={reservation} />
        <ChannelField {...form.bind('channelId')} />
        <Collapsed label={t('stays.more')}>
          <TextField label={t('stays.adults')} inputMode="numeric" selectTextOnFocus {...form.bind('adults')} />
          <PayerField {...form.bind('payer')} />
        </Collapsed>
      </Card>
    </FormScreen>
  );
}
