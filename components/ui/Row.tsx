import { memo, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/lib/theme/colors';
import { SPACE, TOUCH_TARGET } from '@/lib/theme/tokens';
import { Card } from './Card';
import { Icon, IconTile, type Emblem } from './Icon';
import { Column, Flexible, Inline } from './Layout';
import { LOCK_ICON, useLocked, type Lockable } from './manager-lock';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps extends Emblem, Lockable {
  title: string;
  details?: string;
  /** A voided line. */
  struck?: boolean;
  /** No higher than a thumb needs, for a long menu. */
  compact?: boolean;
  /** Stands opposite the title, which leaves the details the row's whole width. */
  amount?: ReactElement;
  /** A pill or a button. A row that can be tapped and has no amount has a chevron by default. */
  trailing?: ReactNode;
  /** More lines under the details. */
  children?: ReactNode;
  onPress?(): void;
  testID?: string;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingHorizontal: 14, paddingVertical: SPACE.md },
  compact: { minHeight: TOUCH_TARGET, paddingVertical: 6 },
  pair: { rowGap: 2 },
  heading: { alignItems: 'flex-start' },
  end: { marginLeft: 'auto', maxWidth: '100%' },
  value: { flexShrink: 1, marginLeft: 'auto', textAlign: 'right' },
  shrink: { flexShrink: 1 },
});

const NARROWEST_TEXT = 108;

/** Text with something at its end, which drops to a line of its own before it can crush the text. */
export function Opposite({
  end,
  style,
  children,
  ...line
}: ComponentProps<typeof Inline> & { end: ReactNode }): ReactElement {
  return (
    <Inline wrap {...line} style={[styles.pair, style]}>
      <Flexible least={NARROWEST_TEXT}>{children}</Flexible>
      <View style={styles.end}>{end}</View>
    </Inline>
  );
}

export function Amount(text: ComponentProps<typeof Text>): ReactElement {
  return <Text variant="strong" figures style={styles.value} {...text} />;
}

function RowView(props: RowProps): ReactElement {
  const { title, details, struck, compact, amount, trailing, children, onPress, testID, ...emblem } = props;
  const style = [styles.row, compact && styles.compact];
  const heading = (
    <Text variant="strong" struck={struck}>
      {title}
    </Text>
  );
  const rest = (
    <>
      {!!details && (
        <Text variant="caption" tone="neutral">
          {details}
        </Text>
      )}
      {children}
    </>
  );
  const content = (
    <>
      {(emblem.icon ?? emblem.initials) !== undefined && <IconTile {...emblem} size={compact ? 32 : undefined} />}
      {amount && !trailing ? (
        <Column gap="none" grow>
          <Opposite end={amount} style={styles.heading}>
            {heading}
          </Opposite>
          {rest}
        </Column>
      ) : (
        <Opposite grow end={trailing ?? (onPress && <Icon name="chevron-right" />)}>
          {heading}
          {rest}
        </Opposite>
      )}
    </>
  );
  return onPress ? (
    <Touchable name={title} onPress={onPress} testID={testID} style={style}>
      {content}
    </Touchable>
  ) : (
    <View testID={testID} style={style}>
      {content}
    </View>
  );
}

function Lock(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('common.gate.manager')}>
      <Icon name={LOCK_ICON} />
    </View>
  );
}

export function Row({ managerOnly, ...row }: RowProps): ReactElement {
  const lock = useLocked(managerOnly) && { trailing: <Lock />, onPress: undefined };
  return <RowView {...row} {...lock} />;
}

/** A row of a list: a card of its own. */
export function CardRow(props: RowProps): ReactElement {
  return (
    <Card flush>
      <Row {...props} />
    </Card>
  );
}

interface FigureRowProps {
  label: string;
  value: string;
  strong?: boolean;
  tone?: Tone;
  testID?: string;
}

/** A label with its value opposite. */
export const FigureRow = memo(function FigureRow({ label, value, strong, tone, testID }: FigureRowProps): ReactElement {
  return (
    <Inline wrap style={styles.pair} testID={testID}>
      <Text variant={strong ? 'strong' : 'body'} tone={strong ? undefined : 'neutral'} style={styles.shrink}>
        {label}
      </Text>
      <Amount tone={tone}>{value}</Amount>
    </Inline>
  );
});
