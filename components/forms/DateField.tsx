import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Inline } from '@/components/ui/Layout';
import type { Day, WallTime } from '@/lib/domain/time/calendar';
import { ClockInput } from './ClockInput';
import { Field, type FieldProps } from './Field';
import type { Binding } from './use-action-form';

const styles = StyleSheet.create({ day: { flexGrow: 1, flexBasis: 152 }, time: { flexGrow: 1, flexBasis: 132 } });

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
        <View style={styles.day}>
          <ClockInput
            mode="date"
            label={t('common.datePart', { label })}
            value={value.day}
            onChange={(day) => onChange({ ...value, day })}
          />
        </View>
        <View style={styles.time}>
          <ClockInput
            mode="time"
            label={t('common.timePart', { label })}
            value={value.time}
            onChange={(time) => onChange({ ...value, time })}
          />
        </View>
      </Inline>
    </Field>
  );
}
