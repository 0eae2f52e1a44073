import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { TFunction } from 'i18next';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Dialog';
import { LOCK_ICON } from '@/components/ui/manager-lock';
import { Notice } from '@/components/ui/Notice';
import { closeSheet, hideToast } from '@/components/ui/overlays';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/lib/theme/colors';
import { LIMITED_SCALE } from '@/lib/theme/tokens';
import type { FormStatus } from './use-action-form';

interface SaveProps {
  form: FormStatus;
  saveLabel?: string;
  saveTone?: Tone;
  /** Says what saving will do. */
  sentence?: string;
  /** From the action's preview. The save button then has a lock, since it will ask for a manager's PIN. */
  needsManager?: boolean;
}

export function FormOutcome({ form, sentence }: Pick<SaveProps, 'form' | 'sentence'>): ReactElement | null {
  if (form.failure) return <Notice tone="red" message={form.failure} testID="field-error" />;
  return sentence ? (
    <Text centered figures maxFontSizeMultiplier={LIMITED_SCALE} aria-live="polite" testID="sentence">
      {sentence}
    </Text>
  ) : null;
}

export function SaveBar(props: SaveProps & { testID?: string }): ReactElement {
  const { form, saveLabel, saveTone, sentence, needsManager, testID = 'save' } = props;
  const { t } = useTranslation();
  return (
    <>
      <FormOutcome form={form} sentence={sentence} />
      <Button
        kind="filled"
        tone={saveTone}
        icon={needsManager ? LOCK_ICON : undefined}
        label={saveLabel ?? t('common.save')}
        onPress={form.submit}
        testID={testID}
      />
    </>
  );
}

function askToDiscard(t: TFunction, onConfirm: () => void): void {
  confirm({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.keep'),
    destructive: true,
    onConfirm,
  });
}

/** A form in a sheet. Its `save` calls closeSheet. */
export function FormSheet({
  form,
  saveLabel,
  saveTone,
  sentence,
  needsManager,
  ...sheet
}: SaveProps & SheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      onDismiss={form.isDirty ? () => askToDiscard(t, closeSheet) : undefined}
      footer={<SaveBar {...{ form, saveLabel, saveTone, sentence, needsManager }} />}
    />
  );
}

/** A form that is a screen. Its `save` goes back, or on to another screen. */
export function FormScreen({
  form,
  saveLabel,
  saveTone,
  sentence,
  needsManager,
  ...screen
}: SaveProps & ScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The last screen's toast would cover a field.
  useEffect(hideToast, []);
  usePreventRemove(form.isDirty, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (form.isSaved()) leave();
    else askToDiscard(t, leave);
  });
  return <Screen {...screen} footer={<SaveBar {...{ form, saveLabel, saveTone, sentence, needsManager }} />} />;
}
