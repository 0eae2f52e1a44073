import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountRow } from '@/components/folio/AccountRow';
import { Collapsed } from '@/components/forms/Collapsed';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { CardRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/components/ui/use-failure';
import type { DayRange } from '@/lib/domain/time/range';
import { useDeclaration, useExportDeclaration } from '@/lib/hooks/use-declarations';

const ROWS_AT_FIRST = 20;

/** A long range can have hundreds to put right, so all but the first wait behind a button. */
function ToPutRight({ message, rows }: { message: string; rows: ReactElement[] }): ReactNode {
  const { t } = useTranslation();
  const rest = rows.slice(ROWS_AT_FIRST);
  if (rows.length === 0) return null;
  return (
    <>
      <Notice message={message} />
      {rows.slice(0, ROWS_AT_FIRST)}
      {rest.length > 0 && <Collapsed label={t('declarations.showRest', { count: rest.length })}>{rest}</Collapsed>}
    </>
  );
}

/** What the file will hold, who in it still lacks a field, and the button that exports it. */
export function DeclarationExport({ range }: { range: DayRange }): ReactNode {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const declaration = useDeclaration(range);
  const exportDeclaration = useExportDeclaration();
  if (!declaration) return null;
  const { stayCount, gaps, unnamed, incomplete } = declaration;
  return (
    <>
      <Text>{stayCount > 0 ? t('declarations.stays', { count: stayCount }) : t('declarations.none')}</Text>
      {incomplete && <Notice tone="red" message={t('declarations.incomplete')} />}
      <ToPutRight
        message={t('declarations.gaps', { count: gaps.length })}
        rows={gaps.map(({ guest: { id, fullName }, missing }) => (
          <CardRow
            key={id}
            title={fullName}
            details={t('declarations.missing', {
              fields: missing.map((field) => t(`guests.field.${field}`)).join(', '),
            })}
            onPress={() => router.push({ pathname: '/guests/[id]/edit', params: { id } })}
          />
        ))}
      />
      <ToPutRight
        message={t('declarations.unnamed', { count: unnamed.length })}
        rows={unnamed.map((id) => (
          <AccountRow key={id} folioId={id} />
        ))}
      />
      <Button
        kind="filled"
        icon="tray-arrow-down"
        label={t('reports.export')}
        onPress={() => attempt(() => exportDeclaration({ range }))}
        testID="export-declaration"
      />
    </>
  );
}
