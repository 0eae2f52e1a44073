import type { TFunction } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FieldPair } from '@/components/forms/Field';
import { TextField } from '@/components/forms/TextField';
import { useActionForm, type Binding, type FormStatus } from '@/components/forms/use-action-form';
import { PIN_DIGITS, isPin } from '@/lib/domain/staff/pins';

export const NO_NEW_PIN = { newPin: '', pinAgain: '' };

const pinRule = (t: TFunction, mayBeBlank = false) =>
  z.string().refine((typed) => isPin(typed) || (mayBeBlank && !typed), t('staff.refused.pinDigits', PIN_DIGITS));

/** A PIN is typed twice, since it is not shown. */
export const newPinSchema = (t: TFunction, mayBeBlank = false) =>
  z
    .object({ newPin: pinRule(t, mayBeBlank), pinAgain: z.string() })
    .refine(({ newPin, pinAgain }) => newPin === pinAgain, {
      path: ['pinAgain'],
      error: t('staff.refused.pinsDiffer'),
    });

export function PinField(props: ComponentProps<typeof TextField>): ReactElement {
  return <TextField secureTextEntry inputMode="numeric" {...props} />;
}

interface PinForm {
  form: FormStatus;
  /** For its one PinField. */
  field: Omit<ComponentProps<typeof TextField>, 'label'>;
}

export function usePinForm(check: (pin: string) => Promise<void>): PinForm {
  const { t } = useTranslation();
  const form = useActionForm({
    schema: z.object({ pin: pinRule(t) }),
    defaults: { pin: '' },
    // The digits are hidden, so a wrong PIN is typed afresh.
    save: ({ pin }): Promise<void> => check(pin).finally(() => form.fill({ pin: '' })),
  });
  return { form, field: { autoFocus: true, onSubmitEditing: form.submit, ...form.bind('pin') } };
}

interface NewPinFieldsProps {
  bind(name: keyof typeof NO_NEW_PIN): Binding<string>;
  mayBeBlank?: boolean;
}

export function NewPinFields({ bind, mayBeBlank }: NewPinFieldsProps): ReactElement {
  const { t } = useTranslation();
  const hint = mayBeBlank ? t('staff.pin.keepHint') : t('staff.pin.hint', PIN_DIGITS);
  return (
    <FieldPair>
      <PinField label={t('staff.pin.new')} hint={hint} {...bind('newPin')} />
      <PinField label={t('staff.pin.again')} {...bind('pinAgain')} />
    </FieldPair>
  );
}
