import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SaveBar } from '@/components/forms/FormFrame';
import { TextField } from '@/components/forms/TextField';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import type { Staff } from '@/lib/domain/records/staff';
import { useProperty } from '@/lib/hooks/use-property';
import { useCurrentProfile, useSignIn, useSignInChoices } from '@/lib/hooks/use-staff';
import { CoverScreen } from './CoverScreen';
import { NO_NEW_PIN, NewPinFields, PinField, newPinSchema, usePinForm } from './PinFields';
import { ProfileRow } from './ProfileRow';
import { useStaffForm } from './StaffSheet';

interface StepProps {
  profile: Staff;
  onBack(): void;
}

function Recover({ profile, onBack }: StepProps): ReactElement {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const form = useActionForm({
    schema: newPinSchema(t).safeExtend({ code: useRules().text }),
    defaults: { code: '', ...NO_NEW_PIN },
    save: ({ code, newPin }) => signIn(profile, { code, newPin }),
  });
  const footer = <SaveBar form={form} saveLabel={t('staff.recovery.reset')} />;
  return (
    <CoverScreen icon="key-outline" title={profile.name} onBack={onBack} footer={footer}>
      <Card>
        <TextField
          label={t('staff.recovery.code')}
          hint={t('staff.recovery.hint')}
          autoCapitalize="characters"
          {...form.bind('code')}
        />
        <NewPinFields bind={form.bind} />
      </Card>
      <Button kind="plain" label={t('common.back')} onPress={onBack} />
    </CoverScreen>
  );
}

function EnterPin({ profile, onBack }: StepProps): ReactElement {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const [hasForgotten, setHasForgotten] = useState(false);
  const { form, field } = usePinForm((pin) => signIn(profile, { pin }));
  if (hasForgotten) return <Recover profile={profile} onBack={() => setHasForgotten(false)} />;
  const footer = <SaveBar form={form} saveLabel={t('staff.pin.signIn')} />;
  return (
    <CoverScreen icon="lock-outline" title={profile.name} onBack={onBack} footer={footer}>
      <Card>
        <PinField
          label={t('staff.pin.label')}
          hint={profile.recoveryHash ? undefined : t('staff.pin.askManager')}
          {...field}
        />
      </Card>
      {!!profile.recoveryHash && (
        <Button kind="plain" label={t('staff.pin.forgot')} onPress={() => setHasForgotten(true)} />
      )}
      <Button kind="plain" label={t('staff.switchUser')} onPress={onBack} />
    </CoverScreen>
  );
}

function SetUpManager({ onBack }: Pick<StepProps, 'onBack'>): ReactElement {
  const { t } = useTranslation();
  const { form, fields } = useStaffForm({ isFirst: true });
  return (
    <CoverScreen
      icon="badge-account-outline"
      title={t('staff.empty.action')}
      onBack={onBack}
      footer={<SaveBar form={form} />}
    >
      <Card>{fields}</Card>
      <Button kind="plain" label={t('common.back')} onPress={onBack} />
    </CoverScreen>
  );
}

export function PinScreen(): ReactElement {
  const { t } = useTranslation();
  const property = useProperty();
  const { profiles, lacksManager, isUnclaimed } = useSignInChoices();
  const idle = useCurrentProfile();
  const [step, setStep] = useState<{ staffId?: string; setsUpManager?: boolean }>({});
  const goBack = (): void => setStep({});

  const chosen = profiles.find(({ id }) => id === step.staffId);
  if (chosen) return <EnterPin profile={chosen} onBack={goBack} />;
  if (step.setsUpManager && isUnclaimed) return <SetUpManager onBack={goBack} />;
  return (
    <CoverScreen icon="lock-outline" title={t('staff.pin.title')} subtitle={property?.name}>
      {idle && <Notice tone="blue" icon="timer-lock-outline" message={t('staff.pin.idle', { name: idle.name })} />}
      {lacksManager && <Notice message={t(isUnclaimed ? 'staff.pin.unclaimed' : 'staff.pin.managerLost')} />}
      <RowGroup>
        {profiles.map((profile) => (
          <ProfileRow key={profile.id} profile={profile} onPress={() => setStep({ staffId: profile.id })} />
        ))}
      </RowGroup>
      {isUnclaimed && <Button label={t('staff.empty.action')} onPress={() => setStep({ setsUpManager: true })} />}
    </CoverScreen>
  );
}
