import { useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Flexible, Inline } from '@/components/ui/Layout';
import { RevealContext } from '@/components/ui/Scroller';
import { Text } from '@/components/ui/Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

function FieldError({ message }: { message: string }): ReactElement {
  const reveal = useContext(RevealContext);
  const place = useRef<View>(null);
  useEffect(() => reveal(place.current), [reveal, message]);
  return (
    <View ref={place} collapsable={false}>
      <Text variant="caption" tone="red" role="alert" testID="field-error">
        {message}
      </Text>
    </View>
  );
}

/** A label above an input, and its hint or its error below. */
export function Field({ label, hint, error, children }: Partial<FieldProps> & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      {label !== undefined && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <FieldError message={error} />
      ) : (
        !!hint && (
          <Text variant="caption" tone="neutral">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

/** Two short fields side by side, or with large text, one under the other. */
export function FieldPair({ children: [left, right] }: { children: [ReactNode, ReactNode] }): ReactElement {
  return (
    <Inline wrap gap="md" style={{ alignItems: 'flex-start' }}>
      <Flexible least={120}>{left}</Flexible>
      <Flexible least={120}>{right}</Flexible>
    </Inline>
  );
}
