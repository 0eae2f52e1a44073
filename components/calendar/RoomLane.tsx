import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openFolio } from '@/components/folio/AccountRow';
import { ChooseStaySheet } from '@/components/folio/ChooseStaySheet';
import { ROOM_LOOKS } from '@/components/rooms/looks';
import { Icon } from '@/components/ui/Icon';
import { openSheet } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { joinDetails, placeName, type Words } from '@/lib/documents/wording';
import type { Stay } from '@/lib/domain/records/stays';
import { isActive } from '@/lib/domain/stays/history';
import { initialsOf } from '@/lib/domain/text/text';
import type { Day } from '@/lib/domain/time/calendar';
import type { Span, TimelineRow } from '@/lib/domain/rooms/timeline';
import type { Tone } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/paper-theme';
import { SPACE } from '@/lib/theme/tokens';
import { CELL_TEXT_SCALE } from './DayNumber';

const styles = StyleSheet.create({
  lane: { flexDirection: 'row', minHeight: 52, borderBottomWidth: 1 },
  name: { alignSelf: 'center', paddingLeft: SPACE.sm },
  cell: { borderLeftWidth: 1, padding: 2 },
  free: { alignItems: 'center', justifyContent: 'center' },
  bar: { flex: 1, justifyContent: 'center', borderRadius: SPACE.sm, paddingHorizontal: SPACE.xs },
});

/** A narrower bar has initials. */
const NARROWEST_NAME = 64;

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: CELL_TEXT_SCALE };

function toneOf({ stays, overdue }: Span): Tone {
  const guestsIn = stays.filter(({ status }) => status === 'checked_in').length;
  if (overdue || guestsIn > 1) return 'red';
  if (guestsIn === 1) return 'brand';
  return stays.some(isActive) ? 'blue' : 'neutral';
}

function barText({ t }: Words, { stays: [stay, ...others], guestName, overdue }: Span): string[] {
  if (!stay || others.length > 0) return [t('calendar.stays', { count: others.length + 1 })];
  return [
    guestName ?? t(stay.guestId ? 'common.unknownGuest' : 'stays.walkIn'),
    t(overdue ? 'stays.overdue' : `stays.status.${stay.status}`),
  ];
}

function openStays(stays: Stay[], title: string, subtitle: string): void {
  if (stays.length === 1 && stays[0]) return openFolio(stays[0].id);
  openSheet(<ChooseStaySheet stays={stays} title={title} subtitle={subtitle} />);
}

/** What every lane shares, worked out once. */
export interface Grid {
  words: Words;
  today: Day;
  dayNames: Map<Day, string>;
  nameWidth: number;
  dayWidth: number;
}

export const RoomLane = memo(function RoomLane({
  row: { room, spans },
  grid,
}: {
  row: TimelineRow;
  grid: Grid;
}): ReactElement {
  const { words, today, dayNames, nameWidth, dayWidth } = grid;
  const { card, page, border, tones } = useColors();
  const place = placeName(words, { room });

  // Keyed by column, so that turning the page reuses the cells.
  const renderSpan = (span: Span, column: number): ReactElement => {
    const { day, stays } = span;
    const dayName = dayNames.get(day) ?? day;
    const style = [styles.cell, { width: dayWidth * span.length, borderColor: border }];
    if (stays.length === 0) {
      const isClosed = room.housekeeping === 'out_of_order' && day >= today;
      return (
        <Touchable
          key={column}
          aria-label={joinDetails(
            words.t('calendar.free', { room: place, day: dayName }),
            isClosed && words.t('rooms.state.out_of_order'),
          )}
          disabled={room.archived}
          onPress={() => router.push({ pathname: '/stays/new', params: { roomId: room.id, day } })}
          style={[style, styles.free, day === today && { backgroundColor: page }]}
        >
          {isClosed && <Icon name={ROOM_LOOKS.out_of_order.icon} tone={ROOM_LOOKS.out_of_order.tone} />}
        </Touchable>
      );
    }
    const tone = toneOf(span);
    const isNarrow = dayWidth * span.length < NARROWEST_NAME;
    const [title, status] = barText(words, span);
    return (
      <Touchable
        key={column}
        aria-label={joinDetails(title, status, place, dayName)}
        onPress={() => openStays(stays, place, dayName)}
        style={style}
      >
        <View style={[styles.bar, { backgroundColor: tones[tone].tint }]}>
          <Text variant="label" tone={tone} {...ONE_LINE} numberOfLines={status ? 1 : 2} centered={isNarrow}>
            {status && isNarrow ? initialsOf(title ?? '') : title}
          </Text>
          {status !== undefined && span.length > 1 && (
            <Text variant="caption" tone={tone} {...ONE_LINE}>
              {status}
            </Text>
          )}
        </View>
      </Touchable>
    );
  };

  return (
    <View style={[styles.lane, { backgroundColor: card, borderColor: border }]}>
      <Text variant="label" {...ONE_LINE} numberOfLines={2} style={[styles.name, { width: nameWidth }]}>
        {room.name}
      </Text>
      {spans.map(renderSpan)}
    </View>
  );
});
