import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Layer } from '@/components/ui/Layer';
import { IsManagerContext } from '@/components/ui/manager-lock';
import { useOverlays } from '@/components/ui/overlays';
import { useIsManager } from '@/lib/hooks/use-access';
import { useIdleLock } from '@/lib/hooks/use-idle-lock';
import { useCurrentProfile, useStaffWatch, useUsesPins } from '@/lib/hooks/use-staff';
import { useApproval } from '@/lib/stores/approval-store';
import { forgetRecoveryCode, useNewRecoveryCode } from '@/lib/stores/pin-store';
import { useQuestion } from '@/lib/stores/question-store';
import { noteActivity, screenOwner, useSignedInStaff } from '@/lib/stores/staff-store';
import { PinScreen } from './PinScreen';
import { RecoveryCodeScreen } from './RecoveryCodeScreen';

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // It keeps its size, so that a sheet stays open and a list keeps its place.
  hidden: { opacity: 0, pointerEvents: 'none', ...Platform.select({ web: { visibility: 'hidden' } }) },
});

/** What one person had open is not left to the next. */
function clearDesk(): void {
  const { sheet, dialog, toast } = useOverlays.getState();
  if (sheet ?? dialog ?? toast) useOverlays.setState({}, true);
  useApproval.getState().request?.answer();
  useQuestion.getState().asked?.answer(false);
}

function clearOnHandover(): () => void {
  return useSignedInStaff.subscribe((now, before) => {
    if (!screenOwner(before) || screenOwner(now) === screenOwner(before)) return;
    clearDesk();
    forgetRecoveryCode();
  });
}

function noteTouch(): boolean {
  noteActivity();
  return false;
}

/** Asks for a PIN in place of the app, which stays mounted so that sync and reminders go on. */
export function PinGate({ children }: { children: ReactNode }): ReactElement {
  useStaffWatch();
  useIdleLock();
  const profile = useCurrentProfile();
  const isSignedOut = useUsesPins() && !profile;
  const isLocked = useSignedInStaff(({ idleId }) => idleId !== undefined) || isSignedOut;
  const { issued } = useNewRecoveryCode();
  const isCovered = isLocked || issued !== undefined;

  useLayoutEffect(clearOnHandover, []);
  useLayoutEffect(() => {
    if (!isSignedOut) return;
    clearDesk();
    // Work that ends after the lock must not leave its sheet or its Undo to the next person.
    return useOverlays.subscribe(clearDesk);
  }, [isSignedOut]);
  useLayoutEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={noteTouch}>
      <Layer covered={isCovered} style={isCovered && styles.hidden}>
        <IsManagerContext value={useIsManager()}>{children}</IsManagerContext>
      </Layer>
      {isLocked ? <PinScreen /> : issued && <RecoveryCodeScreen {...issued} />}
    </View>
  );
}
