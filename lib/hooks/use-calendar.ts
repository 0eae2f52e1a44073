import type { Day, Instant } from '@/lib/domain/time/calendar';
import { readTimeline, type TimelineRow } from '@/lib/domain/rooms/timeline';
import { useBooks } from './use-books';

export const useTimeline = (days: Day[], now: Instant): TimelineRow[] => useBooks(readTimeline, days, now);
