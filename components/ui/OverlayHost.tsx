import { useDeferredValue, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOverlays } from './overlays';
import { ToastBar } from './ToastBar';

const SHIELD_MS = 250;

/** The second half of a double tap on save must not land on what the sheet covered, or on the sheet that follows it. */
function TapShield(): ReactElement | null {
  const [isUp, setIsUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsUp(false), SHIELD_MS);
    return () => clearTimeout(timer);
  }, []);
  return isUp ? <View testID="tap-shield" style={StyleSheet.absoluteFill} /> : null;
}

const styles = StyleSheet.create({ layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' } });

/** A covered layer is out of reach of screen readers and, by `inert` in a browser, of the Tab key. */
function Layer({ covered, children }: { covered: boolean; children: ReactNode }): ReactElement {
  return (
    <View style={styles.layer} aria-hidden={covered} {...{ inert: covered }}>
      {children}
    </View>
  );
}

/** The screens, and above them the toast, the sheet and the dialog. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const { sheet, dialog, toast, closings } = useOverlays();
  // The new balance is painted first, and its toast a frame later.
  const isToastDue = useDeferredValue(toast) === toast;
  return (
    <>
      <Layer covered={Boolean(sheet ?? dialog)}>
        {children}
        {toast && isToastDue && <ToastBar toast={toast} />}
      </Layer>
      {sheet && <Layer covered={Boolean(dialog)}>{sheet}</Layer>}
      {dialog}
      {closings > 0 && <TapShield key={closings} />}
    </>
  );
}
