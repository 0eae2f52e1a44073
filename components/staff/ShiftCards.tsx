import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { openSheet } from '@/components/ui/overlays';
import { CardRow, FigureRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/lib/documents/wording';
import type { Shift } from '@/lib/domain/records/staff';
import type { Instant } from '@/lib/domain/time/calendar';
import { useIsManager } from '@/lib/hooks/use-access';
import { useWords } from '@/lib/hooks/use-property';
import { useShifts } from '@/lib/hooks/use-shifts';
import { useStaffName } from '@/lib/hooks/use-staff';
import { cashDifference } from './cash-difference';
import { CloseShiftSheet, OpenShiftSheet } from './ShiftSheets';

interface ShiftProps {
  shift: Shift;
  /** Its drawer is this device's. */
  isHere: boolean;
}

function WhoAndWhen({ label, staffId, at }: { label: string; staffId: string; at: Instant }): ReactElement {
  const { t, format } = useWords();
  return (
    <FigureRow label={label} value={joinDetails(useStaffName(staffId) ?? t('staff.unknown'), format.moment(at))} />
  );
}

function OpenShiftCard({ shift, isHere }: ShiftProps): ReactElement {
  const { t, format } = useWords();
  const canClose = useIsManager() || isHere;
  return (
    <Card icon="cash-register" title={t(isHere ? 'staff.shift.current' : 'staff.shift.currentElsewhere')}>
      <WhoAndWhen label={t('staff.shift.openedBy')} staffId={shift.staffId} at={shift.openedAt} />
      <FigureRow label={t('staff.shift.openingCash')} value={format.money(shift.openingCash)} />
      {canClose && (
        <Button
          kind={isHere ? 'filled' : 'outlined'}
          label={t('staff.shift.close')}
          onPress={() => openSheet(<CloseShiftSheet shift={shift} />)}
        />
      )}
    </Card>
  );
}

export function HandoverFacts({ shift }: { shift: Shift }): ReactElement {
  const { t, format } = useWords();
  const { staffId, closedBy = staffId, openedAt, closedAt = openedAt, closingCash, expectedCash, note } = shift;
  const difference =
    closingCash !== undefined && expectedCash !== undefined && cashDifference(closingCash, expectedCash);
  return (
    <Column gap="sm" testID="handover">
      {!!note && <Text>{note}</Text>}
      <WhoAndWhen label={t('staff.shift.openedBy')} staffId={staffId} at={openedAt} />
      <WhoAndWhen label={t('staff.shift.closedBy')} staffId={closedBy} at={closedAt} />
      {expectedCash !== undefined && <FigureRow label={t('staff.shift.expected')} value={format.money(expectedCash)} />}
      {closingCash !== undefined && <FigureRow label={t('staff.shift.counted')} value={format.money(closingCash)} />}
      {difference && (
        <FigureRow
          label={t('staff.shift.difference')}
          value={t(`staff.shift.${difference.kind}`, { amount: format.money(difference.size) })}
          tone={difference.tone}
        />
      )}
    </Column>
  );
}

export function ShiftCards({ canOpen }: { canOpen: boolean }): ReactElement {
  const { t } = useWords();
  const { open, handovers, isHere } = useShifts();
  return (
    <>
      {canOpen && !open.some(isHere) && (
        <Card icon="cash-register" title={t('staff.shift.none')}>
          <Text tone="neutral">{t('staff.shift.noneHint')}</Text>
          <Button kind="filled" label={t('staff.shift.open')} onPress={() => openSheet(<OpenShiftSheet />)} />
        </Card>
      )}
      {open.map((shift) => (
        <OpenShiftCard key={shift.id} shift={shift} isHere={isHere(shift)} />
      ))}
      {handovers.map((shift) => (
        <Card
          key={shift.id}
          icon="swap-horizontal"
          title={t(isHere(shift) ? 'staff.shift.handover' : 'staff.shift.handoverElsewhere')}
        >
          <HandoverFacts shift={shift} />
        </Card>
      ))}
      {handovers.length > 0 && (
        <CardRow
          managerOnly
          icon="history"
          tone="brand"
          title={t('staff.shift.past')}
          onPress={() => router.push('/staff/shifts')}
        />
      )}
    </>
  );
}
