import type { ReactElement } from 'react';
import { MethodField, OverpaymentField } from '@/components/folio/MoneyFields';
import { DateField } from '@/components/forms/DateField';
import { FieldPair } from '@/components/forms/Field';
import { MoneyField, TextField } from '@/components/forms/TextField';
import { useIsManager } from '@/lib/hooks/use-access';
import { useWords } from '@/lib/hooks/use-property';
import type { Reservation } from './use-reservation-form';

/** The price that is agreed, and what the guest pays with the booking. */
export function ReservationMoney({ reservation }: { reservation: Reservation }): ReactElement {
  const { t, format } = useWords();
  const isManager = useIsManager();
  const { form, listed, times, isPast, isLowered, excess } = reservation;
  const { values } = form;
  const price = (
    <MoneyField
      label={t(listed.firstHours ? 'stays.price.hourAfter' : `stays.price.per.${times.rateType}`)}
      testID="price"
      placeholder={format.typed(listed.rate)}
      {...form.bind('rate')}
      value={values.rate ?? format.typed(listed.rate)}
    />
  );
  const deposit = (
    <MoneyField
      label={t(times.walkInAt ? 'stays.paidNow' : 'stays.deposit')}
      testID="deposit"
      {...form.bind('deposit')}
    />
  );
  return (
    <>
      {listed.firstHours ? (
        <>
          <FieldPair>
            <MoneyField
              label={t('stays.price.firstHours', { count: listed.firstHours.hours })}
              placeholder={format.typed(listed.firstHours.price)}
              {...form.bind('firstPrice')}
              value={values.firstPrice ?? format.typed(listed.firstHours.price)}
            />
            {price}
          </FieldPair>
          {deposit}
        </>
      ) : (
        <FieldPair>
          {price}
          {deposit}
        </FieldPair>
      )}
      {isLowered && !isManager && (
        <TextField label={t('stays.price.whyLower')} testID="reason" {...form.bind('reason')} />
      )}
      <OverpaymentField excess={excess} {...form.bind('overpayment')} fill={form.fill} />
      {values.deposit.trim() !== '' && (
        <>
          <MethodField narrow {...form.bind('method')} />
          {isPast && <DateField label={t('stays.past.paidOn')} {...form.bind('depositDay')} />}
        </>
      )}
    </>
  );
}
