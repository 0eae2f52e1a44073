import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useOverlays } from '@/components/ui/overlays';
import { useCurrentProfile, useStaffWatch, useUsesPins } from '@/lib/hooks/use-staff';
import { useNewRecoveryCode } from '@/lib/stores/pin-store';
import { PinScreen } from './PinScreen';
import { RecoveryCodeScreen } from './RecoveryCodeScreen';

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });

function closeOverlays(): void {
  const { sheet, dialog, toast } = useOverlays.getState();
  if (sheet ?? dialog ?? toast) useOverlays.setState({ sheet: undefined, dialog: undefined, toast: undefined });
}

/** Asks for a PIN in place of the app, which stays mounted so that sync and reminders go on. */
export function PinGate({ children }: { children: ReactNode }): ReactElement {
  useStaffWatch();
  const profile = useCurrentProfile();
  const isLocked = useUsesPins() && !profile;
  const { issued } = useNewRecoveryCode();

  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    closeOverlays();
    // Work that ends after the lock must not leave its sheet or its Undo to the next person.
    return useOverlays.subscribe(closeOverlays);
  }, [isLocked]);

  return (
    <>
      <View style={isLocked || issued ? styles.hidden : styles.shown}>{children}</View>
      {issued ? <RecoveryCodeScreen {...issued} /> : isLocked && <PinScreen />}
    </>
  );
}
