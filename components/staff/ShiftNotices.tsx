import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { openSheet } from '@/components/ui/overlays';
import { useHasFeature } from '@/lib/hooks/use-access';
import { useHasOpenShift, useUnseenHandover } from '@/lib/hooks/use-shifts';
import { useCurrentProfile } from '@/lib/hooks/use-staff';
import { HandoverFacts } from './ShiftCards';
import { OpenShiftSheet } from './ShiftSheets';

function NoticesFor({ staffId }: { staffId: string }): ReactElement {
  const { t } = useTranslation();
  const handover = useUnseenHandover(staffId);
  const [hasPlan, hasShift] = [useHasFeature('staff'), useHasOpenShift()];
  return (
    <>
      {handover && (
        <Card icon="swap-horizontal" title={t('staff.shift.handover')}>
          <HandoverFacts shift={handover.shift} />
          <Button label={t('staff.shift.seen')} onPress={handover.markSeen} />
        </Card>
      )}
      {hasPlan && !hasShift && (
        <Notice
          tone="blue"
          icon="cash-register"
          message={t('staff.shift.none')}
          testID="no-shift"
          onPress={() => openSheet(<OpenShiftSheet />)}
        />
      )}
    </>
  );
}

/** On the board: a handover that whoever is signed in has not read, and that no shift is open. */
export function ShiftNotices(): ReactElement | undefined {
  const profile = useCurrentProfile();
  return profile && <NoticesFor staffId={profile.id} />;
}
