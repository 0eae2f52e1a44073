import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useActionForm } from '@/components/forms/use-action-form';
import { closeSheet } from '@/components/ui/overlays';
import type { Posted } from '@/lib/actions/posting';
import type { BoundAction } from '@/lib/hooks/use-action';
import { useSavedToast } from './use-saved-toast';

interface MoneyFormOptions<Typed, Input, Result> {
  action: BoundAction<Input, Result>;
  schema: z.ZodType<NoInfer<Input>, Typed>;
  defaults: NoInfer<Typed>;
  /** The toast's message, given the amount that was posted. */
  done(amount: string): string;
}

/** No result depends on the reason, so this stands in for it and the result shows before one is typed. */
export const ANY_REASON = { reason: '…' };

/** A sheet that posts to a folio. It previews its action as it is typed, and once saved it closes and offers Undo. */
export function useMoneyForm<Typed extends FieldValues, Input, Result extends Posted>({
  action,
  schema,
  defaults,
  done,
}: MoneyFormOptions<Typed, Input, Result>) {
  const announce = useSavedToast();
  const form = useActionForm({
    schema,
    defaults,
    async save(input) {
      const posted = await action.run(input);
      closeSheet();
      announce(posted, { message: done });
    },
  });
  const { result, refusal, needsManager } = action.preview(form.read ? { ...form.read, ...ANY_REASON } : undefined);
  return { form, result, refusal, frame: { form, needsManager } };
}
