import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SaveBar } from '@/components/forms/FormFrame';
import { Dialog } from '@/components/ui/Dialog';
import { Layer } from '@/components/ui/Layer';
import { Text } from '@/components/ui/Text';
import { useFailureText } from '@/components/ui/use-failure';
import { useFindApprover } from '@/lib/hooks/use-staff';
import { useApproval, type ApprovalRequest } from '@/lib/stores/approval-store';
import { PinField, usePinForm } from './PinFields';

function ApprovalDialog({ refusal, answer }: ApprovalRequest): ReactElement {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const findApprover = useFindApprover();
  const { form, field } = usePinForm(async (pin) => answer(await findApprover(pin)));
  return (
    <Dialog
      title={t('staff.approval.title')}
      actions={<SaveBar form={form} saveLabel={t('staff.approval.approve')} testID="approve" />}
      onCancel={() => answer()}
      testID="approval"
    >
      <Text tone="neutral">{failureText(refusal)}</Text>
      <PinField label={t('staff.approval.pin')} testID="manager-pin" {...field} />
    </Dialog>
  );
}

/** Asks for a manager's PIN above whatever sheet or dialog is open, which stays as it is. */
export function ApprovalHost({ children }: { children: ReactNode }): ReactElement {
  const { request } = useApproval();
  return (
    <>
      <Layer covered={Boolean(request)}>{children}</Layer>
      {request && <ApprovalDialog {...request} />}
    </>
  );
}
