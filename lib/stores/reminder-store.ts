import { create } from 'zustand';
import type { NotificationAccess } from '@/lib/device/reminders-types';
import { persistedStore } from './persisted';

export const useReminderSettings = persistedStore('reminders', () => ({
  /** On the property's clock. */
  time: '09:00',
  /** The app asks for notifications once by itself, and after that only when the user tells it to. */
  hasAsked: false,
}));

/** 'failed' is allowed, but the system would not schedule them. Undefined until the system has been asked. */
export type Delivery = NotificationAccess | 'failed' | undefined;

export const useReminderDelivery = create<{ delivery: Delivery }>()(() => ({ delivery: undefined }));
