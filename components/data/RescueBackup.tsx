import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { PinField } from '@/components/staff/PinFields';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { Staff } from '@/lib/domain/records/staff';
import { Refusal } from '@/lib/domain/refusals/refusal';
import { describeError } from '@/lib/hooks/describe-error';
import { backUpFromFiles } from '@/lib/hooks/use-backup';
import type { Tone } from '@/lib/theme/colors';
import { JobProgress } from './JobProgress';

type Outcome = { message: string; tone: Tone; isAboutPin?: boolean };

/** Saves a backup from the error screen, after a manager's PIN where there are managers. It needs no open store. */
export function RescueBackup(): ReactElement {
  const { t } = useTranslation();
  const [isWorking, setIsWorking] = useState(false);
  const [outcome, setOutcome] = useState<Outcome>();
  const [managers, setManagers] = useState<Staff[]>([]);
  const [managerId, setManagerId] = useState<string>();
  const [pin, setPin] = useState('');
  const manager = managers.find(({ id }) => id === managerId) ?? managers[0];

  async function attempt(): Promise<Outcome | undefined> {
    if (manager && !pin) return { tone: 'red', message: t('input.required'), isAboutPin: true };
    const result = await backUpFromFiles(manager && { manager, pin });
    if (!result) return undefined;
    if ('managers' in result) return void setManagers(result.managers);
    const count = result.picturesUnreadable;
    const gaps = count > 0 ? ` ${t('data.backup.unreadable', { count })}` : '';
    return { tone: 'green', message: `${t('data.backup.saved')}.${gaps}` };
  }

  function backUp(): void {
    if (isWorking) return;
    setIsWorking(true);
    setOutcome(undefined);
    setPin('');
    attempt()
      .then(setOutcome, (error: unknown) => {
        const isAboutPin = error instanceof Refusal && error.details.field === 'pin';
        setOutcome({ tone: 'red', message: describeError(error), isAboutPin });
      })
      .finally(() => setIsWorking(false));
  }

  return (
    <>
      {managers.length > 1 && (
        <ChoiceField
          label={t('staff.roles.manager')}
          options={managers.map(({ id, name }) => ({ value: id, label: name }))}
          value={manager?.id}
          onChange={setManagerId}
        />
      )}
      {manager && (
        <PinField
          label={t('staff.pin.label')}
          hint={t('data.error.pinHint', { name: manager.name })}
          error={outcome?.isAboutPin ? outcome.message : undefined}
          autoFocus
          value={pin}
          onChange={setPin}
          onSubmitEditing={backUp}
        />
      )}
      <Button
        icon="content-save-outline"
        label={t('data.backup.save')}
        onPress={backUp}
        disabled={isWorking}
        testID="save-backup"
      />
      {isWorking && <JobProgress title={t('data.backup.working')} />}
      {outcome && !outcome.isAboutPin && <Notice tone={outcome.tone} message={outcome.message} />}
    </>
  );
}
