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
  end: { marginLeft: 'auto', maxWidth: '100%' },
  start: { flexShrink: 1 },
  value: { textAlign: 'right' },
});

const NARROWEST_TEXT = 120;

/** Text with a figure at its end, which drops to a line of its own where both don't fit. */
export function Opposite({
  end,
  testID,
  children,
}: {
  end: ReactNode;
  testID?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Inline wrap style={styles.pair} testID={testID}>
      <View style={styles.start}>{children}</View>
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
          <Opposite end={amount}>{heading}</Opposite>
          {rest}
        </Column>
      ) : (
        <Inline grow wrap>
          <Flexible least={NARROWEST_TEXT}>
            {heading}
            {rest}
          </Flexible>
          <View style={styles.end}>{trailing ?? (onPress && <Icon name="chevron-right" />)}</View>
        </Inline>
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
    <Opposite end={<Amount tone={tone}>{value}</Amount>} testID={testID}>
      <Text variant={strong ? 'strong' : 'body'} tone={strong ? undefined : 'neutral'}>
        {label}
      </Text>
    </Opposite>
  );
});
