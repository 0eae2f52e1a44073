import { memo, type ReactElement } from 'react';
import { openSheet } from '@/components/ui/overlays';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { lineTitle } from '@/lib/documents/line-wording';
import { joinDetails } from '@/lib/documents/wording';
import type { FolioLine } from '@/lib/domain/folio/lines';
import type { Void } from '@/lib/domain/records/ledger';
import { dayOf } from '@/lib/domain/time/calendar';
import { useStaffName } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { LineSheet } from './LineSheet';
import { LINE_EMBLEMS } from './looks';

function VoidNote({ entry }: { entry: Void }): ReactElement {
  const { t, format } = useWords();
  const name = useStaffName(entry.staffId) ?? t('folio.owner');
  return (
    <Text variant="caption" tone="red">
      {t('folio.voided', { when: format.moment(entry.at), name, reason: entry.reason || t('folio.undone') })}
    </Text>
  );
}

function LineRow({ line }: { line: FolioLine }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const title = lineTitle(words, line);
  const { record, voidedBy } = line;
  const author = useStaffName(record.staffId) ?? t('folio.owner');
  const isBackdated = line.type === 'payment' && dayOf(line.at, format.zone) < dayOf(record.updatedAt, format.zone);
  const particulars =
    line.type === 'payment' || line.type === 'adjustment'
      ? line.record.note
      : joinDetails(
          line.type === 'room' &&
            Math.abs(line.units) > 1 &&
            line.unitPrice !== undefined &&
            `${Math.abs(line.units)} × ${format.money(line.unitPrice)}`,
          line.type === 'charge' &&
            line.record.qty !== 1 &&
            `${format.decimal(line.record.qty)} × ${format.money(line.record.unitPrice)}`,
          line.price.tax > 0 && t('folio.withTax', { amount: format.money(line.price.tax) }),
        );
  return (
    <Row
      {...LINE_EMBLEMS[line.kind]}
      testID="folio-line"
      title={title}
      details={particulars}
      struck={Boolean(line.struck)}
      onPress={voidedBy ? undefined : () => openSheet(<LineSheet line={line} title={title} />)}
      trailing={
        <>
          <Text variant="strong" figures struck={Boolean(line.struck)}>
            {format.money(line.effect.balance)}
          </Text>
          {!voidedBy && (
            <Text variant="caption" tone="neutral" figures>
              {t('folio.balanceAfter', { amount: format.money(line.balanceAfter) })}
            </Text>
          )}
        </>
      }
    >
      <Text variant="caption" tone="neutral">
        {isBackdated
          ? joinDetails(format.date(line.at), t('folio.entered', { when: format.moment(record.updatedAt) }), author)
          : joinDetails(format.moment(line.at), author)}
      </Text>
      {voidedBy && <VoidNote entry={voidedBy} />}
      {line.struck && line.struck !== 'voided' && (
        <Text variant="caption" tone="red">
          {t(`folio.struck.${line.struck}`)}
        </Text>
      )}
    </Row>
  );
}

/** A folio's lines are made anew with each commit, but a record is the same object until it changes. */
export const FolioLineRow = memo(
  LineRow,
  ({ line: was }, { line }) =>
    was.record === line.record && was.voidedBy === line.voidedBy && was.balanceAfter === line.balanceAfter,
);
