import { memo, type ReactElement } from 'react';
import { openSheet } from '@/components/ui/overlays';
import { Amount, Opposite, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { folioName, lineTitle } from '@/lib/documents/line-wording';
import { joinDetails, periodText, type Words } from '@/lib/documents/wording';
import { isMoney, type FolioLine } from '@/lib/domain/folio/lines';
import type { Void } from '@/lib/domain/records/ledger';
import { dayOf } from '@/lib/domain/time/calendar';
import { useAccount } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { useStaffName } from '@/lib/hooks/use-staff';
import { LineSheet } from './LineSheet';
import { LINE_EMBLEMS } from './looks';

function VoidNote({ entry }: { entry: Void }): ReactElement {
  const { t, format } = useWords();
  const name = useStaffName(entry.staffId) ?? t('folio.owner');
  const key = entry.cause === 'corrected' ? 'folio.corrected' : 'folio.voided';
  return (
    <Text variant="caption" tone="red">
      {t(key, { when: format.moment(entry.at), name, reason: entry.reason || t('folio.undone') })}
    </Text>
  );
}

function OtherFolio({ id }: { id: string }): ReactElement {
  const words = useWords();
  const other = useAccount(id);
  return (
    <Text variant="caption" tone="neutral">
      {joinDetails(folioName(words, other), periodText(words, other))}
    </Text>
  );
}

function particularsOf({ t, format }: Words, line: FolioLine): string | undefined {
  if (isMoney(line)) return line.record.note;
  const { qty, unitPrice } = line.type === 'room' ? { ...line, qty: Math.abs(line.units) } : line.record;
  return joinDetails(
    qty > 0 && qty !== 1 && unitPrice !== undefined && `${format.decimal(qty)} × ${format.money(unitPrice)}`,
    line.price.tax > 0 && t('folio.withTax', { amount: format.money(line.price.tax) }),
  );
}

function timeOf({ t, format }: Words, line: FolioLine): string {
  const isBackdated = line.type !== 'room' && dayOf(line.at, format.zone) < dayOf(line.enteredAt, format.zone);
  return isBackdated
    ? joinDetails(format.date(line.at), t('folio.entered', { when: format.moment(line.enteredAt) }))
    : format.moment(line.at);
}

interface LineRowProps {
  line: FolioLine;
  /** It is not owed yet. */
  isToCome: boolean;
  /** The rent that a payment went to. */
  months: string | undefined;
}

function LineRow({ line, isToCome, months }: LineRowProps): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const title = lineTitle(words, line);
  const { record, voidedBy, struck, effect, waitsFor } = line;
  const author = useStaffName(record.staffId) ?? t('folio.owner');
  const approver = useStaffName(record.approvedBy);
  const isSecurity = effect.balance === 0 && effect.security !== 0;
  const isPaidAhead = isToCome && waitsFor === 'month' && line.kind === 'room' && line.balanceAfter <= 0;
  const footnote = isToCome
    ? isPaidAhead && t('folio.standing.ahead')
    : isSecurity
      ? t('folio.security.apart')
      : t('folio.balanceAfter', { amount: format.money(line.balanceAfter) });
  return (
    <Row
      {...LINE_EMBLEMS[line.kind]}
      testID="folio-line"
      title={title}
      details={joinDetails(months, particularsOf(words, line))}
      struck={Boolean(struck)}
      onPress={() => openSheet(<LineSheet line={line} title={title} />)}
      amount={
        <Amount struck={Boolean(struck)}>
          {format.money(isSecurity ? Math.abs(effect.security) : effect.balance)}
        </Amount>
      }
    >
      {'otherFolioId' in record && !!record.otherFolioId && <OtherFolio id={record.otherFolioId} />}
      <Opposite
        end={
          !struck &&
          footnote && (
            <Text variant="caption" tone={isPaidAhead ? 'blue' : 'neutral'} figures>
              {footnote}
            </Text>
          )
        }
      >
        <Text variant="caption" tone="neutral">
          {waitsFor === 'month' || isToCome
            ? t(waitsFor === 'month' ? 'folio.rent.dueOn' : 'folio.onArrival', { day: format.date(line.at) })
            : joinDetails(timeOf(words, line), author, !!approver && t('folio.approvedBy', { name: approver }))}
        </Text>
      </Opposite>
      {voidedBy && <VoidNote entry={voidedBy} />}
      {struck && struck !== 'voided' && (
        <Text variant="caption" tone="red">
          {t(`folio.struck.${struck}`)}
        </Text>
      )}
    </Row>
  );
}

const shownBy = ({ line, isToCome, months }: LineRowProps): unknown[] => [
  line.record,
  line.voidedBy,
  line.struck,
  line.at,
  line.balanceAfter,
  line.effect.balance,
  line.type === 'charge' && line.left.total,
  isToCome,
  months,
];

/** A folio's lines are made anew with each commit, but a record is the same object until it changes. */
export const FolioLineRow = memo(LineRow, (was, is) => {
  const now = shownBy(is);
  return shownBy(was).every((value, index) => value === now[index]);
});
