import { cloneElement, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { afterPaint } from '@/lib/hooks/after-paint';

export interface Toast {
  message: string;
  failed?: boolean;
  actions?: { label: string; onPress(): void }[];
  durationMs?: number;
}

interface Overlays {
  sheet?: ReactElement;
  /** It leaves sight at once, and is taken apart a frame later, which takes longer than showing what it saved. */
  closedSheet?: ReactElement;
  dialog?: ReactElement;
  /** The key gives each toast its own full time. */
  toast?: Toast & { key: number };
}

export const useOverlays = create<Overlays>()(() => ({}));

let opened = 0;

function open(slot: 'sheet' | 'dialog', element: ReactElement): void {
  Keyboard.dismiss();
  // A new key, so that a form never inherits what was typed in the one before.
  useOverlays.setState({ [slot]: cloneElement(element, { key: `overlay-${++opened}` }) });
}

/** Shows an element that renders a Sheet, in place of any other. */
export const openSheet = (element: ReactElement): void => open('sheet', element);

export const hasOpenSheet = (): boolean => useOverlays.getState().sheet !== undefined;

export function closeSheet(): void {
  const { sheet } = useOverlays.getState();
  if (!sheet) return;
  useOverlays.setState({ sheet: undefined, closedSheet: sheet });
  afterPaint(() => useOverlays.setState({ closedSheet: undefined }));
}

/** Shows an element that renders a Dialog, above any sheet. */
export const openDialog = (element: ReactElement): void => open('dialog', element);
export const closeDialog = (): void => useOverlays.setState({ dialog: undefined });

let callOffToast: (() => void) | undefined;

/** The new balance is painted first, and its toast a frame later. */
export function showToast(toast: Toast): void {
  callOffToast?.();
  callOffToast = afterPaint(() => useOverlays.setState({ toast: { ...toast, key: ++opened } }));
}

export function hideToast(): void {
  callOffToast?.();
  useOverlays.setState({ toast: undefined });
}
