import type { ReactElement } from 'react';
import { Chips, type Option } from '@/components/ui/Chip';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Icon } from '@/components/ui/Icon';
import { Field, type FieldProps } from './Field';
import type { Binding } from './use-action-form';

interface ChoiceFieldProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: NoInfer<Value> | undefined;
  onChange(value: NoInfer<Value>): void;
}

export function ChoiceField<Value extends string>({ hint, error, ...chips }: ChoiceFieldProps<Value>): ReactElement {
  return (
    <Field label={chips.label} hint={hint} error={error}>
      <Chips {...chips} />
    </Field>
  );
}

/** A yes or no. The whole line can be tapped. */
export function CheckField({ label, hint, error, value, onChange }: FieldProps & Binding<boolean>): ReactElement {
  return (
    <Field error={error}>
      <Touchable
        role="checkbox"
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={{ justifyContent: 'center' }}
      >
        <Inline gap="md">
          <Icon
            name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
            tone={value ? 'brand' : 'neutral'}
            size={26}
          />
          <Column gap="none" grow>
            <Text variant="strong">{label}</Text>
            {!!hint && (
              <Text variant="caption" tone="neutral">
                {hint}
              </Text>
            )}
          </Column>
        </Inline>
      </Touchable>
    </Field>
  );
}
