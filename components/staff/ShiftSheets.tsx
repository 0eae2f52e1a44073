import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormSheet } from '@/components/forms/FormFrame';
import { MoneyField, TextField } from '@/components/forms/TextField';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { closeSheet, showToast } from '@/components/ui/overlays';
import { FigureRow } from '@/components/ui/Row';
import type { Shift } from '@/lib/domain/records/staff';
import { useRecordId } from '@/lib/hooks/use-action';
import { useWords } from '@/lib/hooks/use-property';
import { useCloseShift, useOpenShift, useShiftCash } from '@/lib/hooks/use-shifts';
import { cashDifference } from './cash-difference';

export function OpenShiftSheet(): ReactElement {
  const { t } = useWords();
  const id = useRecordId();
  const openShift = useOpenShift();
  const form = useActionForm({
    schema: z.object({ cash: useRules().money }),
    defaults: { cash: '' },
    async save({ cash }) {
      await openShift.run({ id, cash });
      closeSheet();
      showToast({ message: t('staff.shift.opened') });
    },
  });
  return (
    <FormSheet icon="cash-register" title={t('staff.shift.open')} form={form}>
      <MoneyField
        label={t('staff.shift.counted')}
        testID="amount"
        onSubmitEditing={form.submit}
        {...form.bind('cash')}
      />
    </FormSheet>
  );
}

export function CloseShiftSheet({ shift }: { shift: Shift }): ReactElement {
  const { t, format } = useWords();
  const rules = useRules();
  const { received, refunded, paidOut, backDated, expected } = useShiftCash(shift);
  const closeShift = useCloseShift();
  const form = useActionForm({
    schema: z.object({ cash: rules.money, note: rules.optionalNote }),
    defaults: { cash: '', note: '' },
    async save(values) {
      await closeShift.run({ id: shift.id, ...values });
      closeSheet();
      showToast({ message: t('staff.shift.closed') });
    },
  });
  const difference = form.read && cashDifference(form.read.cash, expected);
  return (
    <FormSheet
      icon="cash-register"
      title={t('staff.shift.close')}
      form={form}
      saveLabel={t('staff.shift.close')}
      sentence={difference && t(`staff.shift.result.${difference.kind}`, { amount: format.money(difference.size) })}
    >
      <Column gap="sm">
        <FigureRow label={t('staff.shift.openingCash')} value={format.money(shift.openingCash)} />
        <FigureRow label={t('staff.shift.received')} value={format.money(received)} />
        <FigureRow label={t('staff.shift.refunded')} value={format.money(0 - refunded)} />
        {paidOut > 0 && <FigureRow label={t('expenses.fromDrawer')} value={format.money(-paidOut)} />}
        <FigureRow strong label={t('staff.shift.expected')} value={format.money(expected)} testID="cash-expected" />
      </Column>
      {backDated > 0 && (
        <Notice tone="blue" message={t('staff.shift.backDated', { amount: format.money(backDated) })} />
      )}
      <MoneyField label={t('staff.shift.counted')} testID="amount" {...form.bind('cash')} />
      <TextField label={t('staff.shift.note')} multiline {...form.bind('note')} />
    </FormSheet>
  );
}
