import type { ReactElement } from 'react';
import { SPACE } from '@/lib/theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { Column, Inline } from './Layout';
import { Text } from './Text';

interface StepperProps {
  label: string;
  previousLabel: string;
  nextLabel: string;
  atEnd?: boolean;
  onStep(step: -1 | 1): void;
}

/** A label between two arrows, such as a month. */
export function Stepper({ label, previousLabel, nextLabel, atEnd, onStep }: StepperProps): ReactElement {
  return (
    <Card flush>
      <Inline>
        <Button kind="plain" icon="chevron-left" iconOnly label={previousLabel} onPress={() => onStep(-1)} />
        <Column grow style={{ paddingVertical: SPACE.xs }}>
          <Text variant="strong" centered aria-live="polite">
            {label}
          </Text>
        </Column>
        <Button
          kind="plain"
          icon="chevron-right"
          iconOnly
          label={nextLabel}
          disabled={atEnd}
          onPress={() => onStep(1)}
        />
      </Inline>
    </Card>
  );
}
