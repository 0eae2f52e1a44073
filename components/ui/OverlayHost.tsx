import { Suspense, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Layer } from './Layer';
import { useOverlays } from './overlays';
import { WhenRead } from './Reading';
import { ToastBar } from './ToastBar';

const styles = StyleSheet.create({ closed: { display: 'none' } });

/** The screens, and above them the toast, the sheet and the dialog. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const { sheet, closedSheet, dialog, toast } = useOverlays();
  const mounted = sheet ?? closedSheet;
  return (
    <>
      <Layer covered={Boolean(sheet ?? dialog)} inert={Boolean(mounted ?? dialog)}>
        {children}
        {toast && <ToastBar key={toast.key} toast={toast} />}
      </Layer>
      {mounted && (
        <Layer covered={Boolean(dialog)} style={!sheet && styles.closed}>
          <WhenRead>{mounted}</WhenRead>
        </Layer>
      )}
      <Suspense>{dialog}</Suspense>
    </>
  );
}
