import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { Layer } from './Layer';
import { useOverlays } from './overlays';
import { ToastBar } from './ToastBar';

/** The screens, and above them the toast, the sheet and the dialog. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const { sheet, dialog, toast } = useOverlays();
  // The new balance is painted first, and its toast a frame later.
  const isToastDue = useDeferredValue(toast) === toast;
  return (
    <>
      <Layer covered={Boolean(sheet ?? dialog)}>
        {children}
        {toast && isToastDue && <ToastBar key={toast.key} toast={toast} />}
      </Layer>
      {sheet && <Layer covered={Boolean(dialog)}>{sheet}</Layer>}
      {dialog}
    </>
  );
}
