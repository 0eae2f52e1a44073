import { cloneElement, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface Toast {
  message: string;
  failed?: boolean;
  actions?: { label: string; onPress(): void }[];
  durationMs?: number;
}

interface Overlays {
  sheet?: ReactElement;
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

function close(slot: 'sheet' | 'dialog'): void {
  useOverlays.setState({ [slot]: undefined });
}

/** Shows an element that renders a Sheet, in place of any other. */
export const openSheet = (element: ReactElement): void => open('sheet', element);
export const closeSheet = (): void => close('sheet');

/** Shows an element that renders a Dialog, above any sheet. */
export const openDialog = (element: ReactElement): void => open('dialog', element);
export const closeDialog = (): void => close('dialog');

export const showToast = (toast: Toast): void => useOverlays.setState({ toast: { ...toast, key: ++opened } });
export const hideToast = (): void => useOverlays.setState({ toast: undefined });
