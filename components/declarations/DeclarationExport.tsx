import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/components/ui/use-failure';
import type { DayRange } from '@/lib/domain/time/range';
import { useDeclaration, useExportDeclaration } from '@/lib/hooks/use-declarations';

const GAPS_SHOWN = 5;

/** What the file will hold, who in it still lacks a field, and the button that exports it. */
export function DeclarationExport({ range }: { range: DayRange }): ReactNode {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const declaration = useDeclaration(range);
  const exportDeclaration = useExportDeclaration();
  if (!declaration) return null;
  const { rows: stays, gaps, incomplete } = declaration;
  return (
    <>
      <Text>{stays.length > 0 ? t('declarations.stays', { count: stays.length }) : t('declarations.none')}</Text>
      {incomplete && <Notice tone="red" message={t('declarations.incomplete')} />}
      {gaps.length > 0 && (
        <>
          <Notice message={t('declarations.gaps', { count: gaps.length })} />
          <RowGroup>
            {gaps.slice(0, GAPS_SHOWN).map(({ guest: { id, fullName }, missing }) => (
              <Row
                key={id}
                title={fullName}
                details={t('declarations.missing', {
                  fields: missing.map((field) => t(`guests.field.${field}`)).join(', '),
                })}
                onPress={() => router.push({ pathname: '/guests/[id]/edit', params: { id } })}
              />
            ))}
          </RowGroup>
        </>
      )}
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
