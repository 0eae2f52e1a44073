import { Suspense, type ReactElement, type ReactNode } from 'react';
import { Layer } from './Layer';
import { useOverlays } from './overlays';
import { WhenRead } from './Reading';
import { ToastBar } from './ToastBar';
import { useAfterPaint } from './use-after-paint';

/** The new balance is painted first, and its toast a frame later. */
function AfterPaint({ children }: { children: ReactNode }): ReactNode {
  return useAfterPaint() && children;
}

/** The screens, and above them the toast, the sheet and the dialog. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const { sheet, dialog, toast } = useOverlays();
  return (
    <>
      <Layer covered={Boolean(sheet ?? dialog)}>
        {children}
        {toast && (
          <AfterPaint key={toast.key}>
            <ToastBar toast={toast} />
          </AfterPaint>
        )}
      </Layer>
      {sheet && (
        <Layer covered={Boolean(dialog)}>
          <WhenRead>{sheet}</WhenRead>
        </Layer>
      )}
      <Suspense>{dialog}</Suspense>
    </>
  );
}
