import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useWords } from '@/lib/hooks/use-property';
import { noteActivity } from '@/lib/stores/staff-store';
import { useColors } from '@/lib/theme/paper-theme';
import { RADIUS } from '@/lib/theme/tokens';
import { Field, type FieldProps } from './Field';
import type { Binding } from './use-action-form';

type InputOptions = Pick<
  TextInputProps,
  | 'inputMode'
  | 'autoCapitalize'
  | 'autoFocus'
  | 'multiline'
  | 'placeholder'
  | 'secureTextEntry'
  | 'selectTextOnFocus'
  | 'onSubmitEditing'
  | 'testID'
>;

type TextFieldProps = FieldProps & Binding<string> & InputOptions;

// Under 16, a phone's browser zooms in on the input.
const styles = StyleSheet.create({
  input: { minHeight: 46, fontSize: 16 },
  multiline: { minHeight: 80 },
  outline: { borderRadius: RADIUS.control },
});

function Input({ label, value, onChange, error, ...options }: Omit<TextFieldProps, 'hint'>): ReactElement {
  const { page } = useColors();
  return (
    <TextInput
      mode="outlined"
      dense
      aria-label={label}
      autoCorrect={false}
      autoComplete="off"
      {...options}
      value={value}
      onChangeText={(text) => {
        noteActivity();
        onChange(text);
      }}
      error={Boolean(error)}
      outlineStyle={styles.outline}
      style={[styles.input, options.multiline && styles.multiline, { backgroundColor: page }]}
    />
  );
}

export function TextField({ hint, ...input }: TextFieldProps): ReactElement {
  return (
    <Field label={input.label} hint={hint} error={input.error}>
      <Input {...input} />
    </Field>
  );
}

/** A quantity or a percentage. */
export function NumberField(props: TextFieldProps): ReactElement {
  return <TextField inputMode="decimal" selectTextOnFocus {...props} />;
}

export function MoneyField({ label, ...props }: TextFieldProps): ReactElement {
  const { format } = useWords();
  return <NumberField label={`${label} (${format.style.sign})`} {...props} />;
}

export function SearchField({
  label,
  ...binding
}: Binding<string> & { label?: string; autoFocus?: boolean }): ReactElement {
  const { t } = useTranslation();
  const text = label ?? t('common.search');
  return <Input label={text} placeholder={text} inputMode="search" autoCapitalize="none" {...binding} />;
}
