import type { ReactElement } from 'react';
import { ChannelField } from '@/components/channels/ChannelField';
import { MethodField } from '@/components/folio/MoneyFields';
import { CheckField, ChoiceField } from '@/components/forms/ChoiceField';
import { FieldPair } from '@/components/forms/Field';
import { FormScreen } from '@/components/forms/FormFrame';
import { PickerField } from '@/components/forms/PickerField';
import { MoneyField, TextField } from '@/components/forms/TextField';
import { GuestFinder } from '@/components/guests/GuestFinder';
import { Card } from '@/components/ui/Card';
import { joinDetails, roomDetails } from '@/lib/documents/wording';
import { offeredRateTypes, rateOf } from '@/lib/domain/stays/rates';
import type { Day } from '@/lib/domain/time/calendar';
import { useGuest } from '@/lib/hooks/use-guests';
import { useWords } from '@/lib/hooks/use-property';
import { useBoard } from '@/lib/hooks/use-rooms';
import { RoomConflict } from './RoomConflict';
import { StayDatesFields } from './StayDatesFields';
import { useReservationForm } from './use-reservation-form';

type ReservationParams = { roomId?: string; guestId?: string; day?: Day };

export function ReservationScreen({ roomId, guestId, day }: ReservationParams): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const tiles = useBoard().tiles.filter((tile) => !tile.room.archived);
  const roomWith = (id: string | undefined) => tiles.find((tile) => tile.room.id === id)?.room;
  const firstVacant = (tiles.find(({ state }) => state === 'vacant') ?? tiles[0])?.room;
  const reservation = useReservationForm({ room: roomWith(roomId) ?? firstVacant, guest: useGuest(guestId), day });
  const { form } = reservation;
  const { rateType, checkInNow, deposit } = form.values;
  const room = roomWith(form.values.roomId);
  const rate = room && rateOf(room, rateType);

  const action = t(checkInNow ? 'stays.saveAndCheckIn' : 'stays.saveReservation');
  const amount = form.read?.deposit?.amount;
  return (
    <FormScreen
      title={t('stays.new')}
      form={form}
      saveLabel={amount ? t('stays.withDeposit', { action, amount: format.money(amount) }) : action}
    >
      <Card>
        <GuestFinder guest={reservation.guest} onChoose={reservation.setGuest} bind={form.bind} />
      </Card>
      <Card>
        <FieldPair>
          <PickerField
            label={t('rooms.room')}
            options={tiles.map(({ room: each, state }) => ({
              value: each.id,
              label: each.name,
              details: () => joinDetails(t(`rooms.state.${state}`), roomDetails(words, each)),
            }))}
            {...form.bind('roomId')}
            onChange={(id) => reservation.chooseRoom(roomWith(id))}
          />
          <TextField label={t('stays.adults')} inputMode="numeric" selectTextOnFocus {...form.bind('adults')} />
        </FieldPair>
        <ChoiceField
          label={t('stays.rateType')}
          hint={room && rate === undefined ? t('stays.refused.rateNotOffered') : undefined}
          options={(room ? offeredRateTypes(room) : []).map((value) => ({
            value,
            label: t(`stays.rateTypes.${value}`),
          }))}
          {...form.bind('rateType')}
          onChange={reservation.chooseRateType}
        />
        <CheckField
          label={t('stays.checkInNow')}
          hint={t('stays.checkInNowHint')}
          value={checkInNow}
          onChange={reservation.setCheckInNow}
        />
        <StayDatesFields
          terms={{ rateType, rate: rate ?? 0 }}
          start={form.bind('start')}
          end={form.bind('end')}
          fixedStart={checkInNow}
        />
        <RoomConflict refusal={reservation.refusal} />
      </Card>
      <Card>
        <MoneyField
          label={t('stays.deposit')}
          hint={t('stays.depositHint')}
          testID="deposit"
          {...form.bind('deposit')}
        />
        {deposit.trim() !== '' && <MethodField {...form.bind('method')} />}
        <ChannelField {...form.bind('channelId')} />
      </Card>
    </FormScreen>
  );
}
