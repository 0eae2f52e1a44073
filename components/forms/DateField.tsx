import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column, Flexible, Inline } from '@/components/ui/Layout';
import type { Day, WallTime } from '@/lib/domain/time/calendar';
import { ClockInput } from './ClockInput';
import { Field, type FieldProps } from './Field';
import type { Binding } from './use-action-form';

export const NARROWEST_DATE = 152;
const NARROWEST_TIME = 132;

interface DateFieldProps extends FieldProps, Binding<Day> {
  mode?: 'date' | 'time';
  /** Offers a way back to blank, which a phone's picker has not. */
  clearable?: boolean;
}

/** A day, or with mode "time", a time of day. */
export function DateField({
  mode = 'date',
  label,
  hint,
  error,
  value,
  onChange,
  clearable,
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={label} hint={hint} error={error}>
      <Inline>
        <Column grow>
          <ClockInput mode={mode} label={label} value={value} onChange={onChange} />
        </Column>
        {clearable && !!value && (
          <Button icon="close" iconOnly label={t('common.clear')} onPress={() => onChange('')} />
        )}
      </Inline>
    </Field>
  );
}

export function DateTimeField({ label, hint, error, value, onChange }: FieldProps & Binding<WallTime>): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={label} hint={hint} error={error}>
      <Inline wrap>
        <Flexible least={NARROWEST_DATE}>
          <ClockInput
            mode="date"
            label={t('common.datePart', { label })}
            value={value.day}
            onChange={(day) => onChange({ ...value, day })}
          />
        </Flexible>
        <Flexible least={NARROWEST_TIME}>
          <ClockInput
            mode="time"
            label={t('common.timePart', { label })}
            value={value.time}
            onChange={(time) => onChange({ ...value, time })}
          />
        </Flexible>
      </Inline>
    </Field>
  );
}
