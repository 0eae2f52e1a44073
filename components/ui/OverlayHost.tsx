import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOverlays } from './overlays';
import { ToastBar } from './ToastBar';

const SHIELD_MS = 250;

/** The second half of a double tap on save must not land on whatever the sheet covered. */
function TapShield(): ReactElement | null {
  const [isUp, setIsUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsUp(false), SHIELD_MS);
    return () => clearTimeout(timer);
  }, []);
  return isUp ? <View testID="tap-shield" style={StyleSheet.absoluteFill} /> : null;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

/** The screens, and above them the toast, the sheet and the dialog. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const { sheet, dialog, toast, closings } = useOverlays();
  return (
    <>
      <View style={styles.fill} aria-hidden={Boolean(sheet ?? dialog)}>
        {children}
        {toast && <ToastBar toast={toast} />}
      </View>
      {closings > 0 && <TapShield key={closings} />}
      {sheet}
      {dialog}
    </>
  );
}
