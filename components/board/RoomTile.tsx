import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Balance } from '@/components/folio/Balance';
import { PaymentSheet } from '@/components/folio/PaymentSheet';
import { ROOM_LOOKS } from '@/components/rooms/looks';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Layout';
import { openSheet } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { balanceText } from '@/lib/documents/wording';
import { useWords } from '@/lib/hooks/use-property';
import { useColors } from '@/lib/theme/paper-theme';
import { SPACE } from '@/lib/theme/tokens';
import { OccupantsSheet } from './OccupantsSheet';
import type { TileFacts } from './tile-facts';

const LONGEST_BESIDE_ICON = 12;

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  band: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, rowGap: 0 },
  body: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, minHeight: 52 },
  shrink: { flexShrink: 1 },
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderTopWidth: 1,
  },
});

function TileFoot({ roomId, headline, stays, folioId, balance, standing }: TileFacts): ReactElement | null {
  const words = useWords();
  const { t, format } = words;
  const { border, card } = useColors();
  const style = [styles.foot, { borderColor: border, backgroundColor: card }];
  if (stays > 1) {
    return (
      <Touchable
        style={style}
        testID={`room-conflict-${roomId}`}
        onPress={() => openSheet(<OccupantsSheet roomId={roomId} />)}
      >
        <Pill tone="red" icon="alert" label={t('rooms.board.stays', { count: stays })} />
      </Touchable>
    );
  }
  if (!folioId || balance === undefined || !standing) return null;
  return (
    <Touchable
      style={style}
      testID={`room-balance-${roomId}`}
      aria-label={t('rooms.board.takeMoney', { guest: headline, balance: balanceText(words, balance, standing) })}
      onPress={() => openSheet(<PaymentSheet folioId={folioId} />)}
    >
      <Column grow>
        <Balance balance={balance} standing={standing} />
      </Column>
      {standing === 'due' && format.money(balance).length <= LONGEST_BESIDE_ICON && (
        <Icon name="cash-plus" tone="amber" />
      )}
    </Touchable>
  );
}

type FaceProps = Omit<TileFacts, 'balance' | 'standing'>;

/** Apart from the foot, which a payment changes. */
const TileFace = memo(function TileFace(facts: FaceProps): ReactElement {
  const { roomId, name, state, headline, next, nextAt, rate, alert } = facts;
  const { t, format } = useWords();
  const colors = useColors();
  const { icon, tone } = ROOM_LOOKS[state];
  const { ink } = colors.tones[tone];
  // A solid band sets an occupied room apart from a vacant one, whose tint is green too.
  const isOccupied = state === 'occupied';
  const color = isOccupied ? colors.onFill : ink;
  const detail = next && nextAt ? t(`rooms.board.${next}`, { when: format.brief(nextAt) }) : rate;
  return (
    <Touchable style={styles.fill} onPress={() => router.push({ pathname: '/rooms/[id]', params: { id: roomId } })}>
      <Inline spread wrap style={[styles.band, isOccupied && { backgroundColor: ink }]}>
        <Text variant="title" numberOfLines={2} style={[styles.shrink, { color }]}>
          {name}
        </Text>
        <Inline gap="xs">
          <Icon name={icon} color={color} size={14} />
          <Text variant="label" style={{ color }}>
            {t(`rooms.state.${state}`)}
          </Text>
        </Inline>
      </Inline>
      <Column gap="none" style={styles.body}>
        <Text variant={facts.folioId ? 'strong' : 'body'} numberOfLines={facts.stays > 1 ? 2 : 1}>
          {headline}
        </Text>
        <Text variant={alert ? 'label' : 'caption'} tone={alert ? 'red' : isOccupied ? 'neutral' : tone}>
          {alert ? t(alert) : detail}
        </Text>
      </Column>
    </Touchable>
  );
});

export function RoomTile({ balance, standing, ...face }: TileFacts): ReactElement {
  const { tint } = useColors().tones[ROOM_LOOKS[face.state].tone];
  return (
    <Card
      flush
      testID={`room-${face.roomId}`}
      style={[styles.fill, face.state !== 'occupied' && { backgroundColor: tint }]}
    >
      <TileFace {...face} />
      <TileFoot {...face} balance={balance} standing={standing} />
    </Card>
  );
}
