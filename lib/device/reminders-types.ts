import type { Instant } from '@/lib/domain/time/calendar';

/** 'blocked' can be lifted only in the system's settings. */
export type NotificationAccess = 'granted' | 'askable' | 'blocked' | 'unsupported';

export interface LocalNotification {
  at: Instant;
  title: string;
  body: string;
}
