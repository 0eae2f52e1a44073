import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import { dayOf } from '@/lib/domain/time/calendar';
import { currentInstant } from '@/lib/hooks/use-now';
import { useWords } from '@/lib/hooks/use-property';
import type { ClockInputProps } from './clock-input-types';
import { InputButton } from './InputButton';

export function ClockInput({ mode, label, value, onChange }: ClockInputProps): ReactElement {
  const { t, format } = useWords();
  const { i18n } = useTranslation();
  const { dark } = useTheme();
  const day = (mode === 'date' && value) || dayOf(currentInstant(), format.zone);
  // The picker shows a wall time as if it were UTC, so that the phone's own zone never shifts it.
  const picker = {
    mode,
    timeZoneName: 'UTC',
    value: new Date(`${day}T${(mode === 'time' && value) || '12:00'}:00.000Z`),
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(mode === 'date' ? picked.toISOString().slice(0, 10) : picked.toISOString().slice(11, 16)),
  };

  if (Platform.OS === 'ios' && value) {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        locale={i18n.language}
        themeVariant={dark ? 'dark' : 'light'}
        accessibilityLabel={label}
      />
    );
  }
  // iOS's picker cannot be blank, so there a tap gives it a value to start from.
  const open = (): void =>
    Platform.OS === 'ios'
      ? picker.onValueChange(undefined, picker.value)
      : DateTimePickerAndroid.open({ ...picker, is24Hour: true });
  const text = value && mode === 'date' ? format.day(value) : value;
  return (
    <InputButton
      label={label}
      text={text || t('input.choose')}
      icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
      onPress={open}
    />
  );
}
