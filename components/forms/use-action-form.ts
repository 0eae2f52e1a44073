import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, useWatch, type DefaultValues, type FieldValues, type Path, type PathValue } from 'react-hook-form';
import type { z } from 'zod';
import { useFailureText, useOfferPlans } from '@/components/ui/use-failure';
import { Refusal } from '@/lib/domain/refusals/refusal';

/** What a field needs from its form. */
export interface Binding<Value> {
  value: Value;
  onChange(value: Value): void;
  error?: string;
}

/** What the frame around a form needs from it. */
export interface FormStatus {
  /** Something was typed that closing would lose. */
  isDirty: boolean;
  /** Why the last save failed, where no field is to blame. */
  failure: string | undefined;
  submit(): void;
  /** A save is under way or has just succeeded, so leaving loses nothing. */
  isSaved(): boolean;
}

interface ActionForm<Typed, Read> extends FormStatus {
  /** As typed. */
  values: Typed;
  /** As read, while everything is valid. */
  read: Read | undefined;
  bind<Name extends keyof Typed & string>(name: Name): Binding<Typed[Name]>;
  /** Fills in fields as if they had been typed. */
  fill(values: Partial<Typed>): void;
  /** Saves in another way than the form's own, without reading its fields. */
  attempt(work: () => Promise<unknown>): void;
}

interface FormOptions<Typed, Read> {
  schema: z.ZodType<Read, Typed>;
  defaults: NoInfer<Typed>;
  /** If it rejects, the form stays as typed and shows why. */
  save(values: Read): Promise<unknown>;
}

/** The first message in a field's error, which is nested for a field with parts. */
function messageOf(error: unknown): string | undefined {
  if (typeof error !== 'object' || error === null) return undefined;
  return 'message' in error ? String(error.message) : Object.values(error).map(messageOf).find(Boolean);
}

export function useActionForm<Typed extends FieldValues, Read>(
  options: FormOptions<Typed, Read>,
): ActionForm<Typed, Read> {
  const { schema, defaults, save } = options;
  const failureText = useFailureText();
  const offerPlans = useOfferPlans();
  const form = useForm<Typed, unknown, Read>({
    resolver: zodResolver(schema),
    defaultValues: defaults as DefaultValues<Typed>,
  });
  const values = useWatch({ control: form.control }) as Typed;
  const { errors, isDirty, isSubmitted } = form.formState;
  const [refused, setRefused] = useState<{ field?: string; message: string }>();
  const isSaving = useRef(false);
  const isSaved = useRef(false);

  const once = (work: () => Promise<unknown>): void => {
    if (isSaving.current) return;
    isSaving.current = true;
    work()
      .catch((error: unknown) => {
        isSaved.current = false;
        const field = error instanceof Refusal ? error.details.field : undefined;
        setRefused({ field: field && field in defaults ? field : undefined, message: failureText(error) });
        offerPlans(error);
      })
      .finally(() => (isSaving.current = false));
  };

  const fill = (changes: Partial<Typed>): void => {
    isSaved.current = false;
    setRefused(undefined);
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as Path<Typed>, value as PathValue<Typed, Path<Typed>>, { shouldDirty: true });
    }
    if (isSubmitted) void form.trigger();
  };

  return {
    values,
    read: schema.safeParse(values).data,
    isDirty,
    failure: refused?.field ? undefined : refused?.message,
    fill,
    bind: (name) => ({
      value: values[name],
      onChange: (value) => fill({ [name]: value } as unknown as Partial<Typed>),
      error: refused?.field === name ? refused.message : messageOf(errors[name]),
    }),
    submit: () =>
      once(async () => {
        // Only a form with errors goes through handleSubmit, which would render it again before saving.
        const { success, data } = schema.safeParse(form.getValues());
        isSaved.current = success;
        return success ? save(data) : form.handleSubmit(() => undefined)();
      }),
    isSaved: () => isSaved.current,
    attempt: once,
  };
}
