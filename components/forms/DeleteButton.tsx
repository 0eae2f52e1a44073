import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Dialog';
import { closeSheet, showToast } from '@/components/ui/overlays';

interface DeleteButtonProps {
  texts: Record<'label' | 'title' | 'message' | 'done', string>;
  /** The sheet's form, which shows a failure. */
  form: { attempt(work: () => Promise<unknown>): void };
  remove(): Promise<unknown>;
}

/** Deletes the record that a sheet edits, after asking, and closes the sheet. */
export function DeleteButton({
  texts: { label, title, message, done },
  form,
  remove,
}: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const onConfirm = (): void =>
    form.attempt(async () => {
      await remove();
      closeSheet();
      showToast({ message: done });
    });
  return (
    <Button
      tone="red"
      icon="trash-can-outline"
      label={label}
      onPress={() => confirm({ title, message, confirmLabel: t('common.delete'), destructive: true, onConfirm })}
    />
  );
}
