import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmendmentRow } from '@/components/payments/AmendmentRow';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import type { Amendment } from '@/lib/domain/reports/amendments';

const SHOWN = { first: 3, more: 20 };

/** What has changed a past range since it ended. */
export function LateChanges({ amendments }: { amendments: Amendment[] }): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(SHOWN.first);
  return (
    <Column testID="report-changes">
      <Caption>{t('reports.changedSince')}</Caption>
      {amendments.slice(0, shown).map((amendment) => (
        <AmendmentRow key={amendment.id} amendment={amendment} />
      ))}
      {amendments.length > shown && (
        <Button
          kind="plain"
          label={t('payments.andMore', { count: amendments.length - shown })}
          onPress={() => setShown(shown + SHOWN.more)}
        />
      )}
    </Column>
  );
}
