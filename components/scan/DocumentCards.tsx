import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Binding } from '@/components/forms/use-action-form';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/components/ui/use-failure';
import type { Guest } from '@/lib/domain/records/lodging';
import { useDocumentPicture, useRemoveDocument } from '@/lib/hooks/use-scan';
import { DocumentPicture } from './DocumentPicture';

function SavedPicture({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const uri = useDocumentPicture(name);
  return uri === null ? <Text tone="neutral">{t('scan.missing')}</Text> : <DocumentPicture uri={uri} />;
}

function openScan(): void {
  Keyboard.dismiss();
  router.push('/scan');
}

/** In a form about a guest. Its value is a scan that is not saved yet, or blank. */
export function ScanField({ savedName, value, onChange }: Binding<string> & { savedName?: string }): ReactElement {
  const { t } = useTranslation();
  const scan = { icon: 'camera-outline', label: t('scan.title'), onPress: openScan, testID: 'scan-document' } as const;
  if (!value && !savedName) return <Button {...scan} />;
  return (
    <Card>
      {value ? <DocumentPicture uri={value} /> : savedName && <SavedPicture name={savedName} />}
      {!!value && <Text tone="neutral">{t('scan.confirm')}</Text>}
      <ButtonRow>
        <Button grow managerOnly={Boolean(savedName)} {...scan} />
        {!!value && <Button grow label={t('scan.discard')} onPress={() => onChange('')} />}
      </ButtonRow>
    </Card>
  );
}

/** On the guest's page. A picture can be seen and removed on any plan. */
export function SavedDocument({ guest }: { guest: Guest }): ReactElement | null {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const removeDocument = useRemoveDocument();
  if (!guest.docImageUri) return null;
  const askToRemove = (): void =>
    confirm({
      title: t('scan.remove.title'),
      message: t('scan.remove.message'),
      confirmLabel: t('scan.remove.action'),
      destructive: true,
      onConfirm: () => attempt(() => removeDocument(guest)),
    });
  return (
    <Card title={t('scan.document')} icon="camera-outline">
      <SavedPicture name={guest.docImageUri} />
      <Button managerOnly tone="red" label={t('scan.remove.action')} onPress={askToRemove} />
    </Card>
  );
}
